const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY_NAME = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/**
 * Adds PROPERTY_NAME to the manifest's `<application>`. Without it, Android 16 ignores the portrait
 * lock on screens of 600 dp or more. It has no effect from target SDK 37.
 */
module.exports = function withLargeScreenPortraitLock(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    const otherProperties = (application.property ?? []).filter(
      (property) => property.$['android:name'] !== PROPERTY_NAME
    );
    application.property = [
      ...otherProperties,
      { $: { 'android:name': PROPERTY_NAME, 'android:value': 'true' } },
    ];
    return config;
  });
};
