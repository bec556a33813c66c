import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';
import { type FakeServer, flushPromises } from '../../../testing/server/fakeServer';
import { OPERATOR, PROJECT_ID } from '../../../testing/server/testPhone';
import type { TestApp } from '../../../testing/createTestApp';
import type { Member } from '../../../types/session';

export const ADMIN = { uid: '1', role: 'admin' } as const;
export const COLLABORATOR = { uid: '4', role: 'collaborator', projectIds: [PROJECT_ID] } as const;

type RenderFieldOptions = { member?: Partial<Member>; tab?: 'Map' | 'List'; app?: TestApp };

/** Opens the project, by default on the operator's map. Timers are fake from here on. */
export async function renderField(server: FakeServer, options: RenderFieldOptions = {}) {
  const { member = OPERATOR, tab = 'Map' } = options;
  jest.useFakeTimers();
  const app = await renderApp({
    app: options.app ?? (await server.startApp({ member })),
    routes: [
      { name: 'ProjectList' },
      { name: 'Project', params: { projectId: PROJECT_ID, screen: tab } },
    ],
  });
  await advanceTime(app, 0);
  return app;
}

export async function advanceTime({ adapters }: TestApp, durationMs: number) {
  adapters.clock.advance(durationMs);
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
  });
}

export async function pressTestId(testId: string) {
  fireEvent.press(screen.getByTestId(testId));
  await act(flushPromises);
}

export function openParcel(parcelId: string) {
  return pressTestId(`polygon-${parcelId}`);
}

export async function setConnected({ adapters }: TestApp, isConnected: boolean) {
  await act(async () => {
    adapters.network.setConnected(isConnected);
    await flushPromises();
  });
}

export async function syncNow({ context }: TestApp) {
  await act(async () => {
    await context.sync.store.getState().engine!.syncAll();
    await flushPromises();
  });
}
