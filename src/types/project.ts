import type { components } from './api.generated';

export type Project = components['schemas']['ProjectResponse'];
