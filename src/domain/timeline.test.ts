import type { ParcelStatus, StatusEvent } from '../types/parcel';
import { buildTimeline } from './timeline';

function createEvent(to: ParcelStatus, at: string, overrides: Partial<StatusEvent> = {}) {
  return { id: at, from: null, to, by: '1', at, applied: true, undone: false, ...overrides };
}

function getTimes(status: ParcelStatus, history: StatusEvent[]) {
  return buildTimeline({ status, history }).map(
    ({ isReached, reachedAt }) => reachedAt ?? isReached,
  );
}

it('marks a skipped status as reached without a time', () => {
  expect(getTimes('started', [createEvent('started', '09:00')])).toEqual([
    true,
    true,
    '09:00',
    false,
  ]);
});

it('drops the times above the status after a move back', () => {
  const history = [createEvent('completed', '09:00'), createEvent('scheduled', '10:00')];

  expect(getTimes('scheduled', history)).toEqual([true, '10:00', false, false]);
});

it('prefers an applied event to a superseded or an undone one', () => {
  const history = [
    createEvent('scheduled', '09:00'),
    createEvent('scheduled', '10:00', { applied: false }),
    createEvent('scheduled', '11:00', { undone: true }),
  ];

  expect(getTimes('scheduled', history)).toEqual([true, '09:00', false, false]);
});
