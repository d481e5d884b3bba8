import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { LANGUAGES } from '@farhop/core';
import type english from '@farhop/core/locales/en.json';
import { XML } from 'expo/config-plugins';

export type WidgetStringKey = keyof typeof english.widgets;
type Translation = { language: string; translate: (key: WidgetStringKey) => string };

export const SOURCE_LANGUAGE = 'en';

/** Android looks up the resources of these languages under their withdrawn ISO 639 codes. */
const ANDROID_LANGUAGE_CODES: Record<string, string> = { he: 'iw', id: 'in' };

const parseLocaleFile: (json: string) => typeof english = JSON.parse;

export function loadWidgetTranslations(): Promise<Translation[]> {
  return Promise.all(
    LANGUAGES.map(async (language) => {
      const filePath = require.resolve(`@farhop/core/locales/${language}.json`);
      const { widgets } = parseLocaleFile(await readFile(filePath, 'utf8'));
      return { language, translate: (key) => widgets[key] };
    }),
  );
}

/** Writes one `values` directory for each translation. `keysByName` maps resource names to keys. */
export async function writeAndroidStrings(
  resourceDirectory: string,
  translations: Translation[],
  keysByName: Record<string, WidgetStringKey>,
): Promise<void> {
  for (const { language, translate } of translations) {
    const code = ANDROID_LANGUAGE_CODES[language] ?? language;
    const qualifier = language === SOURCE_LANGUAGE ? '' : `-b+${code.replaceAll('-', '+')}`;
    const string = Object.entries(keysByName).map(([name, key]) => ({
      $: { name },
      _: translate(key),
    }));
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values${qualifier}`, 'widget_strings.xml'),
      xml: { resources: { string } },
    });
  }
}
