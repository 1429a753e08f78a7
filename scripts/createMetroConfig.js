const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.join(__dirname, '..');

/** Returns the Metro configuration for `projectRoot`: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [REPOSITORY_ROOT] },
    {
      input: path.join(REPOSITORY_ROOT, 'global.css'),
      configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
      // NativeWind's default of 14 would shrink a 44 pt control to 38.5 pt on a phone.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    }
  );
}

module.exports = { createMetroConfig };
