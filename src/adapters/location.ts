import * as Location from 'expo-location';

import type { LatLng } from '../types/geometry';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type LocationAdapter = {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the position is unavailable, for example with location services off. */
  getCurrentPosition(): Promise<LatLng>;
};

export function createNativeLocationAdapter(): LocationAdapter {
  let wasRefusedSinceLaunch = false;
  return {
    async getPermission() {
      const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" grant exactly like a first refusal.
      return status === 'denied' && canAskAgain && !wasRefusedSinceLaunch ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await Location.requestForegroundPermissionsAsync();
      wasRefusedSinceLaunch = status === 'denied';
      return status;
    },
    async getCurrentPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
