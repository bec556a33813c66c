import { MAX_NOTE_LENGTH } from '../../domain/limits';
import {
  getNextStatus,
  isChangeApplicable,
  isHigherStatus,
  recomputeStatus,
} from '../../domain/status';
import { findLatestOwnEvent, isWithinUndoWindow } from '../../domain/undo';
import type { Parcel, ParcelStatus, StatusEvent } from '../../types/parcel';
import type { Member } from '../../types/session';
import type { QueueItem, SyncResult } from '../../types/sync';

export type FakeMessage = {
  eventId: string;
  status: ParcelStatus;
  state: 'queued' | 'sent' | 'cancelled';
};

export type ParcelRecord = {
  parcel: Parcel;
  revision: number;
  isRemoved: boolean;
  /** The members and work teams that the parcel was assigned to before. */
  formerHolderIds: string[];
  noteAtMs: number;
  messages: FakeMessage[];
};

export type Outcome = Pick<SyncResult, 'result' | 'reason' | 'messageAlreadySent'>;
type Request<Kind> = { item: QueueItem & { kind: Kind }; member: Member; nowMs: number };

const MAX_CLOCK_LEAD_MS = 10 * 60_000;
const MAX_OFFLINE_DURATION_MS = 365 * 24 * 3_600_000;

export function createOutcome(result: Outcome['result'], reason: Outcome['reason'] = null) {
  return { result, reason, messageAlreadySent: false };
}

function getPlausibleTimeMs(deviceTime: string, nowMs: number) {
  const leadMs = Date.parse(deviceTime) - nowMs;
  const isPlausible = leadMs >= -MAX_OFFLINE_DURATION_MS && leadMs <= MAX_CLOCK_LEAD_MS;
  return isPlausible ? nowMs + leadMs : nowMs;
}

function isBackward({ from, to }: Pick<StatusEvent, 'from' | 'to'>) {
  return from !== null && isHigherStatus(from, to);
}

/** Of the events since the parcel reached its status, the one with the latest device time. */
function findDecidingEvent(history: StatusEvent[], nowMs: number) {
  let decidingEvent: StatusEvent | undefined;
  history.forEach((event, index) => {
    if (event.undone || event.to !== recomputeStatus(history.slice(0, index + 1))) return;
    const isLater =
      decidingEvent?.to !== event.to ||
      getPlausibleTimeMs(event.at, nowMs) > getPlausibleTimeMs(decidingEvent.at, nowMs);
    if (isLater) decidingEvent = event;
  });
  return decidingEvent;
}

function setHistory(record: ParcelRecord, history: StatusEvent[], request: Request<string>) {
  const status = recomputeStatus(history);
  const updatedBy = findDecidingEvent(history, request.nowMs)?.by ?? request.member.uid;
  record.parcel = { ...record.parcel, history, status, updatedBy };
  for (const message of record.messages) {
    if (message.state === 'queued' && isHigherStatus(message.status, status)) {
      message.state = 'cancelled';
    }
  }
}

function applyStatusChange(record: ParcelRecord, request: Request<'statusChange'>): Outcome {
  const { item, member, nowMs } = request;
  const { from, to } = item.payload;
  const { history, status } = record.parcel;
  if (history.some(({ id }) => id === item.id)) return createOutcome('rejected', 'duplicateId');
  const hasHadStatus = from === 'received' || history.some((event) => event.to === from);
  const isAllowed = member.role === 'admin' ? to !== from : to === getNextStatus(from) && hasHadStatus;
  if (!isAllowed) return createOutcome('rejected', 'invalidTransition');

  const applied = isChangeApplicable(status, item.payload);
  const event = { id: item.id, from, to, by: member.uid, at: item.createdAt, applied, undone: false };
  event.applied ||= findDecidingEvent([...history, event], nowMs) === event;
  if (isHigherStatus(to, status) && !isBackward(event)) {
    record.messages.push({ eventId: item.id, status: to, state: 'queued' });
  }
  setHistory(record, [...history, event], request);
  if (event.applied) return createOutcome('applied');
  return createOutcome('superseded', to === status ? 'laterChange' : 'higherStatus');
}

/** Equal changes share the message of the first, which stands until all of them are undone. */
function findRetractedMessage(record: ParcelRecord, undoneEvent: StatusEvent) {
  const equalEvents = record.parcel.history.filter(({ to }) => to === undoneEvent.to);
  const findMessage = ({ id }: StatusEvent) => record.messages.find(({ eventId }) => eventId === id);
  const firstIndex = equalEvents
    .slice(0, equalEvents.indexOf(undoneEvent) + 1)
    .findLastIndex(findMessage);
  const sharingEvents = firstIndex < 0 ? [] : equalEvents.slice(firstIndex);
  const isRetracted = !isBackward(undoneEvent) && sharingEvents.every(({ undone }) => undone);
  return isRetracted ? sharingEvents.map(findMessage)[0] : undefined;
}

function applyUndo(record: ParcelRecord, request: Request<'undo'>): Outcome {
  const { item, member } = request;
  const { history } = record.parcel;
  const target = history.find(({ id }) => id === item.payload.eventId);
  if (!target || !findLatestOwnEvent([target], member.uid)) {
    return createOutcome('rejected', 'eventNotFound');
  }
  if (target !== findLatestOwnEvent(history, member.uid)) {
    return createOutcome('rejected', 'notLatestEvent');
  }
  if (!isWithinUndoWindow(target, Date.parse(item.createdAt))) {
    return createOutcome('rejected', 'undoExpired');
  }
  const undoneEvent = { ...target, undone: true };
  setHistory(record, history.with(history.indexOf(target), undoneEvent), request);
  const message = findRetractedMessage(record, undoneEvent);
  if (message?.state === 'queued') message.state = 'cancelled';
  return { ...createOutcome('applied'), messageAlreadySent: message?.state === 'sent' };
}

function applyNote(record: ParcelRecord, { item, nowMs }: Request<'note'>): Outcome {
  if (item.payload.note.length > MAX_NOTE_LENGTH) return createOutcome('rejected', 'malformedItem');
  const writtenAtMs = getPlausibleTimeMs(item.createdAt, nowMs);
  if (writtenAtMs < record.noteAtMs) return createOutcome('superseded', 'laterNote');
  record.noteAtMs = writtenAtMs;
  record.parcel = { ...record.parcel, note: item.payload.note };
  return createOutcome('applied');
}

/** The server's rules for one item. test-vectors/status.json holds both to the same outcomes. */
export function applyItem(record: ParcelRecord, item: QueueItem, member: Member, nowMs: number) {
  switch (item.kind) {
    case 'statusChange':
      return applyStatusChange(record, { item, member, nowMs });
    case 'undo':
      return applyUndo(record, { item, member, nowMs });
    case 'note':
      return applyNote(record, { item, member, nowMs });
  }
}
