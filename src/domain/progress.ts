import Decimal from 'decimal.js';

import type { ParcelStatus, Progress } from '../types/parcel';
import type { StatusMove } from '../types/sync';
import { mapStatuses, PARCEL_STATUSES } from './status';

/** Areas are whole hundredths of a square metre, so that 20,000 additions are exact and fast. */
export type StatusTally = Record<ParcelStatus, { parcelCount: number; areaHundredths: number }>;

type ProgressInput = { completedAreaM2: string; totalAreaM2: string; openParcelCount: number };

export const COMPLETE_PERCENT = '100.0';
const MAX_INCOMPLETE_PERCENT = '99.9';

/** Rounds down to one decimal place, and returns "100.0" only when no parcel is open. */
export function calculateProgressPercent(input: ProgressInput): string {
  if (new Decimal(input.totalAreaM2).isZero()) return '0.0';
  if (input.openParcelCount === 0) return COMPLETE_PERCENT;
  const percent = new Decimal(input.completedAreaM2).times(100).dividedBy(input.totalAreaM2);
  return Decimal.min(percent, MAX_INCOMPLETE_PERCENT).toFixed(1, Decimal.ROUND_DOWN);
}

function parseHundredths(areaM2: string): number {
  return Math.round(Number(areaM2) * 100);
}

function formatHundredths(areaHundredths: number): string {
  return new Decimal(areaHundredths).dividedBy(100).toFixed(2);
}

export function createTally(): StatusTally {
  return mapStatuses(() => ({ parcelCount: 0, areaHundredths: 0 }));
}

/** Adds the parcel to `tally` in place; a `sign` of -1 subtracts it. */
export function addToTally(
  tally: StatusTally,
  parcel: { status: ParcelStatus; areaM2: string },
  sign: 1 | -1,
): void {
  tally[parcel.status].parcelCount += sign;
  tally[parcel.status].areaHundredths += sign * parseHundredths(parcel.areaM2);
}

export function summarizeTally(tally: StatusTally): Progress {
  const statusTotals = mapStatuses((status) => ({
    parcelCount: tally[status].parcelCount,
    areaM2: formatHundredths(tally[status].areaHundredths),
  }));
  const sumField = (field: 'parcelCount' | 'areaHundredths'): number =>
    PARCEL_STATUSES.reduce((sum, status) => sum + tally[status][field], 0);
  const parcelCount = sumField('parcelCount');
  const totalAreaM2 = formatHundredths(sumField('areaHundredths'));
  const progressPercent = calculateProgressPercent({
    completedAreaM2: statusTotals.completed.areaM2,
    totalAreaM2,
    openParcelCount: parcelCount - statusTotals.completed.parcelCount,
  });
  return { progressPercent, parcelCount, totalAreaM2, statusTotals };
}

/** Returns the server's figures with local status changes applied. */
export function applyStatusMoves<T extends Progress>(progress: T, moves: readonly StatusMove[]): T {
  if (moves.length === 0) return progress;
  const tally = mapStatuses((status) => ({
    parcelCount: progress.statusTotals[status].parcelCount,
    areaHundredths: parseHundredths(progress.statusTotals[status].areaM2),
  }));
  for (const { from, to, areaM2 } of moves) {
    // The figures already include this move if its source status cannot contain the parcel.
    const source = tally[from];
    if (source.parcelCount === 0 || source.areaHundredths < parseHundredths(areaM2)) continue;
    addToTally(tally, { status: from, areaM2 }, -1);
    addToTally(tally, { status: to, areaM2 }, 1);
  }
  return { ...progress, ...summarizeTally(tally) };
}
