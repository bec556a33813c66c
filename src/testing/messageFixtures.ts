import type { OutgoingMessage } from '../types/message';

export const UNSENT = { attempts: 0, submittedAt: null };

export function createMessage(overrides: Partial<OutgoingMessage> = {}): OutgoingMessage {
  const { ownerName = '박순자', toMasked = '010-****-4821' } = overrides;
  const displayLabel = overrides.parcel?.displayLabel ?? '죽산리 412-3';
  return {
    id: '1',
    parcelId: '7',
    eventId: 'event-1',
    status: 'scheduled',
    ownerName,
    toMasked,
    body: `[김제 드론방제단] ${ownerName}님, ${displayLabel} 방제가 예정되었습니다.`,
    state: 'delivered',
    error: null,
    attempts: 1,
    createdAt: '2027-08-11T14:20:00+09:00',
    submittedAt: '2027-08-11T14:20:30+09:00',
    waitReason: null,
    sendAt: null,
    isOutdated: false,
    parcel: { displayLabel, ownerName, ownerPhoneMasked: toMasked },
    ...overrides,
  };
}

export function createFailedMessage(
  error: OutgoingMessage['error'],
  overrides: Partial<OutgoingMessage> = {},
): OutgoingMessage {
  return createMessage({ state: 'failed', error, ...overrides });
}

export function createQueuedMessage(
  waitReason: OutgoingMessage['waitReason'],
  overrides: Partial<OutgoingMessage> = {},
): OutgoingMessage {
  return createMessage({ state: 'queued', waitReason, ...UNSENT, ...overrides });
}
