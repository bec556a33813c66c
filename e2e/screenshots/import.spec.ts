import type { Page } from '@playwright/test';

import { createZip, importParcels } from '../../dev/client/projects';
import {
  createImportJob,
  REUPLOAD_DETAILS,
  REUPLOAD_JOB,
} from '../../src/screens/import/testing/importFixtures';
import type { ImportErrorCode, ImportJob } from '../../src/types/import';
import { test } from '../support/fixtures';
import { ImportPage } from '../support/import';

const JOB_URL = /\/projects\/\d+\/import$/;
const UPLOAD_URL = /\/import\?/;
const FAILURES: [ImportErrorCode, ...string[]][] = [
  ['invalidArchive'],
  ['corruptFile'],
  ['missingFile', '죽산면_2차.dbf'],
  ['noPolygonLayer'],
  ['multipleLayers', '죽산면.shp', '부량면.shp', '성덕면/2027년 공동방제 신청 필지.shp'],
  ['unsupportedCrs', 'EPSG:5186'],
  ['unsupportedCrs'],
  ['coordinatesOutOfBounds'],
  ['coordinatesOutOfBounds', '88'],
  ['noParcels'],
  ['tooManyParcels'],
  ['archiveTooLarge'],
  ['unreadableText'],
  ['fileStoreFull'],
  ['processingFailed'],
];

async function serveJob(page: Page, job: ImportJob): Promise<void> {
  await page.route(JOB_URL, (route) => route.fulfill({ json: job }));
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
}

test('a first import', async ({ admin, captureScreen, openApp, page, project, stack, t }) => {
  const zipPath = await createZip(stack, { parcels: 300, prjEpsg: null });
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);
  await importPage.expectText(t('import:file.title'));
  await captureScreen('import-file');

  await page.route(UPLOAD_URL, () => undefined);
  await importPage.pickZip(zipPath);
  await captureScreen('import-uploading');
  await importPage.getButton(t('import:upload.cancel')).click();
  await page.route(UPLOAD_URL, (route) => route.abort());
  await importPage.pickZip(zipPath);
  await importPage.expectText(t('import:upload.failedTitle'));
  await captureScreen('import-upload-failed');
  await page.unroute(UPLOAD_URL);
  await importPage.getButton(t('actions.retry')).click();

  await importPage.expectText(t('import:mapping.title'));
  await captureScreen('import-mapping');
  await importPage.openPreview();
  await importPage.getButton(t('import:map.expand')).waitFor();
  await captureScreen('import-preview');
  await importPage.getButton(t('import:map.expand')).click();
  await captureScreen('import-map');
  await importPage.getButton(t('actions.back')).click();
  await importPage.pressConfirm(300);
  await importPage.expectText(t('import:done.title', { count: 300 }));
  await captureScreen('import-done');
  await page.reload();
  await importPage.openScreen(project);
  await importPage.expectText(t('import:file.title'));
  await captureScreen('import-file-again');
});

test('a re-upload', async ({ admin, captureScreen, openApp, page, project, t }) => {
  const job = { ...REUPLOAD_JOB, projectId: project.id, messageCount: 1 };
  const parcels = await importParcels(admin, project.id, { parcels: 40 });
  const shapes = parcels.map((parcel, index) => ({ ...parcel, row: index + 1 }));
  await serveJob(page, job);
  await page.route(/\/details$/, (route) => route.fulfill({ json: REUPLOAD_DETAILS }));
  await page.route(/\/shapes$/, (route) => route.fulfill({ json: shapes }));
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);
  await importPage.openPreview();
  await captureScreen('import-reupload');

  await page.getByRole('switch').click();
  for (const [category, total] of [
    ['rejected', 3],
    ['warnings', 2],
    ['updated', 2],
    ['missing', 2],
  ] as const) {
    await importPage.getButton(t(`import:categories.${category}`, { total })).click();
    await scrollToEnd(page);
    await captureScreen(`import-reupload-${category}`);
  }
  await importPage.pressConfirm(job.parcelsOk);
  await captureScreen('import-reupload-confirm');
  const confirmedJob: ImportJob = { ...job, state: 'confirmed', removeMissing: true };
  await page.route(/\/confirm$/, (route) => route.fulfill({ json: confirmedJob }));
  await serveJob(page, confirmedJob);
  await importPage.getButton(t('import:confirm.importAndRemove')).click();
  await importPage.expectText(t('import:done.openMap'));
  await captureScreen('import-reupload-done');
});

test('choosing columns', async ({ admin, captureScreen, openApp, page, project, t }) => {
  const columnMap = { parcelNo: [], ownerName: 1 };
  await serveJob(page, createImportJob({ state: 'needsMapping', columnMap, diff: null }));
  const importPage = new ImportPage(page, t);
  await openApp(admin);
  await importPage.openScreen(project);
  await importPage.expectText(t('import:mapping.keyNotFound'));
  await captureScreen('import-needs-mapping');

  await page.getByRole('button', { name: t('import:mapping.keyField') }).click();
  await page.getByRole('checkbox', { name: '리', exact: true }).click();
  await page.getByRole('checkbox', { name: '지번' }).click();
  await captureScreen('import-key-columns');
  await importPage.getButton(t('actions.done')).click();
  await page.getByRole('button', { name: t('import:fields.ownerPhone') }).click();
  await captureScreen('import-attribute-column');
  await page.getByRole('radio', { name: '연락처' }).click();
  await importPage.getButton(t('import:discard.action')).click();
  await captureScreen('import-discard');
});

test('waiting and failing', async ({ admin, captureScreen, openApp, page, project, t }) => {
  const importPage = new ImportPage(page, t);
  const captureReopened = async (name: string, text: string): Promise<void> => {
    await importPage.getButton(t('actions.back')).click();
    await page
      .getByRole('button', { name: t('projects:more.import') })
      .last()
      .click();
    await importPage.expectText(text);
    await captureScreen(name);
  };
  await page.route(JOB_URL, () => undefined);
  await openApp(admin);
  await importPage.openScreen(project);
  await captureScreen('import-loading');

  for (const step of ['preview', 'confirm'] as const) {
    await serveJob(page, createImportJob({ state: 'processing', step }));
    await captureReopened(`import-processing-${step}`, t(`import:processing.${step}`));
  }
  for (const [index, [errorCode, ...errorSubjects]] of FAILURES.entries()) {
    await serveJob(
      page,
      createImportJob({ state: 'failed', errorCode, errorSubjects, rowCount: 0 }),
    );
    await captureReopened(`import-failed-${index}-${errorCode}`, t('import:howToFix'));
  }
  await page.route(JOB_URL, (route) => route.abort());
  await captureReopened('import-offline', t('states.offlineTitle'));
});
