export type KakaoConfig = {
  appKey: string;
  /** The base64 SHA-1 hash of the Android signing certificate. */
  androidKeyHash: string;
  /** The Android package name, which is also the iOS bundle identifier. */
  applicationId: string;
  appVersion: string;
};

export type AppConfig = {
  apiUrl: string;
  /** An empty value disables crash reporting. */
  sentryDsn: string;
  kakao: KakaoConfig;
};
