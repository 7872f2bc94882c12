import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tillerlog';
const GREEN = '#1B5E20';
const MOTION_PERMISSION = 'Tillerlog uses the motion sensor to show when the camera is level.';
const CAMERA_PERMISSION = 'Tillerlog uses the camera to photograph your crops.';

const estimationUrl: unknown = process.env.TILLERLOG_ESTIMATION_URL;

const config: ExpoConfig = {
  name: 'Tillerlog',
  slug: 'tillerlog',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // Cloud backup stops at 25 MB, and would then restore an old database without its photos.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/tiller.png',
      monochromeImage: './assets/tiller.png',
      backgroundImage: './assets/gradient.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/tiller.png', imageWidth: 240, backgroundColor: GREEN },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tillerlog adds the crop photo that you choose to a record.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tillerlog saves where each photo was taken, on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
  ],
  extra: { estimationUrl },
};

export default config;
