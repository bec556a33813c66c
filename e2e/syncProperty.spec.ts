/** Reproduce or explore with SYNC_SEED and SYNC_RUN_COUNT. */
import fc from 'fast-check';

import { type Account, addMember, createWorkTeam } from '../dev/client/accounts';
import { getData } from '../dev/client/apiClient';
import {
  assignParcels,
  createProject,
  downloadParcels,
  importParcels,
} from '../dev/client/projects';
import { queryMysql } from '../dev/stack/services';
import { PARCEL_STATUSES } from '../src/domain/status';
import { findUndoOption } from '../src/domain/undo';
import { expect, test } from './support/fixtures';
import { LINK_MODES, SimulatedPhone } from './support/simulatedPhone';

const SEED = Number(process.env.SYNC_SEED ?? 5174);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const PARCEL_COUNT = 4;
const PHONE_COUNT = 4;
const DAY_MS = 86_400_000;
const OWNER_PHONE = '010-5174-0001';

// A repeated kind is more likely.
const STEP_KINDS = [
  ...(['advance', 'advance', 'advance', 'undo', 'undo', 'setStatus', 'note'] as const),
  ...(['link', 'link', 'sync', 'sync', 'replay', 'restart', 'reassign'] as const),
];

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  parcelIndex: fc.nat(PARCEL_COUNT - 1),
  choice: fc.nat(11),
});
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 120, maxLength: 120 }),
  clockOffsets: fc.array(fc.constantFrom(0, DAY_MS, -DAY_MS), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Team = { admin: Account; operators: [Account, Account]; workTeamId: string };

/** Most steps return without waiting for the network, so the phones' requests overlap. */
function playStep(phone: SimulatedPhone, parcelId: string, { kind, choice }: Step): unknown {
  const { account, actions, device, engine } = phone;
  if (kind === 'link') return (phone.linkMode = LINK_MODES[choice % LINK_MODES.length]!);
  if (kind === 'sync') return engine.syncAll();
  if (kind === 'replay') return phone.replayRequest(choice);
  if (kind === 'restart') return phone.restart();

  const parcel = phone.parcels.getParcel(parcelId);
  if (!parcel) return undefined;
  if (kind === 'note') return actions.saveNote(parcelId, `메모 ${choice}`);
  if (kind === 'undo') {
    const option = findUndoOption(parcel.history, account.uid, device.clock.now());
    return option && actions.undoChange(parcelId, option.event.id);
  }
  if (account.role !== 'admin') return actions.advanceStatus(parcelId, parcel.status);
  return actions.setStatus(parcelId, parcel.status, PARCEL_STATUSES[choice % 4]!);
}

async function expectEqualToServer(phone: SimulatedPhone, projectId: string): Promise<void> {
  const { parcels } = await downloadParcels(phone.account, projectId);
  const projects = await getData(phone.account.api.GET('/projects'));
  const { shapes, getParcel } = phone.parcels;
  expect(shapes).toHaveLength(parcels.length);
  expect(parcels.map(({ id }) => getParcel(id))).toEqual(parcels);
  expect(phone.engine.data.projectList.store.getState().projects).toMatchObject(projects);
  expect(phone.engine.data.queue.store.getState().pendingEntries).toEqual([]);
  expect(phone.device.crashReporter.reportedErrors).toEqual([]);
}

async function expectConvergence(phones: SimulatedPhone[], admin: Account, projectId: string) {
  for (const phone of phones) {
    phone.linkMode = 'online';
    await expect(async () => {
      await phone.engine.syncAll();
      expect(phone.engine.data.queue.store.getState().pendingEntries).toEqual([]);
    }).toPass();
  }
  const { parcels } = await downloadParcels(admin, projectId);
  const eventIds = parcels.flatMap(({ history }) => history.map(({ id }) => id));
  const savedIds = phones.flatMap(({ savedChangeIds }) => [...savedChangeIds]);
  expect(eventIds.sort(), 'every change arrives exactly once').toEqual(savedIds.sort());

  for (const phone of phones) {
    await phone.engine.syncAll();
    await expectEqualToServer(phone, projectId);
    phone.linkMode = 'offline';
    await phone.restart();
    await expectEqualToServer(phone, projectId);
  }
}

async function playScenario(team: Team, { steps, clockOffsets }: Scenario): Promise<void> {
  const { admin, operators, workTeamId } = team;
  const { id: projectId } = await createProject(admin, { workTeamId });
  const rows = Array.from({ length: PARCEL_COUNT }, () => ({ ownerPhone: OWNER_PHONE }));
  const parcels = await importParcels(admin, projectId, { parcels: rows });
  const targets = [
    { assignedTeam: workTeamId },
    ...operators.map(({ uid }) => ({ assignee: uid })),
  ];
  // The first operator has two phones, and the phones alternate between the API processes.
  const phones = [admin, ...operators, operators[0]].map(
    (account, index) => new SimulatedPhone(account, admin.stack.apiUrls[index % 2]!, projectId),
  );
  await Promise.all(phones.map((phone, index) => phone.signIn(clockOffsets[index]!)));

  try {
    for (const step of steps) {
      const parcel = parcels[step.parcelIndex]!;
      await (step.kind === 'reassign'
        ? assignParcels(admin, projectId, [parcel], targets[step.choice % targets.length]!)
        : playStep(phones[step.phoneIndex]!, parcel.id, step));
    }
    await expectConvergence(phones, admin, projectId);
  } finally {
    phones.forEach((phone) => phone.stop());
  }
}

test('random changes from four phones converge, with at most one message an event', async ({
  admin,
  stack,
  listMessages,
}) => {
  test.setTimeout(RUN_COUNT * 60_000);
  const { id: workTeamId } = await createWorkTeam(admin, '1팀');
  const addOperator = () => addMember(admin, { role: 'operator', workTeamId });
  const team: Team = { admin, workTeamId, operators: [await addOperator(), await addOperator()] };

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, (scenario) => playScenario(team, scenario)),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, unbiased: true },
  );

  await expect(async () => {
    const messages = await queryMysql<{ eventId: string; state: string }>(
      `SELECT event_id AS eventId, state FROM outgoing_messages
       WHERE project_id IN (SELECT id FROM projects WHERE team_id = ?)`,
      { databaseName: stack.databaseName, values: [admin.teamId] },
    );
    const standingMessages = messages.filter(({ state }) => state !== 'cancelled');
    expect(new Set(messages.map(({ eventId }) => eventId)).size).toBe(messages.length);
    expect(new Set(standingMessages.map(({ state }) => state))).toEqual(new Set(['delivered']));
    expect(listMessages(OWNER_PHONE)).toHaveLength(standingMessages.length);
  }).toPass({ timeout: 60_000 });
});
