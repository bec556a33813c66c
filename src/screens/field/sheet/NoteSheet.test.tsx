import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { flushPromises } from '../../../testing/server/fakeServer';
import { createFieldServer } from '../../../testing/server/testPhone';
import { pressButton } from '../../../testing/userActions';
import { openParcel, renderField, syncNow } from '../testing/renderField';

const NOTE = '북쪽에 전깃줄';

async function openNote(typedText?: string) {
  const server = createFieldServer(1);
  const app = await renderField(server);
  await openParcel('1');
  await pressButton('Add a note');
  if (typedText) fireEvent.changeText(screen.getByLabelText('Note'), typedText);
  return { server, app };
}

it('saves the note and shows it on the sheet', async () => {
  const { server } = await openNote(NOTE);

  await pressButton('Save');

  expect(screen.getByTestId('parcel-note')).toHaveTextContent(NOTE);
  expect(server.getRecord('1').parcel.note).toBe(NOTE);
});

it('has no scroll view around it that would take the first tap to hide the keyboard', async () => {
  await openNote();

  const scrollViews = screen.getByTestId('parcel-sheet').findAllByType(ScrollView);

  expect(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});

it('saves when closed', async () => {
  const { server } = await openNote(NOTE);

  await pressButton('Close');

  expect(server.getRecord('1').parcel.note).toBe(NOTE);
});

it('saves when the app goes to the background', async () => {
  const { server, app } = await openNote(NOTE);

  await act(async () => {
    app.adapters.appState.setForeground(false);
    await flushPromises();
  });

  expect(server.getRecord('1').parcel.note).toBe(NOTE);
});

it('keeps the typed text when another note arrives', async () => {
  const { server, app } = await openNote(NOTE);

  server.updateParcel('1', { note: '다른 메모' });
  await syncNow(app);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

it('does not overwrite a newer note when nothing was typed', async () => {
  const { server, app } = await openNote();
  server.updateParcel('1', { note: '다른 메모' });
  await syncNow(app);

  await pressButton('Close');

  expect(server.getRecord('1').parcel.note).toBe('다른 메모');
});

it('stays open with the text when storage is full, until it is discarded', async () => {
  const { app } = await openNote(NOTE);
  app.adapters.storage.isFull = true;

  await pressButton('Close');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  expect(screen.getByText(/^Not saved, because/)).toBeOnTheScreen();

  await pressButton('Close without saving');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('stays open with the text when the last parcel is reassigned meanwhile', async () => {
  const { server, app } = await openNote(NOTE);
  server.updateParcel('1', { assignee: '3' });
  await syncNow(app);

  await pressButton('Save');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  expect(screen.getByRole('alert')).toHaveTextContent(/reassigned or removed/);
});
