import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createFakeServices, linkTestEsim } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { actAsync } from '../../test/testEvents';
import { saveEsimSnapshot } from '../lib/esims/linkedEsims';

async function renderDelivery(services = createFakeServices(), esim = createTestEsim()) {
  await linkTestEsim(services, esim);
  await renderStack(services, {
    name: 'Delivery',
    params: { esimId: esim.id, isNewPurchase: true },
  });
  return services;
}

it('shows the QR code and that it installs once', async () => {
  await renderDelivery();

  expect(screen.getByRole('img', { name: 'eSIM QR code' })).toBeOnTheScreen();
  expect(screen.getByText('Installs once, on one phone')).toBeOnTheScreen();
});

it.each([
  [/Copy Activation code/, 'K2-7QX4-9MTB-41ZD'],
  [/Copy SM-DP\+ address/, 'smdp.farhop.example'],
])('copies with the button %s', async (name, expectedText) => {
  await renderDelivery();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
});

it('passes the LPA string to the installer', async () => {
  const { esimInstaller } = await renderDelivery();

  fireEvent.press(await screen.findByRole('button', { name: 'Install on this phone' }));

  await waitFor(() =>
    expect(esimInstaller.install).toHaveBeenCalledWith(
      'LPA:1$smdp.farhop.example$K2-7QX4-9MTB-41ZD',
    ),
  );
});

it('points to manual entry when the installer does not open', async () => {
  const { esimInstaller } = await renderDelivery();
  esimInstaller.install.mockRejectedValue(new Error('No handler'));

  fireEvent.press(await screen.findByRole('button', { name: 'Install on this phone' }));

  expect(await screen.findByText('The installer didn’t open')).toBeOnTheScreen();
});

it('stops pointing to manual entry once the eSIM is installed', async () => {
  const services = await renderDelivery();
  services.esimInstaller.install.mockRejectedValue(new Error('No handler'));
  fireEvent.press(await screen.findByRole('button', { name: 'Install on this phone' }));
  await screen.findByText('The installer didn’t open');

  await actAsync(() => saveEsimSnapshot(services, createTestEsim({ isProfileInstalled: true })));

  await screen.findByText('Already installed');
  expect(screen.queryByText('The installer didn’t open')).toBeNull();
});

it('hides the install button on a phone without eSIM support', async () => {
  const services = createFakeServices();
  services.esimInstaller.getSupport.mockResolvedValue('unsupported');

  await renderDelivery(services);

  expect(await screen.findByText(/Scan this QR code with the phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Install on this phone' })).toBeNull();
});

it('keeps the install button when support is unknown', async () => {
  const services = createFakeServices();
  services.esimInstaller.getSupport.mockResolvedValue('unknown');

  await renderDelivery(services);

  expect(await screen.findByRole('button', { name: 'Install on this phone' })).toBeEnabled();
});

it('marks a QR code that is already installed', async () => {
  await renderDelivery(createFakeServices(), createTestEsim({ isProfileInstalled: true }));

  expect(screen.getByText('Already installed')).toBeOnTheScreen();
});
