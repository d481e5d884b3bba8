import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withSettingsGradle } from 'expo/config-plugins';

import { resolveMobilePath } from '../config/resolveMobilePath';
import { loadWidgetTranslations, writeAndroidStrings } from './nativeStrings';

const INCLUDE_STATEMENT = "include ':wear'";

const withWearSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const moduleDirectory = path.join(mod.modRequest.platformProjectRoot, 'wear');
      await cp(resolveMobilePath('wear'), moduleDirectory, { recursive: true });
      await writeAndroidStrings(
        path.join(moduleDirectory, 'src/main/res'),
        await loadWidgetTranslations(),
        {
          tile_description: 'description',
          open_phone_app: 'openPhoneApp',
        },
      );
      return mod;
    },
  ]);

/** Adds mobile/wear to the Android project as the Gradle module `:wear`. */
export const withWearModule: ConfigPlugin = (config) =>
  withSettingsGradle(withWearSources(config), (mod) => {
    if (!mod.modResults.contents.includes(INCLUDE_STATEMENT)) {
      mod.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return mod;
  });
