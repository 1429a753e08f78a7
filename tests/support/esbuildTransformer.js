// A Jest transformer for packages that need only ES module, JSX and TypeScript syntax compiled.
const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** Returns `{ code }` as CommonJS. `transformerConfig.platform` becomes `process.env.EXPO_OS`. */
function transformSource(sourceText, sourcePath, { transformerConfig }) {
  const { code } = transformSync(sourceText, {
    sourcefile: sourcePath,
    loader: LOADERS_BY_EXTENSION[path.extname(sourcePath)],
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
  });
  return { code };
}

module.exports = { process: transformSource };
