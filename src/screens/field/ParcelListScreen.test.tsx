import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as parcelGroups from '../../domain/parcelGroups';
import { type FakeServer, flushPromises } from '../../testing/server/fakeServer';
import { createFieldServer } from '../../testing/server/testPhone';
import { pressButton } from '../../testing/userActions';
import { pressTestId, renderField, syncNow } from './testing/renderField';

function renderList(server: FakeServer) {
  return renderField(server, { tab: 'List' });
}

function getStatus(server: FakeServer, parcelId: string) {
  return server.getRecord(parcelId).parcel.status;
}

function listRowIds() {
  return screen.queryAllByTestId(/^parcel-row-/).map(({ props }) => props.testID.slice(11));
}

async function swipeRow(parcelId: string, translationX = 120) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${parcelId}`), [{}, {}, { translationX }]);
    await flushPromises();
  });
}

it('groups parcels by status with counts and area', async () => {
  const server = createFieldServer(2, 'scheduled');
  server.addParcel({ assignee: '2', status: 'started', areaM2: '3980.00' });
  await renderList(server);

  expect(screen.getByTestId('group-started')).toHaveTextContent('Started1 parcel1,204 pyeong');
  expect(screen.getByTestId('group-scheduled')).toHaveTextContent('Scheduled2 parcels605 pyeong');
  expect(screen.queryByTestId('group-received')).toBeNull();
  expect(listRowIds()).toEqual(['3', '1', '2']);
});

it('renders no rows while its screen has no height', async () => {
  await renderList(createFieldServer(2));

  fireEvent(screen.getByRole('searchbox'), 'layout', { nativeEvent: { layout: { height: 0 } } });

  expect(listRowIds()).toEqual([]);
});

it('searches, and offers to clear a search without results', async () => {
  const server = createFieldServer(2);
  server.updateParcel('2', { ownerName: '정만수' });
  await renderList(server);

  fireEvent.changeText(screen.getByRole('searchbox'), '만수');
  expect(listRowIds()).toEqual(['2']);
  expect(screen.getByTestId('group-received')).toHaveTextContent('Received1 parcel303 pyeong');

  fireEvent.changeText(screen.getByRole('searchbox'), '홍길동');
  await pressButton('Clear search');
  expect(listRowIds()).toHaveLength(2);
});

it('opens the parcel sheet', async () => {
  const server = createFieldServer(2);
  await renderList(server);

  await pressTestId('parcel-row-2');
  await pressButton('Schedule');

  expect(getStatus(server, '2')).toBe('scheduled');
});

it('advances on a swipe and undoes from the toast', async () => {
  const server = createFieldServer(2);
  const { adapters } = await renderList(server);

  await swipeRow('2');
  expect(getStatus(server, '2')).toBe('scheduled');
  expect(screen.getByText('죽산리 412-2 · Scheduled')).toBeOnTheScreen();
  expect(adapters.haptics.playedFeedback).toEqual(['success']);

  await pressButton('Undo');
  expect(getStatus(server, '2')).toBe('received');
  expect(screen.queryByTestId('group-scheduled')).toBeNull();
});

it('moves one row without regrouping the others', async () => {
  await renderList(createFieldServer(3));
  const groupParcels = jest.spyOn(parcelGroups, 'groupParcels');

  await swipeRow('2');

  expect(screen.getByTestId('group-received')).toHaveTextContent(/2 parcels/);
  expect(groupParcels).not.toHaveBeenCalled();
});

it('ignores a short swipe', async () => {
  const server = createFieldServer(1);
  await renderList(server);

  await swipeRow('1', 60);

  expect(getStatus(server, '1')).toBe('received');
});

it('ignores a swipe whose parcel changes status under the thumb', async () => {
  const server = createFieldServer(1);
  const app = await renderList(server);
  const { handlers } = getByGestureTestId('swipe-1');
  act(() => handlers.onBegin!({} as never));

  server.updateParcel('1', { status: 'scheduled' });
  await syncNow(app);
  await act(async () => {
    handlers.onEnd!({ translationX: 120 } as never, true);
    await flushPromises();
  });

  expect(getStatus(server, '1')).toBe('scheduled');
});

it('offers the next status as a screen-reader action', async () => {
  const server = createFieldServer(1, 'started');
  await renderList(server);
  const row = screen.getByTestId('parcel-row-1');
  expect(row.props.accessibilityActions).toEqual([{ name: 'advance', label: 'Complete' }]);

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'advance' } });
  await act(flushPromises);

  expect(getStatus(server, '1')).toBe('completed');
  expect(screen.getByTestId('parcel-row-1').props.accessibilityActions).toEqual([]);
});

it('says when a swipe could not be stored', async () => {
  const { adapters } = await renderList(createFieldServer(1));
  adapters.storage.isFull = true;

  await swipeRow('1');

  expect(screen.getByText(/^Not saved, because/)).toBeOnTheScreen();
  expect(screen.queryByTestId('group-scheduled')).toBeNull();
});
