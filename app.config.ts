import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.snagline';
const BACKGROUND_COLOR = '#0f172a';

const cameraPermission =
  'Snagline uses the camera to add photos and videos to a ticket, and to scan location labels.';
const microphonePermission =
  'Snagline uses the microphone when you dictate text or record a video.';
const photosPermission = 'Snagline adds the photos and videos that you choose to a ticket.';
const speechRecognitionPermission = 'Snagline turns what you dictate into text.';

const config: ExpoConfig = {
  name: 'Snagline',
  slug: 'snagline',
  scheme: 'snagline',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // A development build reaches Metro and the development API through local networking.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withoutDocumentBackup',
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#06b6d4', defaultChannel: 'medium' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission,
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
          'com.google.android.as',
        ],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
