/** Creates projects and parcels, and changes them, through the API. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync } from 'node:fs';
import path from 'node:path';

import dayjs from 'dayjs';

import type { paths } from '../../src/types/api.generated';
import type { ImportJob } from '../../src/types/import';
import type { Parcel, ParcelStatus } from '../../src/types/parcel';
import type { Project } from '../../src/types/project';
import type { Schemas } from '../../src/types/schemas';
import { writeParcelZip, type ParcelZipOptions } from '../seed/parcelZip';
import { waitUntil } from '../stack/processes';
import type { StackAddress } from '../stack/stack';
import type { Account } from './accounts';
import { getData } from './apiClient';

export function formatDateFromToday(dayCount: number): string {
  return dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
}

export function createProject(
  admin: Account,
  values: Partial<Schemas['ProjectRequest']> = {},
): Promise<Project> {
  const body = {
    name: '죽산면 벼 공동방제',
    season: `${dayjs().year()} 여름`,
    startDate: formatDateFromToday(-2),
    endDate: formatDateFromToday(4),
    ...values,
  };
  return getData(admin.api.POST('/projects', { body }));
}

/** Writes a zip into the stack's directory and returns its path. */
export function createZip(stack: StackAddress, options: ParcelZipOptions): Promise<string> {
  const directory = mkdtempSync(path.join(stack.directory, 'zip-'));
  return writeParcelZip(path.join(directory, 'parcels.zip'), options);
}

function waitForJob(admin: Account, jobId: string): Promise<ImportJob> {
  const params = { path: { job_id: jobId } };
  return waitUntil(`import job ${jobId}`, async () => {
    const job = await getData(admin.api.GET('/imports/{job_id}', { params }));
    return job.state !== 'processing' && job;
  });
}

/** Uploads a zip and returns the job once it is no longer processing. */
export async function uploadZip(
  admin: Account,
  projectId: string,
  zipPath: string,
): Promise<ImportJob> {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(zipPath)]), 'parcels.zip');
  const job = await getData(
    admin.api.POST('/projects/{project_id}/import', {
      params: { path: { project_id: projectId } },
      body: { file: zipPath },
      bodySerializer: () => form,
    }),
  );
  return waitForJob(admin, job.id);
}

export async function confirmImport(admin: Account, jobId: string): Promise<ImportJob> {
  const request = { params: { path: { job_id: jobId } }, body: { removeMissing: false } };
  await getData(admin.api.POST('/imports/{job_id}/confirm', request));
  const job = await waitForJob(admin, jobId);
  if (job.state !== 'confirmed') {
    throw new Error(`Import job ${jobId} ended in state=${job.state}, errorCode=${job.errorCode}`);
  }
  return job;
}

/** Downloads every page of the parcels in the account's scope, or of those changed since cursor. */
export async function downloadParcels(
  account: Account,
  projectId: string,
  cursor?: string,
): Promise<{ parcels: Parcel[]; cursor: string }> {
  const parcels: Parcel[] = [];
  for (let since = cursor; ;) {
    const params = { path: { project_id: projectId }, query: { since } };
    const page = await getData(account.api.GET('/projects/{project_id}/parcels', { params }));
    parcels.push(...page.parcels);
    if (!page.hasMore) {
      return { parcels, cursor: page.cursor };
    }
    since = page.cursor;
  }
}

/** Imports a zip, or parcels to generate, and returns the project's parcels in file order. */
export async function importParcels(
  admin: Account,
  projectId: string,
  source: string | ParcelZipOptions,
): Promise<Parcel[]> {
  const zipPath = typeof source === 'string' ? source : await createZip(admin.stack, source);
  await confirmImport(admin, (await uploadZip(admin, projectId, zipPath)).id);
  return (await downloadParcels(admin, projectId)).parcels;
}

export async function assignParcels(
  admin: Account,
  projectId: string,
  parcels: Pick<Parcel, 'id'>[],
  target: { assignee: string } | { assignedTeam: string },
): Promise<void> {
  await getData(
    admin.api.POST('/projects/{project_id}/assignments', {
      params: { path: { project_id: projectId } },
      body: { parcelIds: parcels.map(({ id }) => id), ...target },
    }),
  );
}

export function buildStatusChange(
  parcelId: string,
  from: ParcelStatus,
  to: ParcelStatus,
  createdAt = new Date(),
) {
  const payload = { parcelId, from, to };
  return {
    id: randomUUID(),
    kind: 'statusChange' as const,
    createdAt: createdAt.toISOString(),
    payload,
  };
}

/** Sends queue items, and throws unless all of them are applied. */
export async function syncItems(
  account: Account,
  items: paths['/sync']['post']['requestBody']['content']['application/json'],
): Promise<void> {
  const results = await getData(account.api.POST('/sync', { body: items }));
  const failure = results.find(({ result }) => result !== 'applied');
  if (failure) {
    throw new Error(`Queue item ${failure.id} was ${failure.result}: ${failure.reason}`);
  }
}

/** Changes each parcel from its `status` field to status. Only an admin may skip a status. */
export function setStatus(
  account: Account,
  parcels: Parcel[],
  status: ParcelStatus,
): Promise<void> {
  return syncItems(
    account,
    parcels.map((parcel) => buildStatusChange(parcel.id, parcel.status, status)),
  );
}
