import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { buildWidgetTimeline, loadLocalizer } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import { buildWatchPayload } from '@farhop/mobile/src/widgets/watch/watchPayload';
import { describe, expect, it } from 'vitest';

registerDynamicLanguage({ '.kt': kotlin, '.swift': swift });

const sourcePaths = ['mobile/modules', 'mobile/targets', 'mobile/wear']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
      path.join(directory, file),
    ),
  )
  .filter((file) => /\.(kt|swift)$/.test(file));

/** The parser reports a missing token as a leaf without text. */
function listSyntaxErrors(node: SgNode): string[] {
  const isMissing = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() !== 'ERROR' && !isMissing) return node.children().flatMap(listSyntaxErrors);
  return [`line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`];
}

function readSource(fileName: string) {
  return readFileSync(sourcePaths.find((file) => file.endsWith(fileName)) ?? fileName, 'utf8');
}

/** Returns the first capture of each `fieldPattern` match in the body of one type. */
function listFields(fileName: string, typeName: string, fieldPattern: RegExp) {
  const body = new RegExp(`^(?:struct|class) ${typeName}\\b[^]*?^}`, 'm').exec(
    readSource(fileName),
  );
  return [...(body?.[0] ?? '').matchAll(fieldPattern)].map((match) => match[1]).sort();
}

describe('Swift and Kotlin syntax', () => {
  it.each(sourcePaths)('is valid in %s', (file) => {
    expect(listSyntaxErrors(parse(path.extname(file), readFileSync(file, 'utf8')).root())).toEqual(
      [],
    );
  });

  it.each([
    ['.swift', 'func run() { print("a" }'],
    ['.swift', 'struct A { let a: Int'],
    ['.kt', 'fun run() { println("a" }'],
    ['.kt', 'class A { val a = 1'],
  ])('is reported as invalid in the %s source %s', (language, source) => {
    expect(listSyntaxErrors(parse(language, source).root())).not.toEqual([]);
  });
});

describe('the watch payload', async () => {
  const localizer = await loadLocalizer({ language: 'en', countryCode: 'GB' });
  const esim = createTestEsim({ firstConnectedAt: TEST_NOW, days: 90 });
  const flagImages = ['pt', 'it'].map((code) =>
    readFileSync(`mobile/assets/flags/${code}.png`, 'base64'),
  );
  const payload = buildWatchPayload(
    buildWidgetTimeline(esim, localizer, TEST_NOW),
    localizer,
    flagImages,
  );

  it.each([
    ['WatchPayload.swift', /\blet (\w+):/g],
    ['WatchPayload.kt', /json\.get\w+\("(\w+)"\)/g],
  ])('has the fields that %s decodes', (fileName, fieldPattern) => {
    expect(listFields(fileName, 'WatchPayload', fieldPattern)).toEqual(Object.keys(payload).sort());
    expect(listFields(fileName, 'WatchEntry', fieldPattern)).toEqual(
      Object.keys(payload.entries[0] ?? {}).sort(),
    );
  });

  it('is sent and received under the same key and path', () => {
    expect(readSource('WatchSender.swift')).toContain('["payloadJson": payloadJson]');
    expect(readSource('WatchStorage.swift')).toContain('payloadKey = "payloadJson"');
    expect(readSource('FarhopDeviceModule.kt')).toContain('"/farhop/esim"');
    expect(readSource('EsimTileService.kt')).toContain('"wear://*/farhop/esim"');
    expect(readSource('mobile/wear/src/main/AndroidManifest.xml')).toContain('"/farhop/esim"');
  });

  it('stays under half of the 65 KB limit for a trip of 90 days', () => {
    expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(32_500);
  });
});
