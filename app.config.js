const { version } = require('./package.json');

const APPLICATION_ID = 'com.upyonder.app';

/** `ios.buildNumber` and `android.versionCode`. Both stores require an increase for each upload. */
const BUILD_NUMBER = 2;

/** `npm run check:release` rejects an empty or malformed value. See docs/releasing.md. */
const PUBLISHER_VALUES = {
  appStoreUrl: '',
  playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
  forecastUrl: 'https://api.met.no/weatherapi/locationforecast/2.0/compact',
  forecastContact: '',
  orbitalDataUrl: 'https://celestrak.org/NORAD/elements/gp.php',
};

const BACKGROUND_COLOR = '#000000';
const MICROPHONE_PURPOSE = 'Upyonder never records sound.';
const MOTION_PURPOSE = 'Upyonder uses the motion sensors to tell where your phone is pointing.';

module.exports = {
  name: 'Upyonder',
  slug: 'upyonder',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      // NSAllowsLocalNetworking lets a development build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The default, true, omits Finds, captions and settings from the owner's backup.
      RCTAsyncStorageExcludeFromBackup: false,
      // Required by native-stack's `statusBarHidden`. iOS 27 ignores the UIApplication setter.
      UIViewControllerBasedStatusBarAppearance: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The default, true, uploads stored coordinates and photos to the Google account's backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without this permission, expo-sensors samples at about 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // The microphone, motion and photo-library prompts never appear. App Store review requires their
  // purpose strings because the linked libraries reference those APIs.
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PURPOSE,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    // iOS 27 aborts an app built with Xcode 27 at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Upyonder shows the names of stars and planets over the camera view.',
        microphonePermission: MICROPHONE_PURPOSE,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Upyonder needs your rough location to work out your sky.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Upyonder adds the sky photos that you save to your library.',
        photosPermission: 'Upyonder only adds photos. It never reads your library.',
        granularPermissions: [],
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    './plugins/withLargeScreenPortraitLock',
    './plugins/withoutBarcodeMetadata',
  ],
  extra: PUBLISHER_VALUES,
};
