import Flatbush from 'flatbush';

import type { Bounds, MapShape } from '../../types/geometry';
import type { IncrementalTask } from '../incrementalTask';
import { getGeometryBounds, getParts, mergeBounds } from './bounds';

/** Packing one tree cannot be interrupted, so a large project gets several small ones. */
const SHAPES_PER_TREE = 1_000;
/** A single parcel may have 10,000 vertices. */
const VERTICES_PER_STEP = 40_000;

export type IndexedShape<Shape extends MapShape = MapShape> = { shape: Shape; bounds: Bounds };

export type ShapeIndex<Shape extends MapShape = MapShape> = {
  entries: IndexedShape<Shape>[];
  entriesById: Map<string, IndexedShape<Shape>>;
  trees: Flatbush[];
};

export function* buildShapeIndex<Shape extends MapShape>(
  shapes: readonly Shape[],
): IncrementalTask<ShapeIndex<Shape>> {
  const index: ShapeIndex<Shape> = { entries: [], entriesById: new Map(), trees: [] };
  for (let start = 0; start < shapes.length; start += SHAPES_PER_TREE) {
    if (start > 0) yield;
    const batch = shapes.slice(start, start + SHAPES_PER_TREE);
    const tree = new Flatbush(batch.length);
    let vertexCount = 0;
    for (const shape of batch) {
      const bounds = getGeometryBounds(shape.geometry);
      const entry = { shape, bounds };
      tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
      index.entries.push(entry);
      index.entriesById.set(shape.id, entry);

      for (const [outerRing = []] of getParts(shape.geometry)) vertexCount += outerRing.length;
      if (vertexCount > VERTICES_PER_STEP) {
        vertexCount = 0;
        yield;
      }
    }
    tree.finish();
    index.trees.push(tree);
  }
  return index;
}

/** Returns the box around the shapes that pass `isIncluded`, or null when there is none. */
export function getIndexBounds<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  isIncluded: (shape: Shape) => boolean,
): Bounds | null {
  const entries = index.entries.filter(({ shape }) => isIncluded(shape));
  return entries.length > 0 ? mergeBounds(entries.map(({ bounds }) => bounds)) : null;
}

/** Returns the shapes that pass `isIncluded` and whose boxes intersect `bounds`, up to `limit`. */
export function searchShapes<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  { west, south, east, north }: Bounds,
  isIncluded: (shape: Shape) => boolean,
  limit = Infinity,
): IndexedShape<Shape>[] {
  const matches: IndexedShape<Shape>[] = [];
  for (const [treeIndex, tree] of index.trees.entries()) {
    for (const itemIndex of tree.search(west, south, east, north)) {
      const entry = index.entries[treeIndex * SHAPES_PER_TREE + itemIndex]!;
      if (isIncluded(entry.shape)) matches.push(entry);
      if (matches.length === limit) return matches;
    }
  }
  return matches;
}
