import type { Catalog } from '../catalog';
import type { dashboard as source } from '../ko/dashboard';

export const dashboard: Catalog<typeof source> = {
  errors: {},
};
