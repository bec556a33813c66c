import type { Catalog } from '../catalog';
import type { settings as source } from '../ko/settings';

export const settings: Catalog<typeof source> = {
  errors: {},
};
