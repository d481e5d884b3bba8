import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { WidgetEntry } from '@farhop/core';
import { chromium, type Page } from '@playwright/test';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import playwrightConfig from '../../../playwright.config';
import { loadIosWidget } from './loadIosWidget';
import { buildSampleEntries } from './sampleEntries';
import { AndroidRow, AndroidWidget, IosRow, WIDGET_SIZES } from './WidgetRows';

const PREVIEW_DIRECTORY = 'mobile/assets/widgets';
const FONT_PATHS = [
  'inter/400Regular/Inter_400Regular.ttf',
  'inter/700Bold/Inter_700Bold.ttf',
  'urbanist/700Bold/Urbanist_700Bold.ttf',
];

function buildStyleSheet(): string {
  const fontFaces = FONT_PATHS.map((fontPath) => {
    const base64 = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
    return `@font-face { font-family: ${path.parse(fontPath).name}; src: url(data:font/ttf;base64,${base64}) }`;
  });
  return fontFaces.join('') + readFileSync('dev/mobile/widgetGallery/gallery.css', 'utf8');
}

async function writePicture(page: Page, outputPath: string, content: ReactElement): Promise<void> {
  await page.setContent(
    `<!doctype html><style>${buildStyleSheet()}</style><main>${renderToStaticMarkup(content)}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath, omitBackground: true });
  console.log(outputPath);
}

function renderSheet(
  entries: Record<string, WidgetEntry>,
  renderRow: (entry: WidgetEntry) => ReactElement,
): ReactElement {
  return (
    <div className="sheet">
      {Object.entries(entries).map(([state, entry]) => (
        <div key={state} className="state">
          <span>{state}</span>
          {renderRow(entry)}
        </div>
      ))}
    </div>
  );
}

async function writeGallery(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      'output-directory': { type: 'string', default: 'screenshots/widgets' },
      'update-previews': { type: 'boolean', default: false },
    },
  });
  const entries = await buildSampleEntries();
  const renderWidget = loadIosWidget();
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);

  try {
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      viewport: { width: 1700, height: 900 },
    });
    for (const colorScheme of ['light', 'dark'] as const) {
      const sheets = {
        android: renderSheet(entries, (entry) => (
          <AndroidRow entry={entry} colorScheme={colorScheme} />
        )),
        ios: renderSheet(entries, (entry) => (
          <IosRow entry={entry} colorScheme={colorScheme} renderWidget={renderWidget} />
        )),
      };
      for (const [platform, sheet] of Object.entries(sheets)) {
        await writePicture(
          page,
          path.join(options['output-directory'], `${platform}-${colorScheme}.png`),
          sheet,
        );
      }
    }
    if (!options['update-previews']) return;
    for (const [sizeName, size] of Object.entries(WIDGET_SIZES)) {
      const widget = (
        <AndroidWidget {...size} entry={entries.active} widgetStyle="bars" colorScheme="light" />
      );
      await writePicture(page, path.join(PREVIEW_DIRECTORY, `${sizeName}.png`), widget);
    }
  } finally {
    await browser.close();
  }
}

void writeGallery();
