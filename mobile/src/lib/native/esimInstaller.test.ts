import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { esimInstaller } from './esimInstaller';

const QR_PAYLOAD = 'LPA:1$smdp.farhop.example$K2-7QX4';
const mockDevice = { modelId: '', regionCode: '', isEuiccEnabled: false };

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: mockDevice.regionCode }],
}));
jest.mock('expo-device', () => ({
  get modelId() {
    return mockDevice.modelId;
  },
}));
jest.mock('../../../modules/farhop-device', () => ({
  getDeviceModule: () => ({ isEuiccEnabled: () => Promise.resolve(mockDevice.isEuiccEnabled) }),
}));

function setPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe('getSupport', () => {
  it.each([
    ['iPhone10,6', 'IE', 'unsupported'],
    ['iPhone11,2', 'IE', 'supported'],
    ['iPhone17,1', 'CN', 'unknown'],
    ['iPad13,1', 'IE', 'unknown'],
  ])('reports %s in %s as %s', async (modelId, regionCode, expectedSupport) => {
    setPlatform('ios', '18.0');
    Object.assign(mockDevice, { modelId, regionCode });

    await expect(esimInstaller.getSupport()).resolves.toBe(expectedSupport);
  });

  it.each([
    [true, 'supported'],
    [false, 'unsupported'],
  ])(
    'reports an Android phone whose isEuiccEnabled is %s as %s',
    async (isEuiccEnabled, expectedSupport) => {
      setPlatform('android', 34);
      mockDevice.isEuiccEnabled = isEuiccEnabled;

      await expect(esimInstaller.getSupport()).resolves.toBe(expectedSupport);
    },
  );
});

describe('install', () => {
  it.each([
    ['ios', '17.4', 'esimsetup.apple.com'],
    ['ios', '26.0.1', 'esimsetup.apple.com'],
    ['android', 29, 'esimsetup.android.com'],
  ] as const)('opens the install link on %s %s', async (os, version, host) => {
    setPlatform(os, version);

    await esimInstaller.install(QR_PAYLOAD);

    expect(openURL).toHaveBeenCalledWith(
      `https://${host}/esim_qrcode_provisioning?carddata=LPA:1$smdp.farhop.example$K2-7QX4`,
    );
  });

  it.each([
    ['ios', '17.3.1'],
    ['android', 28],
  ] as const)('rejects on %s %s without opening a link', async (os, version) => {
    setPlatform(os, version);

    await expect(esimInstaller.install(QR_PAYLOAD)).rejects.toThrow('has no eSIM install link');
    expect(openURL).not.toHaveBeenCalled();
  });

  it('rejects without the activation code if the link cannot be opened', async () => {
    setPlatform('android', 34);
    jest.mocked(openURL).mockRejectedValueOnce(new Error(`Could not open URL ${QR_PAYLOAD}`));

    await expect(esimInstaller.install(QR_PAYLOAD)).rejects.toEqual(
      new Error('The operating system could not open the eSIM install link'),
    );
  });
});
