import { type IncrementalTask, processInBatches } from './incrementalTask';

const PARCELS_PER_STEP = 2_500;
/** Lot numbers have at most four digits; longer runs, such as a PNU, have a fixed width. */
const SORT_DIGIT_COUNT = 6;
const PNU_PATTERN = /^\d{19}$/;
/** A shorter word, such as the lot number "103", occurs by chance in a whole district's PNUs. */
const MIN_PNU_QUERY_LENGTH = 5;

export type SearchableParcel = {
  parcelNo: string;
  displayLabel: string;
  ownerName: string;
  crop: string | null;
};

/** The parcels in label order, each with the text that queries are matched against. */
type SearchIndex<Parcel> = {
  parcel: Parcel;
  sortKey: string;
  searchText: string;
  /** `searchText` without the parcel number, where that is a PNU. */
  shortText: string;
}[];

function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

/** Orders "412-2" before "412-10". `Intl.Collator` would take seconds for 20,000 on a phone. */
function getSortKey(label: string): string {
  return label.replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0'));
}

function mergeSorted<Parcel>(
  first: SearchIndex<Parcel>,
  second: SearchIndex<Parcel>,
): SearchIndex<Parcel> {
  const merged: SearchIndex<Parcel> = [];
  let firstIndex = 0;
  for (const entry of second) {
    while (firstIndex < first.length && first[firstIndex]!.sortKey <= entry.sortKey) {
      merged.push(first[firstIndex++]!);
    }
    merged.push(entry);
  }
  return merged.concat(first.slice(firstIndex));
}

export function* buildSearchIndex<Parcel extends SearchableParcel>(
  parcels: readonly Parcel[],
): IncrementalTask<SearchIndex<Parcel>> {
  let index: SearchIndex<Parcel> = [];
  yield* processInBatches(parcels, PARCELS_PER_STEP, (batch) => {
    const entries = batch.map((parcel) => {
      const { displayLabel, parcelNo, ownerName, crop } = parcel;
      // Without spaces, "죽산리412" finds "죽산리 412". The line breaks keep fields apart.
      const text = `${displayLabel}\n${ownerName}\n${crop ?? ''}\n${parcelNo}`.replace(/ /g, '');
      const searchText = normalizeText(text);
      const isPnu = PNU_PATTERN.test(parcelNo);
      const shortText = isPnu ? searchText.slice(0, -parcelNo.length) : searchText;
      return { parcel, sortKey: getSortKey(displayLabel), searchText, shortText };
    });
    entries.sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey));
    index = mergeSorted(index, entries);
  });
  return index;
}

/** Returns, in label order, the parcels that contain every word of `query`. */
export function searchParcels<Parcel>(index: SearchIndex<Parcel>, query: string): Parcel[] {
  const words = new Set(normalizeText(query).match(/\S+/g));
  let matches = index;
  for (const word of words) {
    const textKey = word.length < MIN_PNU_QUERY_LENGTH ? 'shortText' : 'searchText';
    matches = matches.filter((entry) => entry[textKey].includes(word));
  }
  return matches.map(({ parcel }) => parcel);
}
