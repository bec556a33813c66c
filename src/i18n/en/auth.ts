import type { Catalog } from '../catalog';
import type { auth as source } from '../ko/auth';

export const auth: Catalog<typeof source> = {
  errors: {},
};
