import type { Schemas } from './schemas';

export type Project = Schemas['ProjectResponse'];
export type ProjectValues = Schemas['ProjectRequest'];
export type ProjectCreationRequest = Schemas['ProjectCreationRequest'];
export type ProjectDeletionSummary = Schemas['ProjectDeletionSummary'];
