import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { pressButton, pressElement } from '../../testing/userActions';
import type { ImportDetails, ImportJob } from '../../types/import';
import { createImportJob, REUPLOAD_DETAILS, REUPLOAD_JOB } from './testing/importFixtures';
import { expectText, openImport } from './testing/openImport';

async function openPreview(job: ImportJob, details?: ImportDetails) {
  const context = await openImport(job, details);
  await pressButton('Preview');
  return context;
}

async function toggleKeyColumns(...names: string[]) {
  await pressButton(/^Parcel number/);
  for (const name of names) await pressElement('checkbox', name);
  await pressButton('Done');
}

test('the suggested mapping opens its preview without another request', async () => {
  const { http } = await openPreview(createImportJob());

  expect(await screen.findByLabelText('Parcels ok 3')).toBeOnTheScreen();
  expect(await screen.findByTestId('polygon-1')).toBeOnTheScreen();
  await expectText('1,815 pyeong · 0.6 ha');
  expect(http.getRequests('PUT /imports/7/column-map')).toEqual([]);
});

test('saves up to three key columns in the chosen order, and an unmapped field', async () => {
  const { http } = await openImport(createImportJob());
  await toggleKeyColumns('PNU', '지번', '리', '경작자', '연락처');
  await pressButton(/^Owner phone/);
  await pressElement('radio', 'Not used');

  await pressButton('Preview');

  await expectText('Parcels ok');
  expect(http.getRequests('PUT /imports/7/column-map')[0]?.body).toEqual({
    parcelNo: [4, 3, 1],
    ownerName: 1,
    ownerPhone: null,
    crop: null,
    address: null,
  });
});

test('there is no preview until a key column is chosen', async () => {
  const columnMap = { parcelNo: [] };
  await openImport(createImportJob({ state: 'needsMapping', columnMap, diff: null }));

  expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('an unsaved mapping survives a failed save and leaving the screen', async () => {
  const { http, reopenScreen } = await openImport(createImportJob());
  http.on('PUT /imports/7/column-map', createErrorResponse(409, 'importBusy'));
  await toggleKeyColumns('지번');
  await pressButton('Preview');
  await expectText(/An earlier file is still being processed/);

  await reopenScreen();

  await expectText('PNU + 지번');
});

test.each([
  ['Rejected 3', 'Row 341 · 홍산리 77', 'Same parcel number as row 340'],
  ['Warnings 2', 'Row 12 · 죽산리 412-12', /no text can be sent: 063-\*{4}-0003/],
  ['Updated 2', 'Changed: Owner name, Owner phone', 'Changed: Boundary · moved 1,200 m'],
  ['Added 1', 'Row 1,287 · 연포리 9', 'Will be added'],
  ['Missing 2', '신흥리 6', 'Stays, because work on it has begun'],
])('lists the rows under %s', async (category, ...expectedTexts) => {
  await openPreview(REUPLOAD_JOB, REUPLOAD_DETAILS);

  await pressButton(category);

  for (const text of expectedTexts) await expectText(text);
});

test('a file whose rows are all rejected cannot be confirmed', async () => {
  const { rejects } = REUPLOAD_JOB;
  await openPreview(createImportJob({ rejects, parcelsOk: 0, parcelsRejected: 3 }));

  await expectText(/No row can be imported/);
  expect(screen.getByRole('button', { name: 'Import 0 parcels' })).toBeDisabled();
});

test('asks the admin to check the map when the coordinate system was assumed', async () => {
  await openPreview(createImportJob({ crsAssumed: true }));

  await expectText('Check the location on the map');
  await pressButton('Enlarge the map');

  await expectText('Check the location');
});

test('confirm keeps missing parcels by default and leads to the map', async () => {
  const { http } = await openPreview(REUPLOAD_JOB);

  await pressButton('Import 1,284 parcels');
  await expectText('1,284 parcels imported');
  await pressButton('View on the map');

  expect(await screen.findByText('Dashboard')).toBeOnTheScreen();
  expect(http.getRequests('POST /imports/7/confirm').map(({ body }) => body)).toEqual([
    { removeMissing: false, columnMap: REUPLOAD_JOB.columnMap },
  ]);
});

test('removing missing parcels needs a confirmation that states their number', async () => {
  const { http } = await openPreview(REUPLOAD_JOB);
  await pressElement('switch', 'Remove 1 missing parcel');

  await pressButton('Import 1,284 parcels');
  await expectText('1 parcel that the file lacks will be removed from the project.');
  expect(http.getRequests('POST /imports/7/confirm')).toEqual([]);
  await pressButton('Import and remove');

  expect(await screen.findByLabelText('Removed 1')).toBeOnTheScreen();
});

test('sending messages needs a confirmation that states their number', async () => {
  await openPreview(createImportJob({ messageCount: 3 }));

  await pressButton('Import 3 parcels');
  expect(screen.getAllByText(/sends 3 “Received” texts/)).toHaveLength(2);
  await pressButton('Import and send texts');

  await expectText('3 “Received” texts are queued.');
});

test('a confirm whose response is lost still ends on the result', async () => {
  const { http, state } = await openPreview(createImportJob());
  http.on('POST /imports/7/confirm', () => {
    state.job = createImportJob({ state: 'confirmed' });
    return 'timeout';
  });

  await pressButton('Import 3 parcels');

  await expectText('3 parcels imported');
});
