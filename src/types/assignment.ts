import type { Schemas } from './schemas';

export type AssignmentCandidates = Schemas['AssignmentCandidatesResponse'];
export type AssignmentRequest = Schemas['AssignmentRequest'];
export type BulkChangeResult = Schemas['BulkChangeResponse'];
export type Direction = Schemas['Direction'];
export type StatusChangePreview = Schemas['StatusChangePreview'];
export type StatusChangePreviewRequest = Schemas['StatusChangePreviewRequest'];
export type StatusChangeRequest = Schemas['StatusChangeRequest'];
