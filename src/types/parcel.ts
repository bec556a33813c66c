import type { Schemas } from './schemas';

export type Parcel = Schemas['ParcelResponse'];
export type ParcelPage = Schemas['ParcelDeltaResponse'];
export type ParcelStatus = Schemas['ParcelStatus'];
export type StatusEvent = Schemas['StatusEventResponse'];

export type Progress = Pick<
  Schemas['ProjectResponse'],
  'progressPercent' | 'parcelCount' | 'totalAreaM2' | 'statusTotals'
>;

/** The fields that only an import changes. */
export type ParcelShape = Pick<
  Parcel,
  'id' | 'geometry' | 'centroid' | 'displayLabel' | 'parcelNo' | 'ownerName' | 'crop' | 'areaM2'
>;

/** The server's parcel with the pending changes applied. */
export type DisplayedParcel = Parcel & { isPending?: boolean };
