const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');

const { packages } = require('../package-lock.json');

const configText = execFileSync(process.execPath, [
  require.resolve('expo/bin/cli'),
  'config',
  '--type',
  'introspect',
  '--json',
]);
const { android, ios } = JSON.parse(configText)._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges the manifest of every library into the app's. */
function listLibraryPermissions() {
  return Object.keys(packages)
    .filter(Boolean)
    .map((packageDirectory) => `${packageDirectory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

function listResolvedPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const names = new Set([
    ...listLibraryPermissions(),
    ...entries.map((entry) => entry['android:name']),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('Android', () => {
  test('has exactly these permissions', () => {
    expect(listResolvedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('excludes ML Kit', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' })
    );
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  test('has exactly these purpose strings', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription:
        'Upyonder shows the names of stars and planets over the camera view.',
      // expo-dev-launcher removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationWhenInUseUsageDescription:
        'Upyonder needs your rough location to work out your sky.',
      NSMicrophoneUsageDescription: 'Upyonder never records sound.',
      NSMotionUsageDescription:
        'Upyonder uses the motion sensors to tell where your phone is pointing.',
      NSPhotoLibraryAddUsageDescription:
        'Upyonder adds the sky photos that you save to your library.',
      NSPhotoLibraryUsageDescription: 'Upyonder only adds photos. It never reads your library.',
    });
  });

  test('asks for reduced location accuracy', () => {
    expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });
});
