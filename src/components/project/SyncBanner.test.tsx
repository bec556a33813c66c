import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeHttp';
import { renderComponent } from '../../testing/renderComponent';
import { createFieldServer, TestPhone } from '../../testing/server/testPhone';
import { SyncBanner } from './SyncBanner';

async function renderBanner(arrange: (phone: TestPhone) => unknown) {
  const phone = await TestPhone.start(createFieldServer());
  await arrange(phone);
  await phone.advanceStatus('1');
  await renderComponent(<SyncBanner />, { app: phone.app });
}

test('is absent while changes sync normally', async () => {
  await renderBanner(() => undefined);

  expect(screen.queryByRole('button')).toBeNull();
});

test('counts the changes that wait for a connection', async () => {
  await renderBanner((phone) => phone.setConnected(false));

  expect(screen.getByText('Offline · 1 change will sync later')).toBeOnTheScreen();
});

test('says that a failing server is being retried', async () => {
  const response = createErrorResponse(500, 'serverError');
  await renderBanner(({ adapters }) => adapters.http.on('POST /sync', response));

  expect(screen.getByText('1 change not sent yet · trying again')).toBeOnTheScreen();
});

test('points to a rejected change', async () => {
  await renderBanner(({ actions }) => actions.saveNote('2', '가'.repeat(1001)));

  expect(screen.getByText('1 change needs your attention')).toBeOnTheScreen();
});

test('says that storage is full', async () => {
  await renderBanner(({ adapters }) => (adapters.storage.isFull = true));

  expect(screen.getByText('Storage is full · change not saved')).toBeOnTheScreen();
});
