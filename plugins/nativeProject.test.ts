import { execFileSync } from 'node:child_process';

import createExpoConfig from '../app.config';

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com/',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  KAKAO_NATIVE_APP_KEY: 'kakao-key',
  KAKAO_ANDROID_KEY_HASH: 'key-hash',
};

function setEnvironment(overrides: Record<string, string | undefined>) {
  const values = { NODE_ENV: 'test', ...RELEASE_ENVIRONMENT, ...overrides };
  for (const [name, value] of Object.entries(values)) {
    if (value === undefined) delete process.env[name];
    else process.env[name] = value;
  }
}

describe('release configuration', () => {
  it.each([
    'EXPO_PUBLIC_API_URL',
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'GOOGLE_MAPS_IOS_API_KEY',
    'KAKAO_NATIVE_APP_KEY',
    'KAKAO_ANDROID_KEY_HASH',
  ])('names %s when it is missing', (name) => {
    setEnvironment({ [name]: undefined });

    expect(createExpoConfig).toThrow(`Invalid release configuration: ${name} `);
  });

  it('refuses an API address without TLS', () => {
    setEnvironment({ EXPO_PUBLIC_API_URL: 'http://api.example.com' });

    expect(createExpoConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  });

  it('validates a production bundle even without APP_VARIANT', () => {
    setEnvironment({ APP_VARIANT: undefined, NODE_ENV: 'production', KAKAO_NATIVE_APP_KEY: '' });

    expect(createExpoConfig).toThrow('KAKAO_NATIVE_APP_KEY is empty');
  });

  it('needs no key in development', () => {
    setEnvironment({ APP_VARIANT: undefined, KAKAO_NATIVE_APP_KEY: undefined });

    expect(createExpoConfig).not.toThrow();
  });

  it('passes the API address and the Kakao values to the app', () => {
    setEnvironment({});

    expect(createExpoConfig().extra?.appConfig).toMatchObject({
      apiUrl: 'https://api.example.com',
      kakao: { appKey: 'kakao-key', androidKeyHash: 'key-hash', applicationId: 'kr.skydure.app' },
    });
  });
});

describe('generated native projects', () => {
  let android: any;
  let infoPlist: any;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, ...RELEASE_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
    });
    const { modResults } = JSON.parse(output)._internal;
    android = modResults.android;
    infoPlist = modResults.ios.infoPlist;
  });

  it('requests only the Android permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }: any) => $['tools:node'] !== 'remove')
      .map(({ $ }: any) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('asks on iOS only for the location while in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // The first is the development client's, and its build phase removes it from a release.
    expect(usageKeys).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('keeps owner data out of backups', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('declares Kakao Navi', () => {
    expect(android.manifest.manifest.queries[0].package).toEqual([
      { $: { 'android:name': 'com.locnall.KimGiSa' } },
    ]);
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['kakaonavi-sdk']);
  });

  it('carries both Google Maps keys', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
  });

  it("raises AsyncStorage's Android size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
