// Bundles the gallery, because the widget layouts import images and an Android-only library.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

const BUNDLE_PATH = '.cache/widgetGallery/writeGallery.cjs';

buildSync({
  entryPoints: [path.join(__dirname, 'writeGallery.tsx')],
  outfile: BUNDLE_PATH,
  bundle: true,
  platform: 'node',
  jsx: 'automatic',
  loader: { '.png': 'dataurl' },
  alias: { 'react-native-android-widget': path.join(__dirname, 'fakeAndroidWidgets.tsx') },
  external: ['@babel/core', '@playwright/test'],
  // Widget trees have no keys, about which React's development build warns.
  define: { 'process.env.NODE_ENV': '"production"' },
  logLevel: 'error',
});
execFileSync(process.execPath, [BUNDLE_PATH, ...process.argv.slice(2)], { stdio: 'inherit' });
