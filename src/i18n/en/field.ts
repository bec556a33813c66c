import type { Catalog } from '../catalog';
import type { field as source } from '../ko/field';

export const field: Catalog<typeof source> = {
  pendingSync: 'Pending sync',
  satelliteUnavailable: 'Satellite view unavailable offline',
  errors: {},
};
