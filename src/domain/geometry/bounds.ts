import type { Position } from 'geojson';

import type { Bounds, LatLng, ShapeGeometry } from '../../types/geometry';

/** Returns each part of `geometry` as its outer ring followed by its holes. */
export function getParts(geometry: ShapeGeometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function createEmptyBounds(): Bounds {
  return { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
}

/** Mutates `bounds`, since it runs once per vertex. */
export function extendBounds(bounds: Bounds, lng: number, lat: number): void {
  if (lng < bounds.west) bounds.west = lng;
  if (lng > bounds.east) bounds.east = lng;
  if (lat < bounds.south) bounds.south = lat;
  if (lat > bounds.north) bounds.north = lat;
}

export function getGeometryBounds(geometry: ShapeGeometry): Bounds {
  const bounds = createEmptyBounds();
  for (const [outerRing = []] of getParts(geometry)) {
    for (const position of outerRing) extendBounds(bounds, position[0]!, position[1]!);
  }
  return bounds;
}

export function getPointBounds({ lat, lng }: LatLng): Bounds {
  return { west: lng, south: lat, east: lng, north: lat };
}

export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  const merged = createEmptyBounds();
  for (const bounds of boundsList) {
    extendBounds(merged, bounds.west, bounds.south);
    extendBounds(merged, bounds.east, bounds.north);
  }
  return merged;
}

export function containsPosition(bounds: Bounds, { lat, lng }: LatLng): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
