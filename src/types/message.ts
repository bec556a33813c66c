import type { Schemas } from './schemas';

export type MessageTemplate = Schemas['TemplateResponse'];
export type TemplateRequest = Schemas['TemplateRequest'];
export type TemplateContext = Schemas['TemplateContext'];
export type OutgoingMessage = Schemas['MessageResponse'];
export type MessageState = Schemas['MessageState'];
export type OutboxPage = Schemas['OutboxPage'];
export type OutboxCounts = Schemas['OutboxCounts'];
export type ParcelOwner = Schemas['ParcelOwner'];
export type OwnerPhoneRequest = Schemas['OwnerPhoneRequest'];
export type OwnerPhoneResponse = Schemas['OwnerPhoneResponse'];

export type OutboxFilter = { projectId: string; parcelId?: string; search?: string };
export type OutboxQuery = OutboxFilter & { state?: MessageState; cursor?: string };
