import type { Bounds } from '../../../src/types/geometry';

// The same rotated grid as dev/seed/parcel_rows.py, so that sample parcels lie between the roads.
const ORIGIN = { lat: 35.79497353, lng: 126.84593157 };
// EPSG:5174's north is 0.09 degrees west of true north here.
const ROTATION_RADIANS = (14.09 * Math.PI) / 180;
const COLUMN_PITCH_M = 40;
const ROW_PITCH_M = 88;
const CELL_WIDTH_M = 38;
const CELL_LENGTH_M = 80;

const METERS_PER_DEGREE = { lat: 110_955, lng: 90_395 };
/** Beyond this a paddy is under a pixel wide, so the pattern is enlarged to remain a texture. */
const MAX_TILE_WIDTH_M = 2_500;
const ROAD_COLOR = '#4F4D3B';
const CROP_COLORS = ['#33492A', '#3A5430', '#2F4526', '#405932', '#47592F', '#36502C', '#3C4D2B'];

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43_758.5453) % 1;
}

function paintCell(context: CanvasRenderingContext2D, column: number, row: number): void {
  const x = column * COLUMN_PITCH_M;
  const y = row * ROW_PITCH_M;
  const pickColor = (seed: number): string =>
    CROP_COLORS[Math.floor(hashCell(column + seed, row) * CROP_COLORS.length)]!;
  context.fillStyle = pickColor(0);
  context.fillRect(x, y, CELL_WIDTH_M, CELL_LENGTH_M);

  const division = hashCell(row, column);
  if (division > 0.35 && division < 0.6) {
    context.fillStyle = pickColor(0.5);
    context.fillRect(x, y, CELL_WIDTH_M, CELL_LENGTH_M * division);
  }
}

/** Paints invented farmland for the map tile that covers `bounds`. */
export function paintFarmland(canvas: HTMLCanvasElement, bounds: Bounds): void {
  const context = canvas.getContext('2d')!;
  context.fillStyle = ROAD_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);

  const tileWidthM = (bounds.east - bounds.west) * METERS_PER_DEGREE.lng;
  const scale = Math.min(1, MAX_TILE_WIDTH_M / tileWidthM);
  const west = (bounds.west - ORIGIN.lng) * METERS_PER_DEGREE.lng * scale;
  const north = (bounds.north - ORIGIN.lat) * METERS_PER_DEGREE.lat * scale;
  const width = tileWidthM * scale;
  const height = (bounds.north - bounds.south) * METERS_PER_DEGREE.lat * scale;
  context.scale(canvas.width / width, -canvas.height / height);
  context.translate(-west, -north);
  context.rotate(ROTATION_RADIANS);

  const tileCenter = new DOMPoint(canvas.width / 2, canvas.height / 2);
  const { x, y } = context.getTransform().inverse().transformPoint(tileCenter);
  const radius = Math.hypot(width, height) / 2;
  const firstColumn = Math.floor((x - radius) / COLUMN_PITCH_M);
  for (let row = Math.floor((y - radius) / ROW_PITCH_M); row * ROW_PITCH_M < y + radius; row++) {
    for (let column = firstColumn; column * COLUMN_PITCH_M < x + radius; column++) {
      paintCell(context, column, row);
    }
  }
}
