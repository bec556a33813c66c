import { memo, type ReactElement, useMemo } from 'react';
import { Polygon } from 'react-native-maps';

import { getParts } from '../../domain/geometry/bounds';
import { type MapPolygon, POLYGON_FILL_OPACITY } from './mapAdapter';

const FILL_ALPHA_HEX = Math.round(POLYGON_FILL_OPACITY * 255).toString(16);

type NativePolygonProps = MapPolygon & { onPress(id: string): void };

export const NativePolygon = memo(function NativePolygon(props: NativePolygonProps): ReactElement {
  const { id, geometry, onPress } = props;
  const parts = useMemo(
    () =>
      getParts(geometry).map((rings) => {
        const [coordinates = [], ...holes] = rings.map((ring) =>
          ring.map((position) => ({ latitude: position[1]!, longitude: position[0]! })),
        );
        return { coordinates, holes };
      }),
    [geometry],
  );

  return (
    <>
      {parts.map(({ coordinates, holes }, partIndex) => (
        <Polygon
          // iOS ignores changed holes unless the polygon is mounted again.
          key={`${partIndex}:${JSON.stringify(holes)}`}
          coordinates={coordinates}
          holes={holes}
          fillColor={props.fillColor + FILL_ALPHA_HEX}
          strokeColor={props.strokeColor}
          strokeWidth={props.strokeWidth}
          zIndex={props.isRaised ? 2 : 1}
          tappable
          onPress={() => onPress(id)}
        />
      ))}
    </>
  );
});
