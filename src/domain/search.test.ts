import { completeTask } from '../testing/mapFixtures';
import { buildSearchIndex, type SearchableParcel, searchParcels } from './search';

const PARCELS: SearchableParcel[] = [
  {
    parcelNo: '5221032021104120010',
    displayLabel: '죽산리 412-10',
    ownerName: '박순자',
    crop: '벼',
  },
  {
    parcelNo: '5221032021104120002',
    displayLabel: '죽산리 412-2',
    ownerName: '정만수',
    crop: '논콩',
  },
  { parcelNo: 'A-7', displayLabel: '홍산리 103', ownerName: '박순자', crop: null },
];

function findLabels(query: string, parcels = PARCELS) {
  const index = completeTask(buildSearchIndex(parcels));
  return searchParcels(index, query).map(({ displayLabel }) => displayLabel);
}

it.each([
  ['nothing', '  ', ['죽산리 412-2', '죽산리 412-10', '홍산리 103']],
  ['a lot number', '412-1', ['죽산리 412-10']],
  ['a label without its space', '죽산리412-2', ['죽산리 412-2']],
  ['an owner', '순자', ['죽산리 412-10', '홍산리 103']],
  ['a crop', '논콩', ['죽산리 412-2']],
  ['several words', '박순자 홍산', ['홍산리 103']],
  ['a parcel number in another case', 'a-7', ['홍산리 103']],
  ['the end of a PNU', '04120002', ['죽산리 412-2']],
  ['a short number that every PNU contains', '103', ['홍산리 103']],
  ['decomposed Hangul', '논콩'.normalize('NFD'), ['죽산리 412-2']],
  ['pattern syntax', '.*', []],
])('searches for %s', (_description, query, expectedLabels) => {
  expect(findLabels(query)).toEqual(expectedLabels);
});

it('sorts numerically across indexing steps', () => {
  const labels = Array.from({ length: 6_000 }, (_, index) => `죽산리 ${index + 1}`);
  const parcels = labels.map((_, index) => ({
    ...PARCELS[0]!,
    displayLabel: labels[(index * 7) % labels.length]!,
  }));

  expect(findLabels('', parcels)).toEqual(labels);
});
