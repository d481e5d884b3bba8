import { readBuildSettings } from '@farhop/mobile/config/readBuildSettings';
import { expect, it } from 'vitest';

it('names each build setting that is missing or invalid', () => {
  expect(() =>
    readBuildSettings({ EXPO_PUBLIC_WEB_ORIGIN: 'farhop', IOS_BUNDLE_ID: 'a.b' }),
  ).toThrow('EXPO_PUBLIC_WEB_ORIGIN must be a URL; ANDROID_PACKAGE is not set');
});

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_WEB_ORIGIN: 'https://farhop.example',
  IOS_BUNDLE_ID: 'example.farhop',
  ANDROID_PACKAGE: 'example.farhop',
};

it.each([undefined, ''])('leaves buildNumber undefined for BUILD_NUMBER %j', (BUILD_NUMBER) => {
  expect(readBuildSettings({ ...REQUIRED_SETTINGS, BUILD_NUMBER }).buildNumber).toBeUndefined();
});

it.each(['0', '1.2', '1000000'])('rejects BUILD_NUMBER %s', (BUILD_NUMBER) => {
  expect(() => readBuildSettings({ ...REQUIRED_SETTINGS, BUILD_NUMBER })).toThrow(
    'BUILD_NUMBER must be an integer from 1 to 999999',
  );
});
