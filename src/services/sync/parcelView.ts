import { addToTally, createTally, summarizeTally } from '../../domain/progress';
import { isOwnParcel } from '../../domain/status';
import type { DisplayedParcel, ParcelShape, Progress } from '../../types/parcel';
import type { Member } from '../../types/session';

/** A position in a view's change log. */
export type SnapshotVersion = { changeLog: readonly string[]; length: number };

export type ParcelSnapshot = {
  /** Keeps its identity until a parcel is added or removed, or a `ParcelShape` field changes. */
  shapes: readonly ParcelShape[];
  /** A constant-time lookup. Its identity changes whenever any parcel has changed. */
  getParcel(parcelId: string): DisplayedParcel | undefined;
  progress: Progress;
  ownProgress: Progress;
  version: SnapshotVersion;
  /** The parcels changed since an earlier snapshot; null if the log no longer reaches that far. */
  getChangedIds(since: SnapshotVersion): readonly string[] | null;
};

const MAX_CHANGE_LOG_LENGTH = 500;
const SHAPE_FIELDS = [
  'geometry',
  'displayLabel',
  'parcelNo',
  'ownerName',
  'crop',
  'areaM2',
] as const satisfies (keyof ParcelShape)[];

/** The parcels as displayed. It is updated in place, so a change costs the same at any size. */
export class ParcelView {
  private readonly parcels = new Map<string, DisplayedParcel>();
  private readonly tally = createTally();
  private readonly ownTally = createTally();
  private shapes: readonly ParcelShape[] | null = null;
  private changeLog: string[] = [];
  private snapshot: ParcelSnapshot | null = null;

  constructor(private readonly member: Member) {}

  getParcelCount(): number {
    return this.parcels.size;
  }

  getParcel(parcelId: string): DisplayedParcel | undefined {
    return this.parcels.get(parcelId);
  }

  /** An undefined `parcel` removes it. */
  setParcel(parcelId: string, parcel: DisplayedParcel | undefined): void {
    const previous = this.parcels.get(parcelId);
    if (previous === parcel) return;
    this.snapshot = null;
    if (this.changeLog.push(parcelId) > MAX_CHANGE_LOG_LENGTH) this.changeLog = [];
    if (previous) this.countParcel(previous, -1);
    if (parcel) {
      this.countParcel(parcel, 1);
      this.parcels.set(parcelId, parcel);
    } else {
      this.parcels.delete(parcelId);
    }
    if (this.shapes && SHAPE_FIELDS.some((field) => previous?.[field] !== parcel?.[field])) {
      this.shapes = null;
    }
  }

  getSnapshot(): ParcelSnapshot {
    this.shapes ??= [...this.parcels.values()];
    const { changeLog } = this;
    const { length } = changeLog;
    this.snapshot ??= {
      shapes: this.shapes,
      getParcel: (parcelId) => this.parcels.get(parcelId),
      progress: summarizeTally(this.tally),
      ownProgress: summarizeTally(this.ownTally),
      version: { changeLog, length },
      getChangedIds: (since) =>
        since.changeLog === changeLog ? [...new Set(changeLog.slice(since.length, length))] : null,
    };
    return this.snapshot;
  }

  private countParcel(parcel: DisplayedParcel, sign: 1 | -1): void {
    addToTally(this.tally, parcel, sign);
    if (isOwnParcel(parcel, this.member)) addToTally(this.ownTally, parcel, sign);
  }
}
