const { transformSync } = require('esbuild');

/** A Jest transformer for TypeScript, JSX and ES modules. It cannot compile Flow or worklets. */
module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
    }),
};
