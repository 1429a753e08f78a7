const {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  android,
  extra,
} = require('../app.config');

// `expo prebuild` reads only ../app.config.js, so `plugins` and `icon` are omitted.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  // The URL scheme that expo-dev-client registers in a development build.
  scheme: `exp+${slug}`,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
