import { randomUUID } from 'node:crypto';

import type { AppStateAdapter } from '../adapters/appState';
import type { ClipboardAdapter } from '../adapters/clipboard';
import type { ClockAdapter } from '../adapters/clock';
import type { CrashReporterAdapter } from '../adapters/crashReporter';
import type { FilesAdapter, PickedFile, UploadRequest, UploadResponse } from '../adapters/files';
import type { HapticFeedback, HapticsAdapter } from '../adapters/haptics';
import type { IdGeneratorAdapter } from '../adapters/idGenerator';
import type { LocaleAdapter } from '../adapters/locale';
import type { LocationAdapter, LocationPermission } from '../adapters/location';
import type { NetworkAdapter } from '../adapters/network';
import type { UrlOpenerAdapter } from '../adapters/urlOpener';
import type { LatLng } from '../types/geometry';

class FakeFlag {
  protected value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe(listener: (value: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  protected setValue(value: boolean) {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}

export class FakeNetworkAdapter extends FakeFlag implements NetworkAdapter {
  async isConnected() {
    return this.value;
  }

  setConnected(isConnected: boolean) {
    this.setValue(isConnected);
  }
}

export class FakeAppStateAdapter extends FakeFlag implements AppStateAdapter {
  setForeground(isForeground: boolean) {
    this.setValue(isForeground);
  }
}

/** Starts at 2027-08-12 09:00 in Seoul and moves only when a test moves it. */
export class FakeClockAdapter implements ClockAdapter {
  currentTimeMs = Date.parse('2027-08-12T09:00:00+09:00');

  now() {
    return this.currentTimeMs;
  }

  advance(durationMs: number) {
    this.currentTimeMs += durationMs;
  }
}

export class FakeUrlOpenerAdapter implements UrlOpenerAdapter {
  readonly openedUrls: string[] = [];
  /** A URL that starts with one of these prefixes has no handler. */
  unsupportedPrefixes: string[] = [];

  async openUrl(url: string) {
    if (this.unsupportedPrefixes.some((prefix) => url.startsWith(prefix))) {
      throw new Error(`No handler for ${url}`);
    }
    this.openedUrls.push(url);
  }
}

export class FakeClipboardAdapter implements ClipboardAdapter {
  text: string | null = null;

  async copyText(text: string) {
    this.text = text;
  }
}

export class FakeLocationAdapter implements LocationAdapter {
  permission: LocationPermission = 'undetermined';
  /** The user's answer to the permission dialog. */
  permissionAnswer: LocationPermission = 'granted';
  position: LatLng | null = { lat: 35.795, lng: 126.846 };

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  async getCurrentPosition() {
    if (!this.position) throw new Error('Position is unavailable');
    return this.position;
  }
}

export class FakeHapticsAdapter implements HapticsAdapter {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback) {
    this.playedFeedback.push(feedback);
  }
}

export class FakeIdGeneratorAdapter implements IdGeneratorAdapter {
  generateId(): string {
    return randomUUID();
  }
}

export class FakeLocaleAdapter implements LocaleAdapter {
  languageCode: string | null = 'en';

  getLanguageCode() {
    return this.languageCode;
  }
}

export class FakeCrashReporterAdapter implements CrashReporterAdapter {
  readonly reportedErrors: unknown[] = [];

  reportError(error: unknown) {
    this.reportedErrors.push(error);
  }
}

type FakeUpload = UploadRequest & {
  respond(response: UploadResponse): void;
  fail(error: Error): void;
};

export class FakeFilesAdapter implements FilesAdapter {
  /** The result of the next pick; null means that the user closes the picker. */
  pickedFile: PickedFile | null = {
    uri: 'file:///parcels.zip',
    name: 'parcels.zip',
    sizeInBytes: 2048,
  };
  /** Each upload stays pending until the test settles it or its signal aborts. */
  readonly uploads: FakeUpload[] = [];

  async pickZipFile() {
    return this.pickedFile;
  }

  uploadFile(request: UploadRequest) {
    return new Promise<UploadResponse>((respond, fail) => {
      request.signal.addEventListener('abort', () => fail(new Error('Upload aborted')));
      this.uploads.push({ ...request, respond, fail });
    });
  }
}
