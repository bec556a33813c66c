import type { LatLng as NativeLatLng, Region } from 'react-native-maps';

import { getViewportBounds, getZoomForSpan } from '../../domain/geometry/viewport';
import type { Camera, LatLng, Size } from '../../types/geometry';

export function toNativeCoordinate({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function fromNativeCoordinate({ latitude, longitude }: NativeLatLng): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toRegion(camera: Camera, size: Size): Region {
  const { west, south, east, north } = getViewportBounds({ ...camera, ...size });
  return {
    ...toNativeCoordinate(camera.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function fromRegion(region: Region, size: Size): Camera {
  return {
    center: fromNativeCoordinate(region),
    zoom: getZoomForSpan(size.width, region.longitudeDelta),
  };
}
