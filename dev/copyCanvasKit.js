// Copies Skia's WebAssembly build to dev/public, from where the browser loads it.
const fs = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  fs.copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join('dev/public', fileName)
  );
}
