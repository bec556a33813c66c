import { waitFor } from '@testing-library/react-native';

import { createSession, createTestApp } from '../../testing/createTestApp';

async function startUpload() {
  const { context, adapters } = await createTestApp();
  const controller = new AbortController();
  const result = context
    .uploadFile({
      path: '/projects/7/import',
      file: adapters.files.pickedFile!,
      signal: controller.signal,
      onProgress: jest.fn(),
    })
    .catch((error) => error);
  await waitFor(() => expect(adapters.files.uploads).toHaveLength(1));
  return { adapters, controller, result, uploads: adapters.files.uploads };
}

it('uploads again with a fresh token after a 401', async () => {
  const { adapters, result, uploads } = await startUpload();
  adapters.http.on('POST /auth/refresh', { body: createSession({ accessToken: 'access-2' }) });

  uploads[0]!.respond({ status: 401, body: '{"code":"unauthorized"}' });
  await waitFor(() => expect(uploads).toHaveLength(2));
  uploads[1]!.respond({ status: 202, body: '{"id":"3"}' });

  expect(await result).toEqual({ id: '3' });
  expect(uploads[1]).toMatchObject({
    url: 'https://api.skydure.test/projects/7/import',
    headers: { Authorization: 'Bearer access-2' },
  });
});

it("rejects with the server's code", async () => {
  const { result, uploads } = await startUpload();

  uploads[0]!.respond({ status: 413, body: '{"code":"archiveTooLarge"}' });

  expect(await result).toMatchObject({ code: 'archiveTooLarge', status: 413 });
});

it('rejects as cancelled when its signal aborts', async () => {
  const { controller, result } = await startUpload();

  controller.abort();

  expect(await result).toMatchObject({ code: 'cancelled' });
});
