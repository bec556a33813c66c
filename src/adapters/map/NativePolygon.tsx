import { memo, type ReactElement, useMemo } from 'react';
import { Polygon, type PolygonPressEvent } from 'react-native-maps';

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

  const style = {
    fillColor: props.fillColor + FILL_ALPHA_HEX,
    strokeColor: props.strokeColor,
    strokeWidth: props.strokeWidth,
    zIndex: props.isRaised ? 2 : 1,
  };

  function handlePress(event: PolygonPressEvent): void {
    // On iOS it would reach the map as a press on the ground at 0, 0.
    event.stopPropagation();
    onPress(id);
  }

  return (
    <>
      {parts.map((part, partIndex) => (
        <Polygon
          // Every change mounts a new polygon. Android restores the first props when the map is
          // shown again; iOS ignores changed holes, and loses the polygons that a zIndex reorders.
          key={JSON.stringify([partIndex, part, style])}
          {...part}
          {...style}
          tappable
          onPress={handlePress}
        />
      ))}
    </>
  );
});
