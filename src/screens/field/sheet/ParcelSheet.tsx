import { type ReactElement, useEffect } from 'react';

import { useHeldValue } from '../../../hooks/useHeldValue';
import { useParcel } from '../../../stores/useParcels';
import { type PanelOptions, ParcelPanel } from './ParcelPanel';

type ParcelSheetProps = PanelOptions & { projectId: string; parcelId: string };

/** A parcel that is reassigned or removed meanwhile stays on screen, read-only, and says so. */
export function ParcelSheet(props: ParcelSheetProps): ReactElement | null {
  const { projectId, parcelId, ...options } = props;
  const { onClose } = options;
  const currentParcel = useParcel(projectId, parcelId);
  const isAvailable = currentParcel !== undefined;
  const parcel = useHeldValue(currentParcel, !isAvailable);

  // The parcel disappeared between the tap and this render.
  useEffect(() => {
    if (!parcel) onClose();
  }, [parcel, onClose]);

  return parcel ? <ParcelPanel {...options} parcel={parcel} isAvailable={isAvailable} /> : null;
}
