import { createFieldServer, OTHER_OPERATOR, TestPhone } from '../../testing/server/testPhone';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());

describe.each([
  { firstName: 'a', clockOffsetMs: 0 },
  { firstName: 'b', clockOffsetMs: 0 },
  { firstName: 'a', clockOffsetMs: DAY_MS },
  { firstName: 'b', clockOffsetMs: DAY_MS },
  { firstName: 'a', clockOffsetMs: -DAY_MS },
  { firstName: 'b', clockOffsetMs: -DAY_MS },
])("two phones, $firstName syncing first, b's clock off by $clockOffsetMs ms", (options) => {
  async function startOfflinePhones() {
    const server = createFieldServer(1, 'scheduled');
    const a = await TestPhone.start(server);
    const b = await TestPhone.start(server, OTHER_OPERATOR);
    b.adapters.clock.advance(options.clockOffsetMs);
    const phones = options.firstName === 'a' ? [a, b] : [b, a];
    for (const phone of phones) await phone.setConnected(false);

    /** Returns the final status and the statuses whose message stands. */
    async function syncBoth() {
      for (const phone of phones) await phone.setConnected(true);
      const { parcel, messages } = server.getRecord('1');
      for (const phone of phones) {
        await phone.syncNow();
        expect(phone.parcels.getParcel('1')).toEqual(parcel);
      }
      const queuedMessages = messages.filter(({ state }) => state === 'queued');
      return { status: parcel.status, messages: queuedMessages.map(({ status }) => status) };
    }
    return { a, b, syncBoth };
  }

  test('agree on the higher status, with one message for each', async () => {
    const { a, b, syncBoth } = await startOfflinePhones();
    await a.advanceStatus('1');
    await a.advanceStatus('1');
    await b.advanceStatus('1');

    expect(await syncBoth()).toEqual({ status: 'completed', messages: ['started', 'completed'] });
  });

  test('send one message for equal changes', async () => {
    const { a, b, syncBoth } = await startOfflinePhones();
    await a.advanceStatus('1');
    await b.advanceStatus('1');

    expect(await syncBoth()).toEqual({ status: 'started', messages: ['started'] });
  });

  test("keep one member's change when the other undoes an equal one", async () => {
    const { a, b, syncBoth } = await startOfflinePhones();
    await a.advanceStatus('1');
    await b.advanceStatus('1');
    await b.undoLastChange('1');

    expect(await syncBoth()).toEqual({ status: 'started', messages: ['started'] });
  });

  test('return to the first status, with no message, when both undo', async () => {
    const { a, b, syncBoth } = await startOfflinePhones();
    for (const phone of [a, b]) {
      await phone.advanceStatus('1');
      await phone.undoLastChange('1');
    }

    expect(await syncBoth()).toEqual({ status: 'scheduled', messages: [] });
  });
});

test('a superseded change is kept as an issue', async () => {
  const server = createFieldServer();
  const [phone, admin] = [await TestPhone.start(server), await TestPhone.start(server, {})];
  await phone.setConnected(false);
  await phone.advanceStatus('1');
  await admin.actions.setStatus('1', 'received', 'completed');
  await admin.syncNow();

  await phone.setConnected(true);

  expect(phone.parcels.getParcel('1')?.status).toBe('completed');
  expect(phone.queue.issueEntries).toMatchObject([{ outcome: { reason: 'higherStatus' } }]);
});

test('an undo made offline in time applies when it syncs hours later', async () => {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);
  await phone.advanceStatus('1');
  await phone.setConnected(false);
  phone.adapters.clock.advance(10 * 60_000);
  await phone.undoLastChange('1');

  server.clock.advance(DAY_MS / 4);
  await phone.setConnected(true);

  expect(server.getRecord('1').parcel.status).toBe('received');
});

test('an undo after 10 minutes is ignored', async () => {
  const phone = await TestPhone.start(createFieldServer());
  await phone.advanceStatus('1');
  phone.adapters.clock.advance(10 * 60_000 + 1);

  expect(await phone.undoLastChange('1')).toBe('ignored');
});

test('a double tap on undo goes back one step', async () => {
  const phone = await TestPhone.start(createFieldServer());
  await phone.advanceStatus('1');
  await phone.advanceStatus('1');

  await Promise.all([phone.undoLastChange('1'), phone.undoLastChange('1')]);

  expect(phone.parcels.getParcel('1')?.status).toBe('scheduled');
});

test('an undo reports a message that had already been sent', async () => {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);
  await phone.advanceStatus('1');
  server.getRecord('1').messages[0]!.state = 'sent';

  await phone.undoLastChange('1');

  const outcome = { result: 'applied', reason: 'messageAlreadySent' };
  expect(phone.queue.issueEntries).toMatchObject([{ outcome }]);
});
