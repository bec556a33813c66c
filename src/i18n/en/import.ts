import type { Catalog } from '../catalog';
import type { importCatalog as source } from '../ko/import';

export const importCatalog: Catalog<typeof source> = {
  errors: {},
};
