import { screen } from '@testing-library/react-native';

import { createShapeGrid } from '../../../testing/mapFixtures';
import { renderApp } from '../../../testing/renderApp';
import { FakeServer } from '../../../testing/server/fakeServer';
import type { ImportDetails, ImportJob } from '../../../types/import';

const NO_DETAILS: ImportDetails = { warnings: [], added: [], updated: [], missing: [] };

/** Opens the import screen above the project list. Assigning `state.job` changes the server's job. */
export async function openImport(job: ImportJob | null, details = NO_DETAILS) {
  const server = new FakeServer();
  server.addProject();
  const app = await server.startApp();
  const { http, files } = app.adapters;
  const state = { job };
  const changeJob = (changes: Partial<ImportJob>) => {
    state.job = { ...state.job!, ...changes };
    return { body: state.job };
  };
  const shapes = createShapeGrid(3).map((shape, index) => ({ ...shape, row: index + 1 }));
  http.on('GET /projects/100/import', () => ({ body: state.job }));
  http.on('GET /imports/7/details', { body: details });
  http.on('GET /imports/7/shapes', { body: shapes });
  http.on('PUT /imports/7/column-map', ({ body }) => changeJob({ columnMap: body }));
  http.on('POST /imports/7/confirm', ({ body }) =>
    changeJob({ state: 'confirmed', step: 'confirm', removeMissing: body.removeMissing }),
  );
  http.on('DELETE /imports/7', () => changeJob({ state: 'superseded' }));

  const routes = [
    { name: 'ProjectList' as const },
    { name: 'Import' as const, params: { projectId: '100' } },
  ];
  await renderApp({ app, routes });
  const reopenScreen = async () => {
    screen.unmount();
    await renderApp({ app, routes });
  };
  return { http, files, state, reopenScreen };
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text, {}, { timeout: 5000 })).toBeOnTheScreen();
}
