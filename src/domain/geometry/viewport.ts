import type { Bounds, Camera, Insets, LatLng, Point, Size, Viewport } from '../../types/geometry';

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FIT_PADDING = 24;
const VISIBILITY_MARGIN = 12;
const MAX_FIT_ZOOM = 17.5;
/** Keeps a fit defined when the insets cover nearly all of a small map. */
const MIN_FIT_SIZE = 32;

function projectToWorld({ lat, lng }: LatLng, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectFromWorld({ x, y }: Point, zoom: number): LatLng {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

export function toScreenPoint(viewport: Viewport, position: LatLng): Point {
  const center = projectToWorld(viewport.center, viewport.zoom);
  const { x, y } = projectToWorld(position, viewport.zoom);
  return { x: x - center.x + viewport.width / 2, y: y - center.y + viewport.height / 2 };
}

export function toPosition(viewport: Viewport, { x, y }: Point): LatLng {
  const center = projectToWorld(viewport.center, viewport.zoom);
  return unprojectFromWorld(
    { x: center.x + x - viewport.width / 2, y: center.y + y - viewport.height / 2 },
    viewport.zoom,
  );
}

/** `margin` extends each side by that fraction of the viewport's size. */
export function getViewportBounds(viewport: Viewport, margin = 0): Bounds {
  const { width, height } = viewport;
  const northWest = toPosition(viewport, { x: -width * margin, y: -height * margin });
  const southEast = toPosition(viewport, { x: width * (1 + margin), y: height * (1 + margin) });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Returns the degrees of longitude that `pixelCount` pixels span at `zoom`. */
export function getLongitudeSpan(pixelCount: number, zoom: number): number {
  return (pixelCount * 360) / (TILE_SIZE * 2 ** zoom);
}

export function getZoomForSpan(pixelCount: number, longitudeSpan: number): number {
  return Math.log2(getLongitudeSpan(pixelCount, 0) / longitudeSpan);
}

/** Returns the camera that centres `bounds` in the part of the map that `insets` leave visible. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  insets: Insets,
  { minZoom = 0, maxZoom = MAX_FIT_ZOOM } = {},
): Camera {
  const topLeft = projectToWorld({ lat: bounds.north, lng: bounds.west }, 0);
  const bottomRight = projectToWorld({ lat: bounds.south, lng: bounds.east }, 0);
  const width = Math.max(size.width - 2 * FIT_PADDING, MIN_FIT_SIZE);
  const height = Math.max(size.height - insets.top - insets.bottom - 2 * FIT_PADDING, MIN_FIT_SIZE);
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.log2(scale)));
  const offsetY = (insets.bottom - insets.top) / 2 / 2 ** zoom;
  const center = {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2 + offsetY,
  };
  return { center: unprojectFromWorld(center, 0), zoom };
}

export function isFullyVisible(viewport: Viewport, bounds: Bounds, insets: Insets): boolean {
  const topLeft = toScreenPoint(viewport, { lat: bounds.north, lng: bounds.west });
  const bottomRight = toScreenPoint(viewport, { lat: bounds.south, lng: bounds.east });
  return (
    topLeft.x >= VISIBILITY_MARGIN &&
    topLeft.y >= insets.top + VISIBILITY_MARGIN &&
    bottomRight.x <= viewport.width - VISIBILITY_MARGIN &&
    bottomRight.y <= viewport.height - insets.bottom - VISIBILITY_MARGIN
  );
}
