import { act, screen } from '@testing-library/react-native';

import { importFailures } from '../../i18n/en/importFailures';
import { pressButton } from '../../testing/userActions';
import type { ImportErrorCode } from '../../types/import';
import { createImportJob } from './testing/importFixtures';
import { expectText, openImport } from './testing/openImport';

const PROCESSING_JOB = createImportJob({ state: 'processing', columnMap: null, diff: null });

async function startUpload() {
  const context = await openImport(null);
  await pressButton('Choose a zip');
  return { ...context, upload: context.files.uploads[0]! };
}

test('shows the progress, then the check, then the suggested columns', async () => {
  const { upload, state } = await startUpload();
  act(() => upload.onProgress(0.42));
  await expectText('42%');

  state.job = PROCESSING_JOB;
  await act(async () => upload.respond({ status: 202, body: JSON.stringify(PROCESSING_JOB) }));
  await expectText('Checking the file');
  state.job = createImportJob();

  await expectText('박순자, 최영길, 정만수');
  expect(upload.url).toMatch(/\/projects\/100\/import\?fileName=parcels\.zip$/);
});

test('closing the picker uploads nothing', async () => {
  const { files } = await openImport(null);
  files.pickedFile = null;

  await pressButton('Choose a zip');

  expect(files.uploads).toEqual([]);
});

test('cancelling aborts the upload and shows no error', async () => {
  const { upload } = await startUpload();

  await pressButton('Cancel upload');

  expect(upload.signal.aborted).toBe(true);
  await expectText('Upload the parcel file (SHP)');
});

test('a failed upload is retried with the same file', async () => {
  const { upload, files } = await startUpload();
  await act(async () => upload.fail(new Error('Connection lost')));
  await expectText('The file was not uploaded');
  act(() => upload.onProgress(0.9));

  await pressButton('Try again');

  expect(files.uploads.map(({ file }) => file.name)).toEqual(['parcels.zip', 'parcels.zip']);
  await expectText('0%');
});

test('an upload continues while the admin is on another screen', async () => {
  const { upload, reopenScreen } = await startUpload();

  await reopenScreen();
  act(() => upload.onProgress(0.8));

  await expectText('80%');
});

test('a file over 50 MB is refused without uploading it', async () => {
  const { files } = await openImport(null);
  files.pickedFile = { ...files.pickedFile!, sizeInBytes: 50 * 1024 * 1024 + 1 };

  await pressButton('Choose a zip');

  await expectText(/The file is over 50 MB/);
  expect(files.uploads).toEqual([]);
});

test.each([
  [413, '<html>Too large</html>', /The file is over 50 MB/],
  [503, '{"code":"fileStoreFull"}', /The server is out of space/],
])('explains an upload refused with %d', async (status, body, expected) => {
  const { upload } = await startUpload();

  await act(async () => upload.respond({ status, body }));

  await expectText(expected);
});

test.each<[ImportErrorCode, string[], string]>([
  ['unsupportedCrs', ['EPSG:5186'], 'This file is in EPSG:5186.'],
  ['unsupportedCrs', [], importFailures.unknownCrs.cause],
  ['coordinatesOutOfBounds', [], importFailures.coordinatesOutOfBounds.cause],
  ['coordinatesOutOfBounds', ['88'], 'The shape of row 88 lies outside South Korea.'],
  ['multipleLayers', ['a.shp', '논/b.shp'], 'It contains a.shp, 논/b.shp.'],
  ['missingFile', ['필지.dbf'], 'The zip has no 필지.dbf file.'],
])('explains %s with %j', async (errorCode, errorSubjects, expected) => {
  await openImport(createImportJob({ state: 'failed', errorCode, errorSubjects }));

  await expectText(`${expected}\nNo parcels were changed.`);
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('discarding the file returns to the first step', async () => {
  await openImport(createImportJob());

  await pressButton('Discard the uploaded file');
  await pressButton('Discard file');

  await expectText('Upload the parcel file (SHP)');
});

test('an earlier import is mentioned on the first step', async () => {
  await openImport(createImportJob({ state: 'confirmed' }));

  await expectText('Last import · Today 07:42');
});
