import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFieldServer, OTHER_OPERATOR, TestPhone } from '../../../testing/server/testPhone';
import { pressButton, pressElement } from '../../../testing/userActions';
import {
  ADMIN,
  advanceTime,
  COLLABORATOR,
  openParcel,
  renderField,
  setConnected,
  syncNow,
} from '../testing/renderField';

async function renderSheet(...parameters: Parameters<typeof renderField>) {
  const app = await renderField(...parameters);
  await openParcel('1');
  return app;
}

function getSheet() {
  return within(screen.getByTestId('parcel-sheet'));
}

function getUndoButton() {
  return screen.getByRole('button', { name: 'Undo last' });
}

it('shows the details of the parcel in place of the tab bar', async () => {
  const server = createFieldServer(1);
  server.workTeams.push({ id: '20', name: '1팀' });
  server.updateParcel('1', { areaM2: '3980.00' });
  await renderSheet(server);

  const details = ['죽산리 412-1', '박순자 · 010-****-4821 · 벼', '1,204', '3,980 m²', '1팀'];
  [...details, 'Parcel no. 412-1'].forEach((text) => getSheet().getByText(text));
  expect(screen.getByTestId('parcel-status')).toHaveTextContent('Received');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('closes on Back without leaving the project', async () => {
  await renderSheet(createFieldServer(1));

  await pressButton('Back');

  expect(screen.queryByTestId('parcel-sheet')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('closes when dragged down', async () => {
  await renderSheet(createFieldServer(1));

  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ state: State.END, translationY: 100 }]),
  );

  expect(screen.queryByTestId('parcel-sheet')).toBeNull();
});

describe('next status', () => {
  it('applies offline with a pending dot and a haptic, and syncs later', async () => {
    const server = createFieldServer(1, 'started');
    const app = await renderSheet(server);
    await setConnected(app, false);

    await pressButton('Complete');
    expect(screen.getByTestId('polygon-1')).toHaveStyle({ backgroundColor: '#35C76A' });
    expect(screen.getByTestId('pending-dot-1')).toBeOnTheScreen();
    expect(screen.getByText('Spraying finished')).toBeOnTheScreen();
    expect(app.adapters.haptics.playedFeedback).toEqual(['success']);

    await setConnected(app, true);
    expect(screen.queryByTestId('pending-dot-1')).toBeNull();
    expect(server.getRecord('1').parcel.status).toBe('completed');
  });

  it('ignores the second tap of a double tap but accepts a later one', async () => {
    const server = createFieldServer(1);
    const app = await renderSheet(server);

    await pressButton('Schedule');
    await advanceTime(app, 300);
    await pressButton('Start spraying');
    expect(server.getRecord('1').parcel.status).toBe('scheduled');

    await advanceTime(app, 400);
    await pressButton('Start spraying');
    expect(server.getRecord('1').parcel.status).toBe('started');
  });

  it.each([
    [{}, 'Sends 박순자 the “Scheduled” text'],
    [{ ownerName: '' }, 'Sends the owner the “Scheduled” text'],
    [{ ownerPhoneMasked: null }, 'The owner has no number, so no text is sent'],
  ])('with %j says "%s"', async (overrides, expectedHint) => {
    const server = createFieldServer(1);
    server.updateParcel('1', overrides);
    await renderSheet(server);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('says that no message is sent when the template is off', async () => {
    const server = createFieldServer(1);
    server.projects.get('100')!.messageStatuses = ['completed'];
    await renderSheet(server);

    expect(screen.getByText('No text is sent to the owner')).toBeOnTheScreen();
  });

  it('reports full storage and leaves the parcel unchanged', async () => {
    const { adapters } = await renderSheet(createFieldServer(1));
    adapters.storage.isFull = true;

    await pressButton('Schedule');

    expect(getSheet().getByRole('alert')).toHaveTextContent(/storage is full/);
    expect(screen.getByTestId('parcel-status')).toHaveTextContent('Received');
    expect(adapters.haptics.playedFeedback).toEqual(['error']);
  });

  it('shows a superseded change inline and in the history', async () => {
    const server = createFieldServer(1);
    const app = await renderSheet(server);
    await setConnected(app, false);
    await pressButton('Schedule');
    const otherPhone = await TestPhone.start(server, { ...OTHER_OPERATOR, displayName: '이준호' });
    await otherPhone.advanceStatus('1');
    await otherPhone.advanceStatus('1');

    await setConnected(app, true);
    expect(getSheet().getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();

    await syncNow(app);
    await setConnected(app, false);
    await pressButton('History');
    const [newest, second] = screen.getAllByTestId('history-event');
    expect(newest).toHaveTextContent('Received → ScheduledToday 09:00 · 김도현Superseded');
    expect(second).toHaveTextContent('Scheduled → StartedToday 09:00 · 이준호');
  });
});

describe('Undo last', () => {
  it('counts down and expires after 10 minutes', async () => {
    const app = await renderSheet(createFieldServer(1));
    expect(getUndoButton()).toBeDisabled();
    await pressButton('Schedule');

    app.adapters.clock.advance(107_000);
    await advanceTime(app, 1_000);
    expect(getUndoButton()).toHaveTextContent('Undo last 8:12');

    app.adapters.clock.advance(492_000);
    await advanceTime(app, 1_000);
    expect(getUndoButton()).toBeDisabled();
  });

  it('reverts one change on a double tap', async () => {
    const server = createFieldServer(1);
    const app = await renderSheet(server);
    for (const label of ['Schedule', 'Start spraying']) {
      await pressButton(label);
      await advanceTime(app, 1_000);
    }

    await pressButton('Undo last');
    await pressButton('Undo last');

    expect(server.getRecord('1').parcel.status).toBe('scheduled');
  });

  it.each([
    ['queued', 0],
    ['delivered', 1],
  ])('for a %s message shows %d warnings', async (state, expectedCount) => {
    const server = createFieldServer(1);
    server.addRoute('GET /outbox', () => {
      const eventId = server.getRecord('1').parcel.history[0]?.id;
      return { body: { messages: [{ eventId, state }], nextCursor: null } };
    });
    const app = await renderSheet(server);

    await pressButton('Schedule');
    await advanceTime(app, 1_000);

    expect(screen.queryAllByText(/text has already gone/)).toHaveLength(expectedCount);
  });
});

describe('Navigate', () => {
  it('opens Kakao Navi at the centroid', async () => {
    const { adapters } = await renderSheet(createFieldServer(1));

    await pressButton('Navigate');

    expect(decodeURIComponent(adapters.urlOpener.openedUrls[0]!)).toContain(
      '{"name":"죽산리 412-1","x":"126.846870","y":"35.795270"}',
    );
  });

  it('says when it has copied the coordinates instead', async () => {
    const { adapters } = await renderSheet(createFieldServer(1));
    adapters.urlOpener.unsupportedPrefixes = [''];

    await pressButton('Navigate');

    expect(screen.getByText(/Coordinates copied: 35.795270, 126.846870/)).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('lets an admin jump forward without a confirmation', async () => {
    const server = createFieldServer(1);
    await renderSheet(server, { member: ADMIN });

    await pressButton('Set status');
    await pressElement('radio', 'Completed');

    expect(server.getRecord('1').parcel.status).toBe('completed');
  });

  it('moves back only after a confirmation', async () => {
    const server = createFieldServer(1, 'completed');
    await renderSheet(server, { member: ADMIN });

    await pressButton('Set status');
    await pressElement('radio', 'Scheduled');
    expect(server.getRecord('1').parcel.status).toBe('completed');

    await pressButton('Move back');
    expect(server.getRecord('1').parcel.status).toBe('scheduled');
  });

  it("lets an admin open the owner's number", async () => {
    await renderSheet(createFieldServer(1), { member: ADMIN });

    fireEvent.press(screen.getByRole('button', { name: 'Correct number' }));

    expect(await screen.findByLabelText(/mobile number/i)).toBeOnTheScreen();
  });

  it("gives an operator none of the admin's corrections", async () => {
    await renderSheet(createFieldServer(1));

    expect(screen.queryByRole('button', { name: /Set status|Correct number/ })).toBeNull();
  });

  it('is read-only and has no phone number for a collaborator', async () => {
    await renderSheet(createFieldServer(1), { member: COLLABORATOR });

    const buttons = getSheet().getAllByRole('button');
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Close',
      'History',
      'Navigate',
    ]);
    expect(getSheet().getByText('박순자 · 벼')).toBeOnTheScreen();
  });

  it('becomes read-only when the parcel is reassigned', async () => {
    const server = createFieldServer(1);
    const app = await renderSheet(server);

    server.updateParcel('1', { assignee: '3' });
    await syncNow(app);

    expect(getSheet().getByText(/reassigned or removed/)).toBeOnTheScreen();
    expect(screen.queryByTestId('next-status')).toBeNull();
  });
});
