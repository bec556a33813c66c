import type { components } from './api.generated';

export type Project = components['schemas']['ProjectResponse'];
export type ProjectValues = components['schemas']['ProjectRequest'];
export type ProjectCreationRequest = components['schemas']['ProjectCreationRequest'];
export type ProjectDeletionSummary = components['schemas']['ProjectDeletionSummary'];
