import type { Adapters } from '../../src/adapters/adapters';
import { nativeClockAdapter } from '../../src/adapters/clock';
import { nativeHttpAdapter } from '../../src/adapters/http';
import { nativeWebSocketAdapter } from '../../src/adapters/webSocket';
import { PreviewMapView } from './map/PreviewMapView';
import { PreviewDatePicker } from './PreviewDatePicker';
import {
  PreviewAppStateAdapter,
  PreviewLocationAdapter,
  PreviewNetworkAdapter,
  PreviewUrlOpenerAdapter,
} from './previewDevice';
import { PreviewFilesAdapter } from './previewFiles';
import { PreviewSecureStoreAdapter, PreviewStorageAdapter } from './previewStorage';

export function createPreviewAdapters(): Adapters {
  return {
    appState: new PreviewAppStateAdapter(),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    clock: nativeClockAdapter,
    crashReporter: { reportError: (error) => console.error(error) },
    datePicker: { presentation: 'inline', Picker: PreviewDatePicker },
    files: new PreviewFilesAdapter(),
    haptics: { playFeedback: () => undefined },
    http: nativeHttpAdapter,
    idGenerator: { generateId: () => crypto.randomUUID() },
    locale: { getLanguageCode: () => new Intl.Locale(navigator.language).language },
    location: new PreviewLocationAdapter(),
    map: { MapView: PreviewMapView },
    network: new PreviewNetworkAdapter(),
    secureStore: new PreviewSecureStoreAdapter(),
    storage: new PreviewStorageAdapter(),
    urlOpener: new PreviewUrlOpenerAdapter(),
    webSocket: nativeWebSocketAdapter,
  };
}
