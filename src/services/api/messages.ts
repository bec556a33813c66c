import type {
  MessageTemplate,
  OutboxCounts,
  OutboxFilter,
  OutboxPage,
  OutboxQuery,
  OutgoingMessage,
  OwnerPhoneRequest,
  OwnerPhoneResponse,
  TemplateContext,
  TemplateRequest,
} from '../../types/message';
import type { ApiClient } from './client';

export async function fetchTemplates(
  api: ApiClient,
  projectId: string,
): Promise<MessageTemplate[]> {
  return (await api.get<MessageTemplate[]>('/templates', { params: { projectId } })).data;
}

export async function fetchTemplateContext(
  api: ApiClient,
  projectId: string,
): Promise<TemplateContext> {
  return (await api.get<TemplateContext>('/templates/context', { params: { projectId } })).data;
}

export async function saveTemplate(
  api: ApiClient,
  request: TemplateRequest,
): Promise<MessageTemplate> {
  return (await api.put<MessageTemplate>('/templates', request)).data;
}

export async function listMessages(api: ApiClient, params: OutboxQuery): Promise<OutboxPage> {
  return (await api.get<OutboxPage>('/outbox', { params })).data;
}

export async function countMessages(api: ApiClient, params: OutboxFilter): Promise<OutboxCounts> {
  return (await api.get<OutboxCounts>('/outbox/counts', { params })).data;
}

/** `attempts` makes the server refuse a repeat of this request. */
export async function resendMessage(
  api: ApiClient,
  { id, attempts }: OutgoingMessage,
): Promise<OutgoingMessage> {
  return (await api.post<OutgoingMessage>(`/outbox/${id}/resend`, { attempts })).data;
}

export async function replaceOwnerPhone(
  api: ApiClient,
  parcelId: string,
  request: OwnerPhoneRequest,
): Promise<OwnerPhoneResponse> {
  return (await api.put<OwnerPhoneResponse>(`/parcels/${parcelId}/owner-phone`, request)).data;
}
