import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createErrorResponse } from '../../testing/fakeHttp';
import {
  createFailedMessage,
  createMessage,
  createQueuedMessage,
  UNSENT,
} from '../../testing/messageFixtures';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';
import type { OutgoingMessage } from '../../types/message';

const WITHOUT_NUMBER = createFailedMessage('invalid number', { ...UNSENT, toMasked: null });

function buildPage(messages: OutgoingMessage[]) {
  return { body: { messages, nextCursor: null } };
}

async function renderOutbox(messages: OutgoingMessage[], role: 'admin' | 'operator' = 'admin') {
  const adapters = createFakeAdapters();
  adapters.http.on('GET /outbox', buildPage(messages));
  adapters.http.on('GET /outbox/counts', {
    body: { queued: 31, sent: 0, delivered: 2771, failed: 12, cancelled: 0 },
  });
  await renderApp({
    adapters,
    member: { role },
    routes: [{ name: 'Outbox', params: { projectId: '100' } }],
  });
  await screen.findByRole('button', { name: 'All 2,814' });
  return adapters;
}

it.each([
  ['sendDelay', /Held briefly in case of an undo/],
  ['outsideWindow', /Goes out at 07:00/],
  ['noSenderNumber', /Waiting for a sender number/],
  ['gatewayUnreachable', /Waiting for the SMS gateway/],
] as const)('says why a message waits: %s', async (reason, expected) => {
  await renderOutbox([createQueuedMessage(reason, { sendAt: '2027-08-12T22:00:00Z' })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks the server for the chosen state and search', async () => {
  const { http } = await renderOutbox([createMessage()]);
  http.on('GET /outbox', buildPage([]));

  await pressButton('Failed 12');
  fireEvent.changeText(screen.getByLabelText('Search by owner or parcel'), ' 정만수 ');

  await waitFor(() =>
    expect(http.getRequests('GET /outbox').at(-1)?.params).toEqual({
      projectId: '100',
      state: 'failed',
      search: '정만수',
    }),
  );
  expect(await screen.findByText('No matching texts')).toBeOnTheScreen();
});

it('shows a delivery that a live update announces', async () => {
  const { http, webSocket } = await renderOutbox([createQueuedMessage('sending')]);
  await screen.findByText('Queued');
  http.on('GET /outbox', buildPage([createMessage()]));

  await act(async () => {
    webSocket.getLatestConnection().accept();
    webSocket.getLatestConnection().receiveFrame({ type: 'messages', projectId: '100' });
  });

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

it('resends with the attempt count that it showed', async () => {
  const { http } = await renderOutbox([createFailedMessage('rejected')]);
  http.on('POST /outbox/1/resend', { body: {} });
  http.on('GET /outbox', buildPage([createQueuedMessage('sendDelay')]));

  await pressButton('Resend');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(http.getRequests('POST /outbox/1/resend').map(({ body }) => body)).toEqual([
    { attempts: 1 },
  ]);
});

it('shows a refused resend on its message', async () => {
  const { http } = await renderOutbox([createFailedMessage('expired', UNSENT)]);
  http.on('POST /outbox/1/resend', createErrorResponse(409, 'messageOutdated'));

  await pressButton('Resend');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be resent/);
});

it('asks before resending a message that may have arrived', async () => {
  const { http } = await renderOutbox([createFailedMessage('delivery unknown')]);

  await pressButton('Resend');

  expect(screen.getByText('Send it again?')).toBeOnTheScreen();
  expect(http.getRequests('POST /outbox/1/resend')).toEqual([]);
});

it('offers no resend of an outdated message', async () => {
  await renderOutbox([createFailedMessage('rejected', { isOutdated: true })]);

  expect(await screen.findByText(/this text is not sent again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
});

it('names the new recipient of a resend after the owner has changed', async () => {
  const parcel = {
    displayLabel: '죽산리 412-3',
    ownerName: '정만수',
    ownerPhoneMasked: '010-****-6666',
  };
  await renderOutbox([createFailedMessage('undelivered', { parcel })]);

  expect(await screen.findByText(/now on file: 정만수 010-\*{4}-6666/)).toBeOnTheScreen();
});

it('refers an operator to the admin for an invalid number', async () => {
  await renderOutbox([WITHOUT_NUMBER], 'operator');

  expect(await screen.findByText('invalid number')).toBeOnTheScreen();
  expect(screen.getByText('Ask your manager to correct the owner’s number.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /resend/i })).toBeNull();
});

it('opens the phone sheet from a message without a number', async () => {
  await renderOutbox([WITHOUT_NUMBER]);

  await pressButton('Correct number and resend');

  expect(screen.getByRole('button', { name: 'Save and resend' })).toBeOnTheScreen();
});

it('keeps the list and says so when the connection is lost', async () => {
  const { network } = await renderOutbox([createMessage()]);

  await act(async () => network.setConnected(false));

  expect(screen.getByText(/This is the list as last loaded/)).toBeOnTheScreen();
  expect(screen.getByText('박순자 · 죽산리 412-3')).toBeOnTheScreen();
});
