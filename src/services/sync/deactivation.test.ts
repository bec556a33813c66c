import { flushPromises } from '../../testing/server/fakeServer';
import { createFieldServer, OPERATOR, TestPhone } from '../../testing/server/testPhone';

beforeEach(() => jest.useFakeTimers());

async function deactivateWithPendingChange() {
  const server = createFieldServer();
  const phone = await TestPhone.start(server);
  await phone.setConnected(false);
  await phone.advanceStatus('1');
  async function setActive(active: boolean) {
    await phone.app.context.session.updateMember(server.addMember({ uid: OPERATOR.uid, active }));
    await flushPromises();
  }
  await setActive(false);
  return { server, phone, setActive };
}

test("deactivation deletes the team's parcels from the device and keeps the queue", async () => {
  const { phone } = await deactivateWithPendingChange();

  expect(phone.listStorageKeys('cache:')).toEqual([]);
  expect(phone.listStorageKeys('queue:')).toHaveLength(1);
});

test('a deactivated member makes no sync requests', async () => {
  const { phone } = await deactivateWithPendingChange();
  phone.adapters.http.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.adapters.http.requests).toEqual([]);
});

test('reactivation sends the queue and downloads the parcels again', async () => {
  const { server, phone, setActive } = await deactivateWithPendingChange();
  await phone.setConnected(true);

  await setActive(true);

  expect(server.getRecord('1').parcel.status).toBe('scheduled');
  expect(phone.projects).toMatchObject([{ isOnDevice: true }]);
});
