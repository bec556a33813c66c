/** The development team, created through the API and the real import. */
import dayjs from 'dayjs';

import { PARCEL_STATUSES } from '../../src/domain/status';
import type { Parcel } from '../../src/types/parcel';
import { addMember, createTeam, createWorkTeam, type Account } from '../client/accounts';
import { getData } from '../client/apiClient';
import {
  assignParcels,
  buildStatusChange,
  createProject,
  formatDateFromToday,
  importParcels,
  syncItems,
} from '../client/projects';
import { waitUntil } from '../stack/processes';
import type { StackAddress } from '../stack/stack';

export const TEST_LOGINS = {
  admin: { email: 'admin@example.com', displayName: '김도현' },
  operator: { email: 'operator@example.com', displayName: '이준호' },
  collaborator: { email: 'collaborator@example.com', displayName: '죽산농약사' },
};
export const MAIN_PARCEL_COUNT = 320;

const SPRAY_MINUTES = 9;

/** Sprays the parcels in order: completedFraction of them are done, and the next are under way. */
async function advanceParcels(
  operator: Account,
  parcels: Parcel[],
  { completedFraction, endTime }: { completedFraction: number; endTime: dayjs.Dayjs },
): Promise<void> {
  const completedCount = Math.round(parcels.length * completedFraction);
  const lastIndexByStep = [completedCount + parcels.length / 3, completedCount + 4, completedCount];
  const items = parcels.flatMap((parcel, index) => {
    const startTime = endTime.subtract((completedCount + 5 - index) * SPRAY_MINUTES, 'minute');
    const times = [
      endTime.subtract(2, 'day'),
      startTime,
      startTime.add(SPRAY_MINUTES - 1, 'minute'),
    ];
    return times
      .filter((_, step) => index < lastIndexByStep[step]!)
      .map((time, step) =>
        buildStatusChange(
          parcel.id,
          PARCEL_STATUSES[step]!,
          PARCEL_STATUSES[step + 1]!,
          time.toDate(),
        ),
      );
  });
  await syncItems(operator, items);
}

/** Gives each operator an equal run of parcels and advances it by that operator's fraction. */
async function distributeParcels(
  admin: Account,
  projectId: string,
  parcels: Parcel[],
  progress: [Account, number][],
  endTime: dayjs.Dayjs,
): Promise<void> {
  const shareSize = Math.ceil(parcels.length / progress.length);
  for (const [index, [operator, completedFraction]] of progress.entries()) {
    const share = parcels.slice(index * shareSize, (index + 1) * shareSize);
    await assignParcels(admin, projectId, share, { assignee: operator.uid });
    await advanceParcels(operator, share, { completedFraction, endTime });
  }
}

async function waitForOutbox(admin: Account, projectId: string): Promise<void> {
  const params = { query: { projectId, state: 'queued' as const } };
  await waitUntil('the seeded messages to be sent', async () => {
    const { messages } = await getData(admin.api.GET('/outbox', { params }));
    return messages.length === 0;
  });
}

export async function seedTeam(stack: StackAddress): Promise<void> {
  const admin = await createTeam(stack, TEST_LOGINS.admin);
  const firstTeam = await createWorkTeam(admin, '1팀');
  const secondTeam = await createWorkTeam(admin, '2팀');
  const addOperator = (email: string, displayName: string, workTeamId: string): Promise<Account> =>
    addMember(admin, { role: 'operator', email, displayName, workTeamId });
  const [lee, park, choi, jung] = await Promise.all([
    addOperator(TEST_LOGINS.operator.email, TEST_LOGINS.operator.displayName, firstTeam.id),
    addOperator('park@example.com', '박서연', firstTeam.id),
    addOperator('choi@example.com', '최민석', secondTeam.id),
    addOperator('jung@example.com', '정우진', secondTeam.id),
  ]);

  const finishedProject = await createProject(admin, {
    name: '성덕면 벼 1차 방제',
    startDate: formatDateFromToday(-22),
    endDate: formatDateFromToday(-19),
  });
  const finishedParcels = await importParcels(admin, finishedProject.id, {
    parcels: 40,
    townshipIndex: 2,
  });
  await distributeParcels(
    admin,
    finishedProject.id,
    finishedParcels,
    [
      [lee, 1],
      [choi, 1],
    ],
    dayjs().subtract(19, 'day'),
  );

  const nextProject = await createProject(admin, {
    name: '부량면 벼 공동방제',
    startDate: formatDateFromToday(7),
    endDate: formatDateFromToday(11),
    workTeamId: secondTeam.id,
  });
  await importParcels(admin, nextProject.id, { parcels: 120, townshipIndex: 1 });

  const project = await createProject(admin, { name: '죽산면 벼 공동방제' });
  const parcels = await importParcels(admin, project.id, { parcels: MAIN_PARCEL_COUNT });
  const progress: [Account, number][] = [
    [lee, 0.4],
    [park, 0.7],
    [choi, 0.5],
    [jung, 0.2],
  ];
  await distributeParcels(admin, project.id, parcels.slice(0, -50), progress, dayjs());
  await assignParcels(admin, project.id, parcels.slice(-50, -20), { assignedTeam: secondTeam.id });
  await addMember(admin, {
    ...TEST_LOGINS.collaborator,
    role: 'collaborator',
    projectIds: [project.id, nextProject.id],
  });
  await waitForOutbox(admin, project.id);
}
