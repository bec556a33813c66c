import { Platform } from 'react-native';

import type { Adapters } from '../adapters/adapters';
import {
  buildKakaoNaviUrl,
  type Destination,
  formatCoordinates,
  getKakaoNaviStoreUrl,
} from '../domain/kakaoNavi';
import type { KakaoConfig } from '../types/config';

export type DirectionsOutcome = 'navigationOpened' | 'storeOpened' | 'copied' | 'failed';

/** Tries Kakao Navi, then its store page, then copying the coordinates. */
export async function openDirections(
  destination: Destination,
  config: KakaoConfig,
  { urlOpener, clipboard }: Pick<Adapters, 'urlOpener' | 'clipboard'>,
): Promise<DirectionsOutcome> {
  const device = { isIos: Platform.OS === 'ios', osVersion: Platform.Version };
  const attempts: [DirectionsOutcome, () => Promise<void>][] = [
    ['navigationOpened', () => urlOpener.openUrl(buildKakaoNaviUrl(destination, config, device))],
    ['storeOpened', () => urlOpener.openUrl(getKakaoNaviStoreUrl(device))],
    ['copied', () => clipboard.copyText(formatCoordinates(destination))],
  ];
  for (const [outcome, attempt] of attempts) {
    try {
      await attempt();
      return outcome;
    } catch {
      // A rejection means that nothing handles this step, so the next one is tried.
    }
  }
  return 'failed';
}
