import { readBuildSettings } from '@farhop/mobile/config/readBuildSettings';
import { expect, it } from 'vitest';

it('names each build setting that is missing or invalid', () => {
  expect(() =>
    readBuildSettings({ EXPO_PUBLIC_WEB_ORIGIN: 'farhop', IOS_BUNDLE_ID: 'a.b' }),
  ).toThrow('EXPO_PUBLIC_WEB_ORIGIN must be a URL; ANDROID_PACKAGE is not set');
});
