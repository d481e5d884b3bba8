import { MINUTE_MS, WIDGET_STYLES } from '@farhop/core';
import english from '@farhop/core/locales/en.json';
import type { ExpoConfig } from 'expo/config';

import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from '../src/widgets/widgetNames';
import { resolveMobilePath } from './resolveMobilePath';

const IOS_WIDGET = {
  name: IOS_WIDGET_NAME,
  displayName: 'Farhop',
  description: english.widgets.description,
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
    configuration: {
      title: 'Farhop',
      parameters: {
        style: {
          title: english.widgets.style,
          type: 'enum',
          values: WIDGET_STYLES.map((value) => ({ name: english.widgets[value], value })),
          default: 'bars',
        },
      },
    },
  },
};

const ANDROID_WIDGET_DEFAULTS = {
  label: 'Farhop',
  description: english.widgets.description,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // Without `configuration_optional`, launchers that cannot edit a widget still offer the choice.
  widgetFeatures: 'reconfigurable',
  // Android's shortest period. It bounds how late days left can change.
  updatePeriodMillis: 30 * MINUTE_MS,
};

const ANDROID_WIDGETS = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: ANDROID_WIDGET_NAMES.small,
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: resolveMobilePath('assets/widgets/small.png'),
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: ANDROID_WIDGET_NAMES.medium,
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: resolveMobilePath('assets/widgets/medium.png'),
  },
];

export function createWidgetPlugins(iosBundleId: string): NonNullable<ExpoConfig['plugins']> {
  const fonts = [require.resolve('@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf')];
  return [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${iosBundleId}.widgets`,
        groupIdentifier: `group.${iosBundleId}`,
        widgets: [IOS_WIDGET],
      },
    ],
    ['react-native-android-widget', { fonts, widgets: ANDROID_WIDGETS }],
    ['@bacons/apple-targets', { root: resolveMobilePath('targets') }],
  ];
}
