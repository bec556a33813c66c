import { createNativeLocationAdapter } from './location';

let mockResponse: { status: string; canAskAgain: boolean };
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => mockResponse,
  requestForegroundPermissionsAsync: async () => mockResponse,
}));

it('asks again after a one-time grant has expired', async () => {
  mockResponse = { status: 'denied', canAskAgain: true };

  expect(await createNativeLocationAdapter().getPermission()).toBe('undetermined');
});

it('stays denied after a refusal, although the system would ask again', async () => {
  mockResponse = { status: 'denied', canAskAgain: true };
  const location = createNativeLocationAdapter();

  await location.requestPermission();

  expect(await location.getPermission()).toBe('denied');
});

it('is denied when the system will not ask again', async () => {
  mockResponse = { status: 'denied', canAskAgain: false };

  expect(await createNativeLocationAdapter().getPermission()).toBe('denied');
});
