import vectors from '../../../test-vectors/status.json';
import type { Role } from '../../types/session';
import type { QueueItem } from '../../types/sync';
import { FakeServer } from './fakeServer';

function createServer() {
  const server = new FakeServer();
  server.clock.currentTimeMs = Date.parse(vectors.serverTime);
  server.addProject();
  for (const [uid, { role, workTeam, formerWorkTeams }] of Object.entries(vectors.members)) {
    const workTeams = { workTeamId: workTeam, formerWorkTeamIds: formerWorkTeams };
    server.addMember({ uid, role: role as Role, ...workTeams });
  }
  return server;
}

test.each(vectors.scenarios)('$name', ({ parcel, items, expected }) => {
  const server = createServer();
  const { assignee, assignedTeam, formerHolders } = parcel;
  const record = server.getRecord(server.addParcel({ assignee, assignedTeam }).id);
  record.formerHolderIds = [...formerHolders];

  const results = items.flatMap(({ by, id, kind, createdAt, payload }) => {
    const item = { id, kind, createdAt, payload: { ...payload, parcelId: record.parcel.id } };
    return server.applyItems(server.addMember({ uid: by }), [item as QueueItem]);
  });

  const listEventIds = (state: string) =>
    record.messages.filter((message) => message.state === state).map(({ eventId }) => eventId);
  expect(results).toMatchObject(items.map(({ id, result, reason }) => ({ id, result, reason })));
  expect({
    status: record.parcel.status,
    updatedBy: record.parcel.updatedBy in vectors.members ? record.parcel.updatedBy : null,
    note: record.parcel.note,
    queuedMessageEventIds: listEventIds('queued'),
    cancelledMessageEventIds: listEventIds('cancelled'),
  }).toEqual(expected);
});
