import type { Catalog } from '../catalog';
import type { team as source } from '../ko/team';

export const team: Catalog<typeof source> = {
  errors: {},
};
