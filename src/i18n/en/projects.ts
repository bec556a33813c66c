import type { Catalog } from '../catalog';
import type { projects as source } from '../ko/projects';

export const projects: Catalog<typeof source> = {
  errors: {},
};
