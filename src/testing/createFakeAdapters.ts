import type { Adapters } from '../adapters/adapters';
import { FakeDatePicker } from './FakeDatePicker';
import {
  FakeAppStateAdapter,
  FakeClipboardAdapter,
  FakeClockAdapter,
  FakeCrashReporterAdapter,
  FakeFilesAdapter,
  FakeHapticsAdapter,
  FakeIdGeneratorAdapter,
  FakeLocaleAdapter,
  FakeLocationAdapter,
  FakeNetworkAdapter,
  FakeUrlOpenerAdapter,
} from './fakeDevice';
import { FakeHttpAdapter } from './fakeHttp';
import { FakeMapView } from './FakeMapView';
import { FakeSecureStoreAdapter, FakeStorageAdapter } from './fakeStorage';
import { FakeWebSocketAdapter } from './fakeWebSocket';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One simulated phone. A second app context on the same adapters simulates a restart. */
export function createFakeAdapters() {
  return {
    appState: new FakeAppStateAdapter(),
    clipboard: new FakeClipboardAdapter(),
    clock: new FakeClockAdapter(),
    crashReporter: new FakeCrashReporterAdapter(),
    datePicker: { presentation: 'inline', Picker: FakeDatePicker },
    files: new FakeFilesAdapter(),
    haptics: new FakeHapticsAdapter(),
    http: new FakeHttpAdapter(),
    idGenerator: new FakeIdGeneratorAdapter(),
    locale: new FakeLocaleAdapter(),
    location: new FakeLocationAdapter(),
    map: { MapView: FakeMapView },
    network: new FakeNetworkAdapter(),
    secureStore: new FakeSecureStoreAdapter(),
    storage: new FakeStorageAdapter(),
    urlOpener: new FakeUrlOpenerAdapter(),
    webSocket: new FakeWebSocketAdapter(),
  } satisfies Adapters;
}
