import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { BuildOptions } from 'esbuild';

export const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/**
 * Installed at deployment. Everything else is inlined, which shortens a cold start. Every function
 * would parse an inlined nodemailer, which only those that send e-mail import.
 */
export const EXTERNAL_PACKAGES = ['express', 'firebase-admin', 'firebase-functions', 'nodemailer'];

/** Bundles an entry whose default export is the result of `createFunctions`. */
export function getFunctionsBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: EXTERNAL_PACKAGES,
    define: { 'import.meta.dirname': '__dirname' },
    // Firebase names functions after exports. CommonJS can export them without listing each name.
    footer: { js: 'module.exports = module.exports.default;' },
    logLevel: 'warning',
  };
}

/** Bundles the scripts, styles and fonts of the pages. */
export function getAssetBuildOptions(outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: join(BACKEND_DIRECTORY, 'src/pages/browser'),
    entryPoints: ['./checkout.ts', './link.ts', './pages.css'],
    outdir: join(outputDirectory, 'assets'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    loader: { '.woff2': 'file', '.ttf': 'file' },
    logLevel: 'warning',
  };
}

export async function copyFlags(outputDirectory: string): Promise<void> {
  const packagePath = createRequire(import.meta.url).resolve('circle-flags/package.json');
  await cp(join(dirname(packagePath), 'flags'), join(outputDirectory, 'assets/flags'), {
    recursive: true,
    dereference: true,
    filter: (path) => /^(flags|[a-z]{2}\.svg)$/.test(basename(path)),
  });
}
