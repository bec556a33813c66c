import type { Catalog } from '../catalog';
import type { assignment as source } from '../ko/assignment';

export const assignment: Catalog<typeof source> = {
  errors: {},
};
