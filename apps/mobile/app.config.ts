import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A3D2E';
const APPLICATION_ID = 'ng.invoicingwallet.app';
const ICON_FOREGROUND = './assets/icon-foreground.png';

// Expo sets NODE_ENV when it bundles for a release. EAS Build sets EAS_BUILD_PROFILE before it compiles anything.
const isRelease =
  process.env.NODE_ENV === 'production' || (process.env.EAS_BUILD_PROFILE ?? 'development') !== 'development';
if (isRelease && !/^https:\/\/[^/\s]+/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL to be the https:// address of the API');
}

const config: ExpoConfig = {
  name: 'Invoicing Wallet',
  slug: 'invoicing-wallet',
  version: '1.0.0',
  scheme: 'invoicingwallet',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached financial records off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: ICON_FOREGROUND, monochromeImage: ICON_FOREGROUND, backgroundColor: BRAND_COLOR },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
  },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-splash-screen', { image: ICON_FOREGROUND, imageWidth: 240, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: ICON_FOREGROUND, color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID confirms that it is you who sends money.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of receipts to attach to your expenses.',
        cameraPermission: 'Take photos of receipts to attach to your expenses.',
        microphonePermission: false,
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
