import { screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createErrorResponse } from '../../testing/fakeHttp';
import { createFailedMessage } from '../../testing/messageFixtures';
import { renderComponent } from '../../testing/renderComponent';
import type { OutgoingMessage } from '../../types/message';
import { OwnerPhoneSheet } from './OwnerPhoneSheet';

const ROUTE = 'PUT /parcels/7/owner-phone';
const PARCEL = {
  id: '7',
  displayLabel: '죽산리 412-3',
  ownerName: '박순자',
  ownerPhoneMasked: null,
};

async function renderSheet(messages: OutgoingMessage[] = []) {
  const adapters = createFakeAdapters();
  const onClose = jest.fn();
  adapters.http.on('GET /outbox', { body: { messages, nextCursor: null } });
  adapters.http.on(ROUTE, ({ body }) => ({ body: { ...PARCEL, isResent: body.resend !== null } }));
  await renderComponent(
    <OwnerPhoneSheet isVisible projectId="100" parcel={PARCEL} onClose={onClose} />,
    { adapters },
  );
  const listBodies = () => adapters.http.getRequests(ROUTE).map(({ body }) => body);
  return { http: adapters.http, listBodies, onClose };
}

async function submitPhone(phone: string, buttonName: string) {
  await userEvent.type(screen.getByLabelText('New mobile number'), phone);
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
}

it('saves the number and resends the latest failed message that is not outdated', async () => {
  const { listBodies, onClose } = await renderSheet([
    createFailedMessage('rejected', { id: '3', isOutdated: true }),
    createFailedMessage('invalid number', { id: '2', attempts: 0 }),
  ]);

  await submitPhone('01055556666', 'Save and resend');

  expect(await screen.findByText('Number corrected. The text is queued again.')).toBeOnTheScreen();
  expect(listBodies()).toEqual([
    { phone: '010-5555-6666', ownerName: '박순자', resend: { messageId: '2', attempts: 0 } },
  ]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('leaves a message that may have arrived unselected', async () => {
  const { listBodies } = await renderSheet([createFailedMessage('delivery unknown')]);
  expect(await screen.findByRole('switch')).not.toBeChecked();

  await submitPhone('01055556666', 'Save');

  expect(await screen.findByText('Number corrected.')).toBeOnTheScreen();
  expect(listBodies()).toMatchObject([{ resend: null }]);
});

it('refuses an incomplete number without a request', async () => {
  const { listBodies } = await renderSheet();

  await submitPhone('0105555666', 'Save');

  expect(screen.getByText('Enter 11 digits that start with 010.')).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
});

it('stays open with the typed number when the save fails', async () => {
  const { http, onClose } = await renderSheet();
  http.on(ROUTE, createErrorResponse(409, 'ownerChanged'));

  await submitPhone('01055556666', 'Save');

  expect(await screen.findByText(/This parcel has a new owner/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New mobile number')).toHaveDisplayValue('010-5555-6666');
  expect(onClose).not.toHaveBeenCalled();
});
