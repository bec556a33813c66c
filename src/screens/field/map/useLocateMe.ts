import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationPermission } from '../../../adapters/location';
import { useAppContext } from '../../../stores/useAppContext';
import { useToast } from '../../../stores/useToast';
import type { LatLng } from '../../../types/geometry';

/** Without a satellite fix the system may never answer. */
const POSITION_TIMEOUT_MS = 15_000;

export type LocateMe = {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  isLocating: boolean;
  locate(): Promise<void>;
};

function rejectAfterTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const error = new Error(`No position within ${POSITION_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), POSITION_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function useLocateMe(onPosition: (position: LatLng) => void): LocateMe {
  const { t } = useTranslation('field');
  const { appState, location } = useAppContext().adapters;
  const showToast = useToast();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  // The user may change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const readPermission = (): void =>
      void location.getPermission().then(setPermission, () => setPermission('denied'));
    readPermission();
    return appState.subscribe((isForeground) => isForeground && readPermission());
  }, [appState, location]);

  async function locate(): Promise<void> {
    setIsLocating(true);
    try {
      const answer = permission === 'granted' ? permission : await location.requestPermission();
      setPermission(answer);
      if (answer === 'granted') onPosition(await rejectAfterTimeout(location.getCurrentPosition()));
      else showToast({ tone: 'neutral', message: t('map.locationDenied') });
    } catch {
      showToast({ tone: 'danger', message: t('map.locationUnavailable') });
    } finally {
      setIsLocating(false);
    }
  }

  return { permission, isLocating, locate };
}
