import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import type { AppConfig } from './src/types/config';

const APPLICATION_ID = 'kr.skydure.app';
const BRAND_COLOR = '#16302B';
const HIGHLIGHT_COLOR = '#F2C14E';
const LOCATION_USAGE = {
  ko: '지도에서 내 위치와 가까운 필지를 보여 주기 위해 위치를 사용합니다.',
  en: 'SkyDure uses your location to show where you are among the parcels on the map.',
};

const requiredValue = z.string('is not set').trim().min(1, 'is empty');
const releaseEnvironmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'must be an https:// address' }),
  GOOGLE_MAPS_ANDROID_API_KEY: requiredValue,
  GOOGLE_MAPS_IOS_API_KEY: requiredValue,
  KAKAO_NATIVE_APP_KEY: requiredValue,
  KAKAO_ANDROID_KEY_HASH: requiredValue,
});

/** A wrong or absent key fails silently on the phone, so a release refuses to build without it. */
function validateReleaseEnvironment(): void {
  const { error } = releaseEnvironmentSchema.safeParse(process.env);
  if (!error) return;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid release configuration: ${problems.join('; ')}`);
}

function readAppConfig(): AppConfig {
  return {
    apiUrl: (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000').replace(/\/+$/, ''),
    sentryDsn: process.env.SENTRY_DSN ?? '',
    kakao: {
      appKey: process.env.KAKAO_NATIVE_APP_KEY ?? '',
      androidKeyHash: process.env.KAKAO_ANDROID_KEY_HASH ?? '',
      applicationId: APPLICATION_ID,
      appVersion: version,
    },
  };
}

function createLocale(
  appName: string,
  locationUsage: string,
): Record<string, Record<string, string>> {
  return {
    android: { app_name: appName },
    ios: { CFBundleDisplayName: appName, NSLocationWhenInUseUsageDescription: locationUsage },
  };
}

function listPlugins(): ExpoConfig['plugins'] {
  return [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE.ko,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // Its backup rules also keep the parcel cache out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    './plugins/withKakaoNaviQueries',
    // This plugin only uploads debug symbols, and fails the native build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ];
}

export default function createExpoConfig(): ExpoConfig {
  // Bundling for release sets NODE_ENV; `expo prebuild` does not, so it needs APP_VARIANT.
  if (process.env.APP_VARIANT === 'release' || process.env.NODE_ENV === 'production') {
    validateReleaseEnvironment();
  }
  const buildNumber = process.env.BUILD_NUMBER || '1';

  return {
    // This also names the Xcode project, which must be ASCII; `locales` has the displayed names.
    name: 'SkyDure',
    slug: 'skydure',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: {
      ko: createLocale('하늘두레', LOCATION_USAGE.ko),
      en: createLocale('SkyDure', LOCATION_USAGE.en),
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: HIGHLIGHT_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ko', RCTAsyncStorageExcludeFromBackup: true },
    },
    plugins: listPlugins(),
    extra: { appConfig: readAppConfig() },
  };
}
