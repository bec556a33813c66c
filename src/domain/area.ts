import Decimal from 'decimal.js';

const SQUARE_METERS_PER_PYEONG = '3.305785';
const SQUARE_METERS_PER_HECTARE = 10_000;

/** An area in square metres. The API sends it as a decimal string. */
export type AreaM2 = Decimal.Value;

/** Returns whole pyeong, rounded half up. */
export function convertToPyeong(areaM2: AreaM2): number {
  return new Decimal(areaM2).dividedBy(SQUARE_METERS_PER_PYEONG).round().toNumber();
}

/** Returns hectares with one decimal place, rounded half up. */
export function convertToHectares(areaM2: AreaM2): number {
  return new Decimal(areaM2).dividedBy(SQUARE_METERS_PER_HECTARE).toDecimalPlaces(1).toNumber();
}

export function roundSquareMeters(areaM2: AreaM2): number {
  return new Decimal(areaM2).round().toNumber();
}
