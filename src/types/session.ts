import type { components } from './api.generated';

export type Role = components['schemas']['Role'];
export type Member = components['schemas']['ProfileResponse'];
export type Session = components['schemas']['SessionResponse'];
