// A Jest transformer for files that need only ES module, JSX and TypeScript syntax compiled.
const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** Returns `{ code, map }` as CommonJS. `transformerConfig` holds further esbuild options. */
function transformSource(sourceText, sourcePath, { transformerConfig }) {
  const { code, map } = transformSync(sourceText, {
    sourcefile: sourcePath,
    loader: LOADERS_BY_EXTENSION[path.extname(sourcePath)],
    format: 'cjs',
    jsx: 'automatic',
    ...transformerConfig,
  });
  return { code, map };
}

module.exports = { process: transformSource };
