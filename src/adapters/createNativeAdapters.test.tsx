import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';

import { App } from '../../App';
import { TEST_CONFIG } from '../testing/createTestApp';
import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 'multipart' } }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ko' }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('../theme/fontSources', () => ({ FONT_SOURCES: {} }));

const adapters = createNativeAdapters(TEST_CONFIG);

it('starts the app on the sign-in screen, in the language of the phone', async () => {
  render(<App adapters={adapters} config={TEST_CONFIG} />);

  expect(await screen.findByRole('button', { name: '로그인' })).toBeOnTheScreen();
});

it('accepts an empty list in each storage call', async () => {
  await adapters.storage.multiSet([]);
  await adapters.storage.multiRemove([]);

  expect(await adapters.storage.multiGet([])).toEqual([]);
});

it('resolves with null when the file picker is closed', async () => {
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await adapters.files.pickZipFile()).toBeNull();
});

it('uploads a file as the multipart field "file" and reports a fraction', async () => {
  const upload = jest.fn((_url, options) => options.onProgress({ bytesSent: 1, totalBytes: 4 }));
  jest.mocked(File).mockReturnValue({ upload } as unknown as File);
  const onProgress = jest.fn();

  await adapters.files.uploadFile({
    url: 'https://api.skydure.test/projects/7/import',
    file: { uri: 'file:///parcels.zip', name: 'parcels.zip', sizeInBytes: 4 },
    headers: {},
    signal: new AbortController().signal,
    onProgress,
  });

  expect(upload.mock.lastCall?.[1]).toMatchObject({
    uploadType: 'multipart',
    fieldName: 'file',
    sessionType: 'foreground',
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('reports a picked date as the local calendar day, not the UTC one', () => {
  const onSelect = jest.fn();
  const { Picker } = adapters.datePicker;
  render(
    <Picker
      accessibilityLabel="Date"
      value="2027-08-10"
      language="ko"
      colorScheme="light"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );

  screen
    .UNSAFE_getByType(DateTimePicker)
    .props.onValueChange({}, new Date('2027-08-11T00:00:00+09:00'));

  expect(onSelect).toHaveBeenCalledWith('2027-08-11');
});
