import type { AppStateAdapter } from '../../src/adapters/appState';
import type { LocationAdapter, LocationPermission } from '../../src/adapters/location';
import type { NetworkAdapter } from '../../src/adapters/network';
import type { UrlOpenerAdapter } from '../../src/adapters/urlOpener';
import type { LatLng } from '../../src/types/geometry';
import type { Unsubscribe } from '../../src/types/subscription';

declare global {
  interface Window {
    /** The URLs that the app has handed to other apps. */
    openedUrls?: string[];
    /** A URL that starts with one of these prefixes fails, as if its app were not installed. */
    unsupportedUrlPrefixes?: string[];
  }
}

function addListener(target: EventTarget, eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
}

export class PreviewNetworkAdapter implements NetworkAdapter {
  async isConnected(): Promise<boolean> {
    return navigator.onLine;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return addListener(window, ['online', 'offline'], () => listener(navigator.onLine));
  }
}

export class PreviewAppStateAdapter implements AppStateAdapter {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return addListener(document, ['visibilitychange'], () => listener(!document.hidden));
  }
}

/** A browser has no Kakao Navi, so the URL is recorded and logged. */
export class PreviewUrlOpenerAdapter implements UrlOpenerAdapter {
  async openUrl(url: string): Promise<void> {
    if (window.unsupportedUrlPrefixes?.some((prefix) => url.startsWith(prefix))) {
      throw new Error(`No handler for ${url}`);
    }
    (window.openedUrls ??= []).push(url);
    console.info(`Opened ${url}`);
  }
}

export class PreviewLocationAdapter implements LocationAdapter {
  async getPermission(): Promise<LocationPermission> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  }

  requestPermission(): Promise<LocationPermission> {
    return this.getCurrentPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    );
  }

  getCurrentPosition(): Promise<LatLng> {
    return new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        // While the map watches the position, a browser that does not move sends no newer fix.
        { maximumAge: Infinity },
      ),
    );
  }
}
