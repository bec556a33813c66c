import type { MultiPolygon, Polygon } from 'geojson';

export type LatLng = { lat: number; lng: number };

export type Bounds = { west: number; south: number; east: number; north: number };

/** Screen measures are in density-independent pixels from the map's top left corner. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Insets = { top: number; bottom: number };

/** `zoom` is a fractional Web Mercator level: the world is 256 × 2^zoom pixels wide. */
export type Camera = { center: LatLng; zoom: number };

export type Viewport = Camera & Size;

export type ShapeGeometry = Polygon | MultiPolygon;

/** Anything that the map can draw, such as a parcel or a row of an import preview. */
export type MapShape = {
  id: string;
  geometry: ShapeGeometry;
  centroid: LatLng;
  displayLabel?: string;
};
