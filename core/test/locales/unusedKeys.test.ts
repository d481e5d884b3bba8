import { readdirSync, readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { removePluralSuffix } from './checkTranslations';
import { readTranslations } from './readTranslations';

const SOURCE_DIRECTORIES = [
  'core/src',
  'backend/src',
  'mobile/src',
  'mobile/config',
  'mobile/plugins',
];
const REPOSITORY_URL = new URL('../../../', import.meta.url);

function readSources(directory: string) {
  const directoryUrl = new URL(`${directory}/`, REPOSITORY_URL);
  return readdirSync(directoryUrl, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map((path) => readFileSync(new URL(path, directoryUrl), 'utf8'));
}

/**
 * A key is used if the source has it as a literal, or has a template such as `status.${status}`
 * that matches it and mentions each substituted segment. The compiler rejects the opposite fault,
 * a template that can produce an unknown key.
 */
function findUnusedKeys(keys: string[], source: string) {
  const literals = new Set(source.match(/(?<=['"]|english\.)[\w.]+/g));
  const segments = new Set(source.match(/(?<=')\w+(?=')|\w+(?=: )/g));
  const templates = (source.match(/(?<=`)\w+\.[\w.${}?' ]+(?=`)/g) ?? []).map(
    (template) =>
      new RegExp(`^${template.replace(/\$\{.*?\}/g, '(\\w+)').replaceAll('.', '\\.')}$`),
  );

  function isUsed(key: string) {
    return (
      literals.has(key) ||
      templates.some((template) =>
        template
          .exec(key)
          ?.slice(1)
          .every((segment) => segments.has(segment)),
      )
    );
  }
  return [...new Set(keys.map(removePluralSuffix))].filter((key) => !isUsed(key));
}

it('reports the keys that no literal or template can produce', () => {
  const source = "t('common.days'); type Status = 'active'; t(`status.${status}`);";
  const keys = ['common.days_one', 'common.back', 'status.active', 'status.paused'];

  expect(findUnusedKeys(keys, source)).toEqual(['common.back', 'status.paused']);
});

it('uses every key of en.json', () => {
  const source = SOURCE_DIRECTORIES.flatMap(readSources).join('\n');

  expect(findUnusedKeys(Object.keys(readTranslations('en')), source)).toEqual([]);
});
