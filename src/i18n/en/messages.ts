import type { Catalog } from '../catalog';
import type { messages as source } from '../ko/messages';

export const messages: Catalog<typeof source> = {
  errors: {},
};
