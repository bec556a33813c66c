import { useCallback, useMemo, useState } from 'react';

import { fitCamera } from '../../domain/geometry/viewport';
import type { Bounds, Camera, Insets, Size, Viewport } from '../../types/geometry';

export type MapCamera = {
  /** What the map shows now; null until it has a size and a camera. */
  viewport: Viewport | null;
  targetCamera: Camera | null;
  setSize(size: Size): void;
  setCamera(camera: Camera): void;
  fitBounds(bounds: Bounds, zoomRange?: { minZoom?: number; maxZoom?: number }): void;
};

/** Opens on the first result of `getInitialBounds` that is not null. */
export function useMapCamera(getInitialBounds: () => Bounds | null, insets: Insets): MapCamera {
  const [size, setSize] = useState<Size | null>(null);
  const [targetCamera, setTargetCamera] = useState<Camera | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);

  const initialBounds = targetCamera ? null : getInitialBounds();
  if (size && initialBounds) {
    const initialCamera = fitCamera(initialBounds, size, insets);
    setTargetCamera(initialCamera);
    setCamera(initialCamera);
  }

  const fitBounds: MapCamera['fitBounds'] = useCallback(
    (bounds, zoomRange) => {
      if (size) setTargetCamera(fitCamera(bounds, size, insets, zoomRange));
    },
    [size, insets],
  );
  const viewport = useMemo(() => camera && size && { ...camera, ...size }, [camera, size]);

  return { viewport, targetCamera, setSize, setCamera, fitBounds };
}
