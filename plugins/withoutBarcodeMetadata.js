const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/** Removes the expo-camera manifest entry that makes Play services download an ML Kit module. */
module.exports = function withoutBarcodeMetadata(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { Manifest } = AndroidConfig;
    const application = Manifest.getMainApplicationOrThrow(
      Manifest.ensureToolsAvailable(config.modResults)
    );
    Manifest.removeMetaDataItemFromMainApplication(application, METADATA_NAME);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': METADATA_NAME, 'tools:node': 'remove' } },
    ];
    return config;
  });
};
