import { Fragment, type ReactElement, type Ref, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type MapPressEvent, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type Supercluster from 'supercluster';

import type { Camera, Size } from '../../types/geometry';
import { fromNativeCoordinate, fromRegion, toNativeCoordinate, toRegion } from './coordinates';
import {
  CLUSTER_OPTIONS,
  type MapMarker,
  type MapPolygon,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from './mapAdapter';
import { NativeCluster, type NativeClusterProps } from './NativeCluster';
import { NativeMarker } from './NativeMarker';
import { NativePolygon } from './NativePolygon';

const CAMERA_ANIMATION_MS = 300;

type GoogleMapProps<Marker extends MapMarker> = MapViewProps<Marker> & {
  targetCamera: Camera;
  size: Size;
};

/** iOS stops drawing a polygon that moves among its siblings, so their order must never change. */
function sortById(polygons: MapPolygon[]): MapPolygon[] {
  return [...polygons].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function GoogleMap<Marker extends MapMarker>(props: GoogleMapProps<Marker>): ReactElement {
  const { targetCamera, size, polygons, annotations, markers, isInteractive } = props;
  const { renderCluster, onClusterPress, onPolygonPress } = props;
  const mapRef = useRef<MapView>(null);
  const clusterIndexRef = useRef<Supercluster<NativeClusterProps<Marker>>>(null);
  const [initialRegion] = useState(() => toRegion(targetCamera, size));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateCamera(
      { center: toNativeCoordinate(targetCamera.center), zoom: targetCamera.zoom },
      { duration: CAMERA_ANIMATION_MS },
    );
  }, [isReady, targetCamera]);

  // The library rebuilds its index whenever `children` changes identity. For one render it also
  // looks up old marker indexes in the new children, so everything else stays in the first child.
  const children = useMemo(
    () => [
      <Fragment key="shapes">
        {sortById(polygons).map((polygon) => (
          <NativePolygon key={polygon.id} {...polygon} onPress={onPolygonPress} />
        ))}
        {annotations.map(({ key, element, position, polygonId }) => (
          <NativeMarker
            key={key}
            coordinate={toNativeCoordinate(position)}
            isTappable={false}
            onPress={() => onPolygonPress(polygonId)}
          >
            {element}
          </NativeMarker>
        ))}
      </Fragment>,
      ...markers.map((marker) => (
        <NativeCluster
          key={marker.id}
          coordinate={toNativeCoordinate(marker.position)}
          markers={[marker]}
          renderCluster={renderCluster}
          onClusterPress={onClusterPress}
        />
      )),
    ],
    [polygons, annotations, markers, renderCluster, onClusterPress, onPolygonPress],
  );

  function renderMergedCluster(cluster: Supercluster.ClusterFeature<object>): ReactElement {
    const clusterId = cluster.properties.cluster_id;
    const leaves = clusterIndexRef.current?.getLeaves(clusterId, Infinity) ?? [];
    const [longitude = 0, latitude = 0] = cluster.geometry.coordinates;
    return (
      <NativeCluster
        key={clusterId}
        coordinate={{ latitude, longitude }}
        markers={leaves.flatMap((leaf) => leaf.properties.markers)}
        renderCluster={renderCluster}
        onClusterPress={onClusterPress}
      />
    );
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // Android reports a press on a polygon to the map as well.
    const action: string = nativeEvent.action ?? 'press';
    if (action === 'press') props.onPress(fromNativeCoordinate(nativeEvent.coordinate));
  }

  function handleRegionChange(region: Region): void {
    // A map view without a size yet has an empty region, which has no zoom level.
    if (region.longitudeDelta > 0) props.onCameraChange(fromRegion(region, size));
  }

  return (
    <ClusteredMapView
      // The library's types declare a class, but it forwards the ref to the MapView.
      ref={mapRef as Ref<ClusteredMapView>}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialRegion={initialRegion}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={props.showsUserLocation}
      superClusterRef={clusterIndexRef}
      {...CLUSTER_OPTIONS}
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={renderMergedCluster}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={props.onTilesLoad}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      {children}
    </ClusteredMapView>
  );
}
