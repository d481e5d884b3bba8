import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

import { type FontFamily, getFontSet } from '@farhop/mobile/src/theme/fontSets';
import { create as parseFont } from 'fontkit';
import { expect, it } from 'vitest';

import { listCharacters } from '../../core/scripts/listCharacters';
import { type Language, LANGUAGES } from '../../core/src/i18n';

const { resolve } = createRequire(import.meta.url);
const ICON_FONT_PATH = resolve(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
);
// Printable ASCII, for codes, e-mail addresses and typed text, and the separator of captions.
const COMMON_CHARACTERS = [
  ...Array.from({ length: 95 }, (_value, offset) => String.fromCharCode(32 + offset)),
  '·',
];

function resolveFontPath(family: FontFamily) {
  const [name = '', style] = family.split('_');
  return name.startsWith('Noto')
    ? resolve(`@farhop/core/fonts/${name}-${style}.ttf`)
    : resolve(`@expo-google-fonts/${name.toLowerCase()}/${style}/${family}.ttf`);
}

function listFamilies(language: Language) {
  return Object.values(getFontSet(language).families);
}

function findMissingCharacters(family: FontFamily, characters: string[]) {
  const font = parseFont(readFileSync(resolveFontPath(family)));
  if (!('characterSet' in font)) throw new Error(`${family} is a font collection`);
  return characters.filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

it('reports a letter that a font lacks', () => {
  expect(findMissingCharacters('Urbanist_700Bold', [...'Włochy'])).toEqual(['ł']);
});

it.each(LANGUAGES)(
  'has every character of %s in its heading and body fonts',
  { timeout: 30_000 },
  async (language) => {
    const characters = [...COMMON_CHARACTERS, ...(await listCharacters(language))];

    const missingCharacters = listFamilies(language).flatMap((family) =>
      findMissingCharacters(family, characters).map((character) => `${family}: ${character}`),
    );

    expect(missingCharacters, 'run `npm run generate:locales`, or change the typeface').toEqual([]);
  },
);

it('bundles under 4 MB of fonts', () => {
  const paths = new Set([ICON_FONT_PATH, ...LANGUAGES.flatMap(listFamilies).map(resolveFontPath)]);

  const totalBytes = [...paths].reduce((sum, path) => sum + statSync(path).size, 0);

  expect(totalBytes).toBeLessThan(4_000_000);
});
