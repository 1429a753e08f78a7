const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const MAX_BUNDLE_BYTES = 6e6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|tests)\//;

/** Returns the error messages for a production bundle, given its `bytes` and `sources`. */
function listBundleErrors({ bytes, sources }) {
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains development module ${source}`);
  if (!sources.includes('/App.js')) {
    errors.push('source map lacks /App.js, so its paths are not relative to the repository root');
  }
  if (bytes.toString('hex', 0, 8) !== HERMES_MAGIC_HEX) errors.push('is not Hermes bytecode');
  if (bytes.length > MAX_BUNDLE_BYTES) {
    errors.push(`has ${bytes.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return errors;
}

module.exports = { listBundleErrors };
