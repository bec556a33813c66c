import type { ColumnMap } from '../types/import';

export const MAX_KEY_COLUMN_COUNT = 3;
export const ATTRIBUTE_FIELDS = ['ownerName', 'ownerPhone', 'crop', 'address'] as const;

export type AttributeField = (typeof ATTRIBUTE_FIELDS)[number];

export function isSameColumnMap(first: ColumnMap, second: ColumnMap): boolean {
  return (
    first.parcelNo.join() === second.parcelNo.join() &&
    ATTRIBUTE_FIELDS.every((field) => first[field] === second[field])
  );
}

/** Columns are joined in the order in which they were chosen. */
export function toggleKeyColumn(indexes: number[], index: number): number[] {
  if (indexes.includes(index)) return indexes.filter((other) => other !== index);
  return indexes.length < MAX_KEY_COLUMN_COUNT ? [...indexes, index] : indexes;
}
