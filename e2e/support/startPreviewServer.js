const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const serveFile = require('serve-handler');

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dist/preview');

/** Serves dist/preview on loopback and sets PREVIEW_URL, unless that already names a dev server. */
module.exports = async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return;
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(
      'dist/preview does not exist. Run `npm run export:preview` or set PREVIEW_URL.'
    );
  }
  const server = createServer((request, response) =>
    serveFile(request, response, { public: PREVIEW_DIRECTORY })
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
};
