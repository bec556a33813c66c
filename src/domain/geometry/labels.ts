import type { Point, Viewport } from '../../types/geometry';
import type { IndexedShape } from './shapeIndex';
import { toScreenPoint } from './viewport';

const MIN_LABEL_ZOOM = 17;
/** Each label is a native view that the map rasterises. */
const MAX_LABEL_COUNT = 60;
const MAX_LABEL_LENGTH = 10;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 4;
const ASCII_CHARACTER_WIDTH = 8;
const WIDE_CHARACTER_WIDTH = 13;

/** Returns the lot number that ends an address: "412-3" for "죽산리 412-3", "산 7" for "죽산리 산 7". */
export function getLotLabel(displayLabel: string): string {
  return /(?:(?:^|\s)산 ?)?\d[\d-]*(?=\D{0,2}$)/.exec(displayLabel)?.[0].trim() ?? displayLabel;
}

function estimateWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (character <= '~' ? ASCII_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH),
    0,
  );
}

/** Returns labels by shape id for the on-screen shapes that have room, without any collision. */
export function placeLabels(
  entries: readonly IndexedShape[],
  viewport: Viewport,
): Map<string, string> {
  if (viewport.zoom < MIN_LABEL_ZOOM) return new Map();
  const labels: (Point & { id: string; text: string; width: number })[] = [];
  for (const { shape, bounds } of entries) {
    const { x, y } = toScreenPoint(viewport, shape.centroid);
    if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) continue;

    const text = getLotLabel(shape.displayLabel ?? '');
    if (text === '' || text.length > MAX_LABEL_LENGTH) continue;

    const width = estimateWidth(text) + LABEL_GAP;
    const topLeft = toScreenPoint(viewport, { lat: bounds.north, lng: bounds.west });
    const bottomRight = toScreenPoint(viewport, { lat: bounds.south, lng: bounds.east });
    if (bottomRight.x - topLeft.x < width || bottomRight.y - topLeft.y < LABEL_HEIGHT) continue;

    const isColliding = labels.some(
      (other) =>
        Math.abs(other.x - x) < (other.width + width) / 2 && Math.abs(other.y - y) < LABEL_HEIGHT,
    );
    if (isColliding) continue;
    // Labelling only some of a dense view would suggest that those parcels are special.
    if (labels.push({ id: shape.id, text, x, y, width }) > MAX_LABEL_COUNT) return new Map();
  }
  return new Map(labels.map(({ id, text }) => [id, text]));
}
