import { createParcel } from '../testing/server/createRecords';
import {
  countMovingParcels,
  EMPTY_FILTER,
  matchesFilter,
  summarizeSelection,
  UNASSIGNED,
} from './assignment';

const PARCELS = [
  createParcel(1, { areaM2: '0.10' }),
  createParcel(2, { areaM2: '0.20', assignedTeam: '50', status: 'scheduled' }),
  createParcel(3, { assignedTeam: '50', assignee: '2', status: 'completed' }),
];

function summarizeIds(...ids: string[]) {
  return summarizeSelection(
    new Set(ids),
    (id) => PARCELS.find((parcel) => parcel.id === id),
    EMPTY_FILTER,
  );
}

test.each([
  [{ holderId: null, status: null }, ['1', '2', '3']],
  [{ holderId: UNASSIGNED, status: null }, ['1']],
  [{ holderId: '50', status: null }, ['2', '3']],
  [{ holderId: '2', status: null }, ['3']],
  [{ holderId: '50', status: 'scheduled' }, ['2']],
] as const)('the filter %j matches the parcels %j', (filter, expectedIds) => {
  const matches = PARCELS.filter((parcel) => matchesFilter(parcel, filter));

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

test('sums the area exactly and omits removed parcels', () => {
  expect(summarizeIds('1', '2', '404')).toMatchObject({
    parcelIds: ['1', '2'],
    parcelCount: 2,
    totalAreaM2: '0.30',
  });
});

test('names the holder only when the assigned parcels share one', () => {
  expect(summarizeIds('1', '2')).toMatchObject({ assignedCount: 1, soleHolderId: '50' });
  expect(summarizeIds('2', '3')).toMatchObject({ assignedCount: 2, soleHolderId: null });
});

test.each([
  ['started', 'forward', 2],
  ['scheduled', 'forward', 1],
  ['scheduled', 'backward', 1],
  ['completed', 'backward', 0],
] as const)('a change to %s going %s moves %i parcels', (to, direction, expectedCount) => {
  const { statusTotals } = summarizeIds('1', '2', '3');

  expect(countMovingParcels(statusTotals, to, direction)).toBe(expectedCount);
});
