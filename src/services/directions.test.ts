import { Linking, Platform } from 'react-native';

import { nativeUrlOpenerAdapter } from '../adapters/urlOpener';
import { createFakeAdapters } from '../testing/createFakeAdapters';
import { openDirections } from './directions';

const DESTINATION = { name: '412-3', lat: 35.8034561, lng: 126.8891229 };
const CONFIG = {
  appKey: 'APPKEY',
  androidKeyHash: 'ab+c/d=',
  applicationId: 'kr.skydure.app',
  appVersion: '1.0.0',
};
const ROUTE_PREFIX =
  'kakaonavi-sdk://navigate?param=%7B%22destination%22%3A%7B%22name%22%3A%22412-3%22%2C%22x%22%3A%22126.889123%22%2C%22y%22%3A%2235.803456%22%7D%2C%22option%22%3A%7B%22coord_type%22%3A%22wgs84%22%7D%7D&apiver=1.0&appkey=APPKEY&extras=';
const EXPECTED = Platform.select({
  ios: {
    osVersion: '18.0',
    extras:
      '%7B%22KA%22%3A%22sdk%2F1.0.0%20os%2Fios-18.0%20lang%2Fko-KR%20origin%2Fkr.skydure.app%20app_ver%2F1.0.0%22%2C%22appPkg%22%3A%22kr.skydure.app%22%7D',
    storeUrl: 'itms-apps://apps.apple.com/app/id417698849',
  },
  android: {
    osVersion: '34',
    extras:
      '%7B%22KA%22%3A%22sdk%2F1.0.0%20os%2Fandroid-34%20lang%2Fko-KR%20origin%2Fab%2Bc%2Fd%3D%20android_pkg%2Fkr.skydure.app%20app_ver%2F1.0.0%22%2C%22appPkg%22%3A%22kr.skydure.app%22%2C%22keyHash%22%3A%22ab%2Bc%2Fd%3D%22%7D',
    storeUrl: 'market://details?id=com.locnall.KimGiSa',
  },
})!;

it('hands the exact Kakao Navi URL to Linking', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(EXPECTED.osVersion);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const adapters = { ...createFakeAdapters(), urlOpener: nativeUrlOpenerAdapter };

  expect(await openDirections(DESTINATION, CONFIG, adapters)).toBe('navigationOpened');
  expect(openUrl.mock.calls).toEqual([[ROUTE_PREFIX + EXPECTED.extras]]);
});

it('keeps URL and JSON syntax in a parcel name as text', async () => {
  const adapters = createFakeAdapters();
  const name = '죽산리 "412"&appkey=x#1';

  await openDirections({ ...DESTINATION, name }, CONFIG, adapters);

  const parameters = new URLSearchParams(adapters.urlOpener.openedUrls[0]!.split('?')[1]);
  expect(JSON.parse(parameters.get('param')!).destination.name).toBe(name);
  expect(parameters.getAll('appkey')).toEqual(['APPKEY']);
});

it('opens the store page when Kakao Navi is missing', async () => {
  const adapters = createFakeAdapters();
  adapters.urlOpener.unsupportedPrefixes = ['kakaonavi-sdk:'];

  expect(await openDirections(DESTINATION, CONFIG, adapters)).toBe('storeOpened');
  expect(adapters.urlOpener.openedUrls).toEqual([EXPECTED.storeUrl]);
});

it('copies the coordinates when the store cannot be opened either', async () => {
  const adapters = createFakeAdapters();
  adapters.urlOpener.unsupportedPrefixes = [''];

  expect(await openDirections(DESTINATION, CONFIG, adapters)).toBe('copied');
  expect(adapters.clipboard.text).toBe('35.803456, 126.889123');
});

it('reports a failure when the clipboard refuses too', async () => {
  const adapters = createFakeAdapters();
  adapters.urlOpener.unsupportedPrefixes = [''];
  jest.spyOn(adapters.clipboard, 'copyText').mockRejectedValue(new Error('Clipboard is locked'));

  expect(await openDirections(DESTINATION, CONFIG, adapters)).toBe('failed');
});
