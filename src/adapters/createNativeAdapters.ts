import type { AppConfig } from '../types/config';
import type { Adapters } from './adapters';
import { nativeAppStateAdapter } from './appState';
import { nativeClipboardAdapter } from './clipboard';
import { nativeClockAdapter } from './clock';
import { createNativeCrashReporterAdapter } from './crashReporter';
import { nativeDatePickerAdapter } from './datePicker';
import { nativeFilesAdapter } from './files';
import { nativeHapticsAdapter } from './haptics';
import { nativeHttpAdapter } from './http';
import { nativeIdGeneratorAdapter } from './idGenerator';
import { nativeLocaleAdapter } from './locale';
import { createNativeLocationAdapter } from './location';
import { NativeMapView } from './map/NativeMapView';
import { nativeNetworkAdapter } from './network';
import { nativeSecureStoreAdapter } from './secureStore';
import { nativeStorageAdapter } from './storage';
import { nativeUrlOpenerAdapter } from './urlOpener';
import { nativeWebSocketAdapter } from './webSocket';

export function createNativeAdapters(config: AppConfig): Adapters {
  return {
    appState: nativeAppStateAdapter,
    clipboard: nativeClipboardAdapter,
    clock: nativeClockAdapter,
    crashReporter: createNativeCrashReporterAdapter(config.sentryDsn),
    datePicker: nativeDatePickerAdapter,
    files: nativeFilesAdapter,
    haptics: nativeHapticsAdapter,
    http: nativeHttpAdapter,
    idGenerator: nativeIdGeneratorAdapter,
    locale: nativeLocaleAdapter,
    location: createNativeLocationAdapter(),
    map: { MapView: NativeMapView },
    network: nativeNetworkAdapter,
    secureStore: nativeSecureStoreAdapter,
    storage: nativeStorageAdapter,
    urlOpener: nativeUrlOpenerAdapter,
    webSocket: nativeWebSocketAdapter,
  };
}
