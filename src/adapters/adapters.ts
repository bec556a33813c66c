import type { AppStateAdapter } from './appState';
import type { ClipboardAdapter } from './clipboard';
import type { ClockAdapter } from './clock';
import type { CrashReporterAdapter } from './crashReporter';
import type { DatePickerAdapter } from './datePicker';
import type { FilesAdapter } from './files';
import type { HapticsAdapter } from './haptics';
import type { HttpAdapter } from './http';
import type { IdGeneratorAdapter } from './idGenerator';
import type { LocaleAdapter } from './locale';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map/mapAdapter';
import type { NetworkAdapter } from './network';
import type { SecureStoreAdapter } from './secureStore';
import type { StorageAdapter } from './storage';
import type { UrlOpenerAdapter } from './urlOpener';
import type { WebSocketAdapter } from './webSocket';

/** Every device capability that the app uses. The entry point passes them to `App`. */
export type Adapters = {
  appState: AppStateAdapter;
  clipboard: ClipboardAdapter;
  clock: ClockAdapter;
  crashReporter: CrashReporterAdapter;
  datePicker: DatePickerAdapter;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  http: HttpAdapter;
  idGenerator: IdGeneratorAdapter;
  locale: LocaleAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  secureStore: SecureStoreAdapter;
  storage: StorageAdapter;
  urlOpener: UrlOpenerAdapter;
  webSocket: WebSocketAdapter;
};
