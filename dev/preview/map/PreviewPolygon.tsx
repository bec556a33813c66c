import L from 'leaflet';
import { memo, useEffect, useMemo } from 'react';

import { type MapPolygon, POLYGON_FILL_OPACITY } from '../../../src/adapters/map/mapAdapter';
import { getParts } from '../../../src/domain/geometry/bounds';

type PreviewPolygonProps = MapPolygon & { map: L.Map; onPress(id: string): void };

/** An SVG path with the test id `polygon-ID`, labelled with the parcel's name. */
export const PreviewPolygon = memo(function PreviewPolygon(props: PreviewPolygonProps): null {
  const { map, id, accessibilityLabel = id, geometry, onPress } = props;
  const { fillColor, strokeColor, strokeWidth, isRaised } = props;
  const polygon = useMemo(
    () =>
      L.polygon(L.GeoJSON.coordsToLatLngs(getParts(geometry), 2), {
        bubblingMouseEvents: false,
        fillOpacity: POLYGON_FILL_OPACITY,
      }),
    [geometry],
  );

  useEffect(() => {
    polygon.addTo(map).on('click', () => onPress(id));
    polygon.getElement()?.setAttribute('data-testid', `polygon-${id}`);
    polygon.getElement()?.setAttribute('data-label', accessibilityLabel);
    return () => void polygon.off('click').remove();
  }, [polygon, map, id, accessibilityLabel, onPress]);

  useEffect(() => {
    polygon.setStyle({ fillColor, color: strokeColor, weight: strokeWidth });
    if (isRaised) polygon.bringToFront();
    else polygon.bringToBack();
  }, [polygon, fillColor, strokeColor, strokeWidth, isRaised]);

  return null;
});
