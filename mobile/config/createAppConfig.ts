import { LANGUAGES } from '@farhop/core';
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { withWearModule } from '../plugins/withWearModule';
import { withWidgetTranslations } from '../plugins/withWidgetTranslations';
import { darkColors, lightColors } from '../src/theme/colors';
import { BLOCKED_ANDROID_PERMISSIONS } from './blockedPermissions';
import type { BuildSettings } from './readBuildSettings';
import { resolveMobilePath } from './resolveMobilePath';
import { createWidgetPlugins } from './widgetPlugins';

function resolveIconPath(name: string): string {
  return resolveMobilePath(`assets/icons/${name}.png`);
}

export function createAppConfig(settings: BuildSettings): ExpoConfig {
  const webHost = new URL(settings.webOrigin).hostname;

  const config: ExpoConfig = {
    name: 'Farhop',
    slug: 'farhop',
    scheme: 'farhop',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveIconPath('app'),
    ios: {
      bundleIdentifier: settings.iosBundleId,
      buildNumber: settings.buildNumber?.toString(),
      appleTeamId: settings.appleTeamId,
      associatedDomains: [`applinks:${webHost}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: settings.androidPackage,
      versionCode: settings.buildNumber,
      adaptiveIcon: {
        foregroundImage: resolveIconPath('adaptive-foreground'),
        monochromeImage: resolveIconPath('adaptive-foreground'),
        backgroundImage: resolveIconPath('adaptive-background'),
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: ['/esim', '/esim/'].map((path) => ({ scheme: 'https', host: webHost, path })),
        },
      ],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-background-task',
      'expo-web-browser',
      ['expo-secure-store', { faceIDPermission: false }],
      // The shop's language sets the direction through LanguageRoot, whatever the phone's is.
      ['expo-localization', { supportsRTL: false, supportedLocales: { ios: [...LANGUAGES] } }],
      ['expo-notifications', { icon: resolveIconPath('notification'), color: lightColors.primary }],
      [
        'expo-splash-screen',
        {
          image: resolveIconPath('splash'),
          imageWidth: 200,
          backgroundColor: lightColors.headerStart,
          dark: { image: resolveIconPath('splash'), backgroundColor: darkColors.headerStart },
        },
      ],
      ...createWidgetPlugins(settings.iosBundleId),
    ],
  };

  // Mods run in the reverse order of their registration, so these run after those of `plugins`.
  return withWidgetTranslations(withWearModule(config));
}
