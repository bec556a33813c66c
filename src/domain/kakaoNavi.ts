import type { KakaoConfig } from '../types/config';
import type { LatLng } from '../types/geometry';

const ANDROID_STORE_URL = 'market://details?id=com.locnall.KimGiSa';
const IOS_STORE_URL = 'itms-apps://apps.apple.com/app/id417698849';
/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

export type Destination = LatLng & { name: string };

/** `osVersion` is the API level on Android and the system version on iOS. */
type CallerDevice = { isIos: boolean; osVersion: string | number };

function buildExtras(config: KakaoConfig, { isIos, osVersion }: CallerDevice): object {
  const { applicationId, androidKeyHash, appVersion } = config;
  const caller = isIos
    ? `os/ios-${osVersion} lang/ko-KR origin/${applicationId}`
    : `os/android-${osVersion} lang/ko-KR origin/${androidKeyHash} android_pkg/${applicationId}`;
  return {
    KA: `sdk/1.0.0 ${caller} app_ver/${appVersion}`,
    appPkg: applicationId,
    ...(!isIos && { keyHash: androidKeyHash }),
  };
}

export function buildKakaoNaviUrl(
  { name, lat, lng }: Destination,
  config: KakaoConfig,
  device: CallerDevice,
): string {
  const route = {
    destination: { name, x: lng.toFixed(COORDINATE_DECIMALS), y: lat.toFixed(COORDINATE_DECIMALS) },
    // Kakao Navi reads coordinates as KATEC unless told otherwise.
    option: { coord_type: 'wgs84' },
  };
  const query = Object.entries({
    param: JSON.stringify(route),
    apiver: '1.0',
    appkey: config.appKey,
    extras: JSON.stringify(buildExtras(config, device)),
  }).map(([key, value]) => `${key}=${encodeURIComponent(value)}`);
  return `kakaonavi-sdk://navigate?${query.join('&')}`;
}

export function getKakaoNaviStoreUrl({ isIos }: CallerDevice): string {
  return isIos ? IOS_STORE_URL : ANDROID_STORE_URL;
}

/** Returns "latitude, longitude", the order that map apps accept in their search boxes. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}
