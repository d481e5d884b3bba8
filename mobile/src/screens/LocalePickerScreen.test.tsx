import { LANGUAGES, loadLocalizer } from '@farhop/core';
import { screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createFakeServices } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { preferences } from '../lib/preferences';

async function selectLanguage(currentName: RegExp, name: string) {
  await userEvent.press(screen.getByRole('button', { name: currentName }));
  await userEvent.press(await screen.findByRole('radio', { name }));
}

it('switches to the font and the direction of the chosen language, and stores it', async () => {
  await renderStack(createFakeServices(), { name: 'LocalePicker' });

  await selectLanguage(/^English/, 'العربية');

  expect(await screen.findByText('أيرلندا')).toHaveStyle({
    fontFamily: 'NotoSansArabic_Regular',
    writingDirection: 'rtl',
  });
  expect(preferences.useStore.getState().locale).toEqual({ language: 'ar', countryCode: 'IE' });
});

it('starts from the locale of the phone', async () => {
  const [phoneLocale] = getLocales();
  jest
    .mocked(getLocales)
    .mockReturnValueOnce([{ ...phoneLocale, languageTag: 'no-NO', regionCode: 'NO' }]);

  await renderStack(createFakeServices(), { name: 'LocalePicker' });

  expect(screen.getByRole('button', { name: /^Norsk bokmål/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Norge' })).toBeChecked();
});

it('selects plural forms without the Intl.PluralRules of Node', async () => {
  const { t } = await loadLocalizer({ language: 'ru', countryCode: 'RU' });

  expect([21, 3, 5].map((count) => t('common.days', { count }))).toEqual([
    '21 день',
    '3 дня',
    '5 дней',
  ]);
});

it.each(LANGUAGES)(
  'has a text for every count in %s with the polyfilled plural rules',
  async (language) => {
    const { i18n } = await loadLocalizer({ language, countryCode: 'IE' });

    expect(
      [0, 1, 2, 3, 11, 20, 100].filter((count) => !i18n.exists('common.days', { count })),
    ).toEqual([]);
  },
);
