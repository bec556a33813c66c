import './previewMap.css';

import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  type MapMarker,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../../src/adapters/map/mapAdapter';
import { FarmlandLayer } from './FarmlandLayer';
import { PreviewClusters } from './PreviewClusters';
import { PreviewMarker } from './PreviewMarker';
import { PreviewPolygon } from './PreviewPolygon';
import { PreviewUserLocation } from './PreviewUserLocation';

// Without animations a test or a screenshot never catches the map in mid-movement.
const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: false,
  zoomAnimation: false,
  inertia: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: MIN_MAP_ZOOM,
  maxZoom: MAX_MAP_ZOOM,
};

export function PreviewMapView<Marker extends MapMarker>(
  props: MapViewProps<Marker>,
): ReactElement {
  const { targetCamera, onPolygonPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [hasCamera, setHasCamera] = useState(false);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const leafletMap = L.map(container, { ...MAP_OPTIONS, renderer: L.svg({ padding: 0.3 }) });
    const ground = new FarmlandLayer().on('load', () => getProps().onTilesLoad()).addTo(leafletMap);
    const redrawGround = (): void => void ground.redraw();
    leafletMap.on('load', () => setHasCamera(true));
    leafletMap.on('click', ({ latlng }) => getProps().onPress(latlng));
    leafletMap.on('moveend', () =>
      getProps().onCameraChange({ center: leafletMap.getCenter(), zoom: leafletMap.getZoom() }),
    );

    const observer = new ResizeObserver(() => {
      // A tab that is not selected has no size.
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      leafletMap.invalidateSize({ animate: false });
      setMap(leafletMap);
      getProps().onResize({ width: container.clientWidth, height: container.clientHeight });
    });
    observer.observe(container);
    addEventListener('online', redrawGround);
    return () => {
      removeEventListener('online', redrawGround);
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    if (targetCamera) map?.setView(targetCamera.center, targetCamera.zoom, { animate: false });
  }, [map, targetCamera]);

  return (
    <>
      <div ref={containerRef} data-testid="map" className="preview-map" />
      {map && hasCamera && (
        <>
          {props.polygons.map((polygon) => (
            <PreviewPolygon key={polygon.id} {...polygon} map={map} onPress={onPolygonPress} />
          ))}
          {props.annotations.map(({ key, position, element }) => (
            <PreviewMarker key={key} map={map} position={position}>
              {element}
            </PreviewMarker>
          ))}
          <PreviewClusters {...props} map={map} />
          {props.showsUserLocation && <PreviewUserLocation map={map} />}
        </>
      )}
    </>
  );
}
