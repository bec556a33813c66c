import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { PARCEL_STATUSES } from '../../domain/status';
import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createErrorResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/userActions';

const DEFAULT_BODY = '{owner}님 {status}';
const CONTEXT = {
  teamName: '김제 드론방제단',
  sampleParcel: { ownerName: '박순자', displayLabel: '죽산리 412-3', ownerPhoneMasked: null },
  hasSenderNumber: true,
  windowStartHour: 7,
  windowEndHour: 21,
};

async function renderTemplates(context = {}) {
  const adapters = createFakeAdapters();
  const template = { body: DEFAULT_BODY, defaultBody: DEFAULT_BODY, enabled: true };
  adapters.http.on('GET /templates', {
    body: PARCEL_STATUSES.map((status) => ({ ...template, status })),
  });
  adapters.http.on('GET /templates/context', { body: { ...CONTEXT, ...context } });
  adapters.http.on('PUT /templates', ({ body }) => ({ body: { ...template, ...body } }));
  await renderApp({
    adapters,
    routes: [{ name: 'ProjectList' }, { name: 'Templates', params: { projectId: '100' } }],
  });
  await screen.findByLabelText('Wording');
  return adapters.http;
}

const getInput = () => screen.getByLabelText('Wording');
const enterBody = (body: string) => fireEvent.changeText(getInput(), body);

it("previews the wording on one of the project's parcels", async () => {
  await renderTemplates();

  enterBody('[{team}] {owner} {parcel} {date}');

  expect(screen.getByText('[김제 드론방제단] 박순자 죽산리 412-3 8월 12일')).toBeOnTheScreen();
});

it.each([
  ['가'.repeat(42), 'SMS', '90 / 90 bytes'],
  [`${'가'.repeat(42)}.`, 'Long message', '91 / 2,000 bytes'],
])('counts the rendered bytes of {owner}%s', async (suffix, kind, count) => {
  await renderTemplates();

  enterBody(`{owner}${suffix}`);

  expect(screen.getByText(kind)).toBeOnTheScreen();
  expect(screen.getByText(count)).toBeOnTheScreen();
});

it('inserts consecutive placeholders at the cursor', async () => {
  await renderTemplates();
  enterBody('앞뒤');
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });

  await pressButton('Insert Parcel');
  await pressButton('Insert Date');

  expect(getInput()).toHaveDisplayValue('앞{parcel}{date}뒤');
});

it('keeps the edits of each status and saves them together', async () => {
  const http = await renderTemplates();
  enterBody('내일 방제합니다');
  await pressButton('Completed');
  await userEvent.press(screen.getByRole('switch', { name: 'Text when completed' }));

  await pressButton('Save 2 templates');

  expect(await screen.findByText('Wording saved.')).toBeOnTheScreen();
  expect(http.getRequests('PUT /templates').map(({ body }) => body)).toEqual([
    { projectId: '100', status: 'scheduled', body: '내일 방제합니다', enabled: true },
    { projectId: '100', status: 'completed', body: DEFAULT_BODY, enabled: false },
  ]);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('returns to an invalid template and saves nothing', async () => {
  const http = await renderTemplates();
  enterBody('{name}님');
  await pressButton('Completed');

  await pressButton('Save');

  expect(screen.getByText('{name} is not a placeholder. Use the buttons below.')).toBeOnTheScreen();
  expect(http.getRequests('PUT /templates')).toEqual([]);
});

it("shows the server's refusal and keeps the wording", async () => {
  const http = await renderTemplates();
  http.on('PUT /templates', createErrorResponse(422, 'unsupportedCharacter'));
  enterBody('완료 ✓');

  await pressButton('Save');

  expect(await screen.findByText(/A character cannot be sent/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('완료 ✓');
});

it('resets to the default wording', async () => {
  await renderTemplates();
  enterBody('다른 문구');

  await pressButton('Reset to default');

  expect(getInput()).toHaveDisplayValue(DEFAULT_BODY);
});

it('asks before leaving with unsaved edits', async () => {
  await renderTemplates();
  enterBody('다른 문구');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getInput()).toHaveDisplayValue('다른 문구');
});

it('uses example names without parcels, and warns of a missing sender number', async () => {
  await renderTemplates({ sampleParcel: null, hasSenderNumber: false });

  expect(screen.getByText('홍길동님 방제 예정')).toBeOnTheScreen();
  expect(screen.getByText(/until your team has a sender number/)).toBeOnTheScreen();
});
