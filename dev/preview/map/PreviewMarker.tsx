import L from 'leaflet';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { LatLng } from '../../../src/types/geometry';

type PreviewMarkerProps = {
  map: L.Map;
  position: LatLng;
  /** Without it, presses reach the polygon underneath. */
  onPress?(): void;
  children: ReactElement;
};

export function PreviewMarker(props: PreviewMarkerProps): ReactElement {
  const { map, position, onPress, children } = props;
  const { lat, lng } = position;
  const [container] = useState(() => document.createElement('div'));
  const interactive = onPress !== undefined;

  useEffect(() => {
    const icon = L.divIcon({ html: container, className: 'preview-marker', iconSize: [0, 0] });
    const marker = L.marker({ lat, lng }, { icon, interactive, keyboard: false }).addTo(map);
    return () => void marker.remove();
  }, [map, container, lat, lng, interactive]);

  return createPortal(<div onClick={onPress}>{children}</div>, container);
}
