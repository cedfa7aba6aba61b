import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withGradleProperties } from 'expo/config-plugins';

import { colors } from '../theme/colors';

// Android's default of 6 MB holds only a few hundred snapshots.
const ASYNC_STORAGE_LIMIT_MB = 200;

const GOOGLE_MAPS_KEYS = {
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
};

const PERMISSION_TEXTS = {
  es: {
    NSLocationWhenInUseUsageDescription:
      'Lindero usa tu ubicación para mostrar en qué parcela estás.',
    NSPhotoLibraryUsageDescription:
      'Lindero adjunta a tu mensaje de soporte las imágenes que elijas.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Lindero uses your location to show which parcel you are on.',
    NSPhotoLibraryUsageDescription:
      'Lindero attaches the images that you choose to your support message.',
  },
};

// The project template and react-native-blob-util request these; no feature uses them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function withAsyncStorageLimit(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_LIMIT_MB) },
    ];
    return modConfig;
  });
}

/** Fails a native build that lacks its key, which would otherwise crash when the map opens. */
function withRequiredMapsKey(config: ExpoConfig, platform: 'ios' | 'android'): ExpoConfig {
  const variableName = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (!GOOGLE_MAPS_KEYS[platform])
        throw new Error(`A native ${platform} build needs ${variableName}`);
      return modConfig;
    },
  ]);
}

interface ExpoConfigOptions {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** Path of apps/mobile, relative to the Expo project that uses this configuration. */
  appDirectory: string;
}

/** Builds the native configuration that the store build and the development build share. */
export function createExpoConfig({
  name,
  applicationId,
  appDirectory,
}: ExpoConfigOptions): ExpoConfig {
  const imageDirectory = `${appDirectory}/assets/images`;
  const config = withAsyncStorageLimit({
    name,
    slug: 'lindero',
    version: '1.0.0',
    scheme: 'lindero',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${imageDirectory}/icon.png`,
    locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: applicationId,
      scheme: ['geo'],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'es',
        // Plain HTTP reaches only the local network, for the development build.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: colors.primary,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: [
        { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
      ],
    },
    plugins: [
      'expo-router',
      ['expo-localization', { supportedLocales: ['es', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash.png`,
          imageWidth: 180,
          backgroundColor: colors.background,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.es.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
          },
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: GOOGLE_MAPS_KEYS.ios,
          androidGoogleMapsApiKey: GOOGLE_MAPS_KEYS.android,
        },
      ],
    ],
  });
  return withRequiredMapsKey(withRequiredMapsKey(config, 'ios'), 'android');
}
