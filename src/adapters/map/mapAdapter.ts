import type { ReactElement } from 'react';

import type { Camera, LatLng, ShapeGeometry, Size } from '../../types/geometry';

export type MapPolygon = {
  id: string;
  accessibilityLabel?: string;
  geometry: ShapeGeometry;
  /** A #RRGGBB colour, drawn translucent so that the ground shows through. */
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  /** A raised polygon is drawn over its neighbours, so that its whole outline shows. */
  isRaised: boolean;
};

/** The phone rasterises `element` once, so `key` must change whenever its content does. */
export type MapGraphic = { key: string; element: ReactElement };

/** A label or a dot on a polygon. Pressing it presses that polygon. */
export type MapAnnotation = MapGraphic & { polygonId: string; position: LatLng };

/** Markers that would overlap are merged into one cluster. */
export type MapMarker = { id: string; position: LatLng };

export type MapViewProps<Marker extends MapMarker = MapMarker> = {
  /** The map moves whenever this object changes. It is null until `onResize` has been called. */
  targetCamera: Camera | null;
  polygons: MapPolygon[];
  annotations: MapAnnotation[];
  markers: Marker[];
  isInteractive: boolean;
  showsUserLocation: boolean;
  renderCluster(markers: Marker[]): MapGraphic;
  onResize(size: Size): void;
  /** Called when a movement ends. */
  onCameraChange(camera: Camera): void;
  onPress(position: LatLng): void;
  onPolygonPress(id: string): void;
  onClusterPress(markers: Marker[]): void;
  onTilesLoad(): void;
};

/** Draws on a north-up Web Mercator satellite map. What to draw is the caller's decision. */
export type MapAdapter = {
  MapView: <Marker extends MapMarker>(props: MapViewProps<Marker>) => ReactElement;
};

export const POLYGON_FILL_OPACITY = 0.7;
export const MIN_MAP_ZOOM = 5;
export const MAX_MAP_ZOOM = 20;
/** Markers are clustered one zoom level below the map's, so this radius is 64 to 128 pixels. */
export const CLUSTER_OPTIONS = { radius: 64, minZoom: MIN_MAP_ZOOM - 1, maxZoom: MAX_MAP_ZOOM - 1 };
