import type { Schemas } from './schemas';

export type Role = Schemas['Role'];
export type Member = Schemas['ProfileResponse'];
export type Session = Schemas['SessionResponse'];
