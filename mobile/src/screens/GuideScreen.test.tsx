import { DAY_MS, type Esim } from '@farhop/core';
import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createFakeServices, linkTestEsim } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const ACTIVE = { firstConnectedAt: Date.now() - 1000 };
const FIRST_INSTRUCTIONS = { iPhone: /Turn On This Line/, Android: /Network and Internet › SIMs/ };

async function renderGuide(topic: string, overrides: Partial<Esim> = ACTIVE) {
  const services = createFakeServices();
  const esim = createTestEsim(overrides);
  onlineManager.setOnline(false);
  await linkTestEsim(services, esim);
  await renderStack(services, { name: 'Guide', params: { esimId: esim.id, topic } });
}

it('lists the four landing steps offline', async () => {
  await renderGuide('landing');

  expect(
    screen.getAllByRole('heading', { name: /^Step/ }).map((heading) => heading.props.children),
  ).toEqual([
    'Switch the eSIM on',
    'Use it for mobile data',
    'Turn roaming on for Farhop',
    'Turn roaming off for your own SIM',
  ]);
});

it('starts with the wording of this phone', async () => {
  await renderGuide('landing');

  expect(
    screen.getByText(FIRST_INSTRUCTIONS[Platform.OS === 'ios' ? 'iPhone' : 'Android']),
  ).toBeOnTheScreen();
});

it('switches to the wording of the other platform', async () => {
  await renderGuide('landing');
  const name = Platform.OS === 'ios' ? 'Android' : 'iPhone';

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(screen.getByText(FIRST_INSTRUCTIONS[name])).toBeOnTheScreen();
});

it.each([
  ['This eSIM isn’t installed yet', {}],
  ['This eSIM isn’t installed yet', { ...ACTIVE, isProfileInstalled: false }],
  ['Your data is used up', { ...ACTIVE, usedMb: 10_000 }],
  ['Your days have run out', { firstConnectedAt: Date.now() - 11 * DAY_MS }],
  ['This eSIM was cancelled', { cancelledAt: 1 }],
  [/^6.4 GB left · 10 days left/, { ...ACTIVE, usedMb: 3600 }],
])('starts with "%s" for %o', async (expectedText, overrides) => {
  await renderGuide('noConnection', overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Show QR code', {}, 'Installs once, on one phone'],
  ['Add data or days', { ...ACTIVE, usedMb: 10_000 }, 'More data'],
])('leads from "%s" to the remedy', async (name, overrides, expectedText) => {
  await renderGuide('noConnection', overrides);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the APN and the networks of this eSIM', async () => {
  await renderGuide('noConnection', { ...ACTIVE, apn: 'farhop.data' });

  for (const text of ['farhop.data', 'NOS', 'WindTre'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each(['landing', 'noConnection'])('warns in %s never to delete the eSIM', async (topic) => {
  await renderGuide(topic);

  expect(screen.getByText('Never delete the eSIM')).toBeOnTheScreen();
});

it('prefills the support e-mail with the order number', async () => {
  await renderGuide('noConnection');

  fireEvent.press(screen.getByRole('button', { name: /^E-mail support/ }));

  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(
      'mailto:support@farhop.example?subject=Order%20FH-7QX4-9MTB',
    ),
  );
});

it('shows the support address when the phone has no e-mail app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
  await renderGuide('noConnection');

  fireEvent.press(screen.getByRole('button', { name: /^E-mail support/ }));

  expect(await screen.findByText('support@farhop.example')).toBeOnTheScreen();
});
