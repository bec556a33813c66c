import fc from 'fast-check';

import { createParcel } from '../testing/server/createRecords';
import type { ParcelStatus } from '../types/parcel';
import { flattenGroups, groupParcels, regroupParcel } from './parcelGroups';
import { PARCEL_STATUSES } from './status';

const SHAPES = [1, 2, 3, 4, 5].map((number) => createParcel(number, { areaM2: `${number}.01` }));

it('lists started parcels first and omits empty groups and excluded parcels', () => {
  const statuses: Record<string, ParcelStatus> = { 1: 'completed', 2: 'started', 4: 'completed' };

  const items = flattenGroups(groupParcels(SHAPES, (id) => statuses[id]));

  expect(items).toEqual(['started', SHAPES[1], 'completed', SHAPES[0], SHAPES[3]]);
});

it('gives the same groups by moving single parcels as by grouping all of them', () => {
  const change = fc.tuple(
    fc.constantFrom('1', '2', '3', '4', '5', 'unlisted'),
    fc.constantFrom(...PARCEL_STATUSES, undefined),
  );
  const property = fc.property(fc.array(change, { maxLength: 30 }), (changes) => {
    const statuses = new Map<string, ParcelStatus | undefined>();
    const getGroup = (id: string) => statuses.get(id);
    let groups = groupParcels(SHAPES, getGroup);
    for (const [id, status] of changes) {
      statuses.set(id, status);
      groups = regroupParcel(groups, id, getGroup);
    }
    expect(groups).toEqual(groupParcels(SHAPES, getGroup));
  });

  fc.assert(property, { seed: 1 });
});
