import type { ParcelStatus } from '../../types/parcel';

export type ShapeState = { status: ParcelStatus; isPending?: boolean };

/** Returns null for a shape that is filtered out. */
export type GetShapeState<Shape> = (shape: Shape) => ShapeState | null | undefined;

/** What decides how shapes look. None of it requires rebuilding the spatial index. */
export type ShapeStyling<Shape> = {
  getShapeState: GetShapeState<Shape>;
  isIncluded(shape: Shape): boolean;
  isSelected(shape: Shape): boolean;
};
