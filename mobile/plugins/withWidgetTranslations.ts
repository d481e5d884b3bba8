import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { WIDGET_STYLES } from '@farhop/core';
import english from '@farhop/core/locales/en.json';
import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withStringsXml,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '../src/widgets/widgetNames';
import {
  loadWidgetTranslations,
  SOURCE_LANGUAGE,
  type WidgetStringKey,
  writeAndroidStrings,
} from './nativeStrings';

const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_FILE_NAME = 'Localizable.xcstrings';
const CATALOG_KEYS: WidgetStringKey[] = ['description', 'style', ...WIDGET_STYLES];
const ANDROID_DESCRIPTION_NAMES = Object.values(ANDROID_WIDGET_NAMES).map(
  (name) => `widget_${name.toLowerCase()}_description`,
);

/** A string catalog is keyed by the English literals in the generated Swift source. */
async function buildStringCatalog(): Promise<string> {
  const translations = await loadWidgetTranslations();
  const strings = CATALOG_KEYS.map((key): [string, object] => {
    const localizations = translations.map(({ language, translate }): [string, object] => [
      language,
      { stringUnit: { state: 'translated', value: translate(key) } },
    ]);
    return [
      english.widgets[key],
      { extractionState: 'manual', localizations: Object.fromEntries(localizations) },
    ];
  });
  return JSON.stringify(
    { sourceLanguage: SOURCE_LANGUAGE, strings: Object.fromEntries(strings), version: '1.0' },
    null,
    2,
  );
}

function addCatalogToTarget(project: XcodeProject): void {
  const targetUuid = project.findTargetKey(IOS_TARGET_NAME);
  if (targetUuid === null) throw new Error(`The Xcode project has no target ${IOS_TARGET_NAME}`);
  IOSConfig.XcodeUtils.addFileToGroupAndLink({
    project,
    targetUuid,
    groupName: IOS_TARGET_NAME,
    filepath: CATALOG_FILE_NAME,
    addFileToProject({ file }) {
      file.lastKnownFileType = 'text.json.xcstrings';
      // expo-widgets creates its target without a resources phase.
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
      project.addToPbxFileReferenceSection(file);
      project.addToPbxBuildFileSection(file);
      project.addToPbxResourcesBuildPhase(file);
    },
  });
}

const withIosStringCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    await writeFile(
      path.join(mod.modRequest.platformProjectRoot, IOS_TARGET_NAME, CATALOG_FILE_NAME),
      await buildStringCatalog(),
    );
    addCatalogToTarget(mod.modResults);
    return mod;
  });

const withAndroidDescriptions: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      // react-native-android-widget writes the English descriptions.
      const translations = (await loadWidgetTranslations()).filter(
        ({ language }) => language !== SOURCE_LANGUAGE,
      );
      await writeAndroidStrings(
        path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res'),
        translations,
        Object.fromEntries(ANDROID_DESCRIPTION_NAMES.map((name) => [name, 'description' as const])),
      );
      return mod;
    },
  ]);

/** The library marks its descriptions as untranslatable, and Android Lint then reports each translation. */
const withTranslatableDescriptions: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    for (const { $: attributes } of mod.modResults.resources.string ?? []) {
      if (ANDROID_DESCRIPTION_NAMES.includes(attributes.name)) delete attributes.translatable;
    }
    return mod;
  });

/** Translates the widget pickers and the iOS Edit sheet, which follow the phone's language. */
export const withWidgetTranslations: ConfigPlugin = (config) =>
  withIosStringCatalog(withAndroidDescriptions(withTranslatableDescriptions(config)));
