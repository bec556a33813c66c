import type { Bounds } from '../../../src/types/geometry';

// The same bent, rotated rows as dev/seed/parcel_rows.py, so sample parcels lie between the roads.
const ORIGIN = { lat: 35.79497353, lng: 126.84593157 };
const ROTATION_RADIANS = (14 * Math.PI) / 180;
const STRIP_LENGTH_M = 96;
const ROAD_WIDTH_M = 12;
const BLOCK_HEIGHT_M = 2 * STRIP_LENGTH_M + ROAD_WIDTH_M;
const PADDY_WIDTH_M = 38;
const BANK_WIDTH_M = 1.6;
const MAX_BEND_M = 40;

const METERS_PER_DEGREE = { lat: 110_955, lng: 90_395 };
/** Beyond this a paddy is under a pixel wide, so the pattern is enlarged to remain a texture. */
const MAX_TILE_WIDTH_M = 2_500;
const ROAD_COLOR = '#4F4D3B';
const CROP_COLORS = ['#33492A', '#3A5430', '#2F4526', '#405932', '#47592F', '#36502C', '#3C4D2B'];

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43_758.5453) % 1;
}

function tracePaddy(
  context: CanvasRenderingContext2D,
  column: number,
  row: number,
  south: number,
): void {
  const getEdge = (index: number): number => (index + 0.6 * hashCell(index, row)) * PADDY_WIDTH_M;
  const west = getEdge(column) + BANK_WIDTH_M;
  const east = getEdge(column + 1);
  const rowEdges = [south + BANK_WIDTH_M, south + STRIP_LENGTH_M / 2, south + STRIP_LENGTH_M];
  const outline = [
    ...rowEdges.map((y) => ({ x: west, y })),
    ...rowEdges.reverse().map((y) => ({ x: east, y })),
  ];
  context.beginPath();
  for (const { x, y } of outline) {
    context.lineTo(x + 9 * Math.sin(y / 130), y + 14 * Math.sin(x / 170));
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
  const radius = Math.hypot(width, height) / 2 + MAX_BEND_M;
  const firstColumn = Math.floor((x - radius) / PADDY_WIDTH_M) - 1;
  const firstRow = 2 * Math.floor((y - radius) / BLOCK_HEIGHT_M);

  for (let row = firstRow; (row - 1) * (BLOCK_HEIGHT_M / 2) < y + radius; row++) {
    const south = Math.floor(row / 2) * BLOCK_HEIGHT_M + (row & 1) * STRIP_LENGTH_M;
    for (let column = firstColumn; column * PADDY_WIDTH_M < x + radius; column++) {
      tracePaddy(context, column, row, south);
      context.fillStyle = CROP_COLORS[Math.floor(hashCell(row, column) * CROP_COLORS.length)]!;
      context.fill();
    }
  }
}
