import type { components } from './api.generated';

export type ParcelStatus = components['schemas']['ParcelStatus'];
