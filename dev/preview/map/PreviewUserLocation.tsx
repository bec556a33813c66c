import L from 'leaflet';
import { useEffect } from 'react';

type PreviewUserLocationProps = { map: L.Map };

const DOT_STYLE = { radius: 8, color: '#FFFFFF', fillColor: '#1A73E8', fillOpacity: 1 };

export function PreviewUserLocation({ map }: PreviewUserLocationProps): null {
  useEffect(() => {
    const dot = L.circleMarker([0, 0], { ...DOT_STYLE, interactive: false, pane: 'markerPane' });
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      dot.setLatLng([coords.latitude, coords.longitude]).addTo(map),
    );
    return () => {
      navigator.geolocation.clearWatch(watchId);
      dot.remove();
    };
  }, [map]);
  return null;
}
