const { execFileSync } = require('node:child_process');
const { existsSync, readdirSync, readFileSync } = require('node:fs');

const { packages } = require('../package-lock.json');
const { expo } = require('../package.json');

const configText = execFileSync(process.execPath, [
  require.resolve('expo/bin/cli'),
  'config',
  '--type',
  'introspect',
  '--json',
]);
const { android, ios } = JSON.parse(configText)._internal.modResults;
const { manifest } = android.manifest;

/** Returns the permissions of the libraries' manifests, which Gradle merges into the app's. */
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

/** A patch's file name is "<package>+<version>.patch". */
function listPatchedAndroidModules() {
  return readdirSync('patches')
    .filter((fileName) => readFileSync(`patches/${fileName}`, 'utf8').includes('/android/'))
    .map((fileName) => fileName.split('+')[0]);
}

describe('Android', () => {
  test('has exactly the permissions listed in docs/privacy.md', () => {
    expect(listResolvedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('sets allowBackup to false', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares no background service', () => {
    expect(manifest.application[0].service).toBeUndefined();
  });

  test('sets the property that keeps the portrait lock on large screens', () => {
    expect(manifest.application[0].property).toEqual([
      {
        $: {
          'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
          'android:value': 'true',
        },
      },
    ]);
  });

  // Gradle links a prebuilt, unpatched archive of any Expo module that is not in the list.
  test.each(listPatchedAndroidModules())('lists the patched %s in buildFromSource', (name) => {
    expect(expo.autolinking.android.buildFromSource).toContain(name);
  });

  test('disables the ML Kit barcode scanner in the Gradle properties', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' })
    );
  });

  test('removes the ML Kit download entry from the manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  test('has exactly the expected purpose strings', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription:
        'Upyonder shows the names of stars and planets over the camera view.',
      // expo-dev-launcher removes NSLocalNetworkUsageDescription from release builds.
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

  test('has a scene manifest with the Expo scene delegate', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
    ]);
  });

  test.each([
    ['NSLocationDefaultAccuracyReduced', true],
    ['RCTAsyncStorageExcludeFromBackup', false],
    ['UIViewControllerBasedStatusBarAppearance', true],
  ])('sets %s to %s', (key, expectedValue) => {
    expect(ios.infoPlist[key]).toBe(expectedValue);
  });

  test('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
