import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { loadBodyFonts } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';
import OptionRow from './OptionRow';

type Props = { language: Language; onChange: (language: Language) => void };

export default function LanguageRow({ language, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function openSheet(): Promise<void> {
    await loadBodyFonts(LANGUAGES).catch(crashReporter.reportError);
    setIsSheetVisible(true);
  }

  function selectLanguage(selectedLanguage: Language): void {
    setIsSheetVisible(false);
    onChange(selectedLanguage);
  }

  return (
    <Card variant="filled">
      <InfoRow
        icon="language-outline"
        title={LANGUAGE_NAMES[language]}
        subtitle={t('locale.language')}
        onPress={() => void openSheet()}
      />
      <BottomSheet
        title={t('locale.language')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('locale.language')}>
          {LANGUAGES.map((option) => (
            <OptionRow
              key={option}
              label={LANGUAGE_NAMES[option]}
              labelLanguage={option}
              isSelected={option === language}
              onSelect={() => selectLanguage(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </Card>
  );
}
