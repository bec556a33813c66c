import type L from 'leaflet';
import { type ReactElement, useMemo } from 'react';
import Supercluster from 'supercluster';

import {
  CLUSTER_OPTIONS,
  type MapMarker,
  type MapViewProps,
} from '../../../src/adapters/map/mapAdapter';
import { PreviewMarker } from './PreviewMarker';

type PreviewClustersProps<Marker extends MapMarker> = Pick<
  MapViewProps<Marker>,
  'markers' | 'renderCluster' | 'onClusterPress'
> & { map: L.Map };

/** Merges markers with the engine and the zoom level that react-native-map-clustering uses. */
export function PreviewClusters<Marker extends MapMarker>({
  map,
  markers,
  renderCluster,
  onClusterPress,
}: PreviewClustersProps<Marker>): ReactElement[] {
  const index = useMemo(
    () =>
      new Supercluster<{ marker: Marker }, object>(CLUSTER_OPTIONS).load(
        markers.map((marker) => ({
          type: 'Feature',
          properties: { marker },
          geometry: { type: 'Point', coordinates: [marker.position.lng, marker.position.lat] },
        })),
      ),
    [markers],
  );

  return index.getClusters([-180, -85, 180, 85], map.getZoom() - 1).map((cluster) => {
    const { properties, geometry } = cluster;
    const members =
      'marker' in properties
        ? [properties.marker]
        : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.marker);
    return (
      <PreviewMarker
        key={members[0]!.id}
        map={map}
        position={{ lat: geometry.coordinates[1]!, lng: geometry.coordinates[0]! }}
        onPress={() => onClusterPress(members)}
      >
        <div data-testid="cluster">{renderCluster(members).element}</div>
      </PreviewMarker>
    );
  });
}
