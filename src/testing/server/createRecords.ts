import { createTally, summarizeTally } from '../../domain/progress';
import type { Parcel } from '../../types/parcel';
import type { Project } from '../../types/project';

const GRID_COLUMN_COUNT = 150;
const CELL_SIZE_DEGREES = 0.0006;

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    id: '100',
    teamId: '10',
    name: '죽산면 벼 2차 공동방제',
    season: '2027 여름',
    startDate: '2027-08-10',
    endDate: '2027-08-16',
    workTeamId: null,
    importState: 'ready',
    importError: null,
    createdBy: '1',
    revision: 0,
    unassignedCount: 0,
    messageStatuses: ['scheduled', 'started', 'completed'],
    ...summarizeTally(createTally()),
    ...overrides,
  };
}

/** Parcel `number` has that id, the label "죽산리 412-<number>" and its own square on a grid. */
export function createParcel(number: number, overrides: Partial<Parcel> = {}): Parcel {
  const west = 126.846 + (number % GRID_COLUMN_COUNT) * CELL_SIZE_DEGREES;
  const south = 35.795 + Math.floor(number / GRID_COLUMN_COUNT) * CELL_SIZE_DEGREES;
  const [east, north] = [west + CELL_SIZE_DEGREES * 0.9, south + CELL_SIZE_DEGREES * 0.9];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    id: String(number),
    projectId: '100',
    teamId: '10',
    parcelNo: `412-${number}`,
    displayLabel: `죽산리 412-${number}`,
    crop: '벼',
    ownerName: '박순자',
    ownerPhoneMasked: '010-****-4821',
    areaM2: '1000.00',
    geometry: { type: 'Polygon', coordinates: [ring] },
    sourceCrs: 'EPSG:5174',
    centroid: { lat: (south + north) / 2, lng: (west + east) / 2 },
    status: 'received',
    assignee: null,
    assignedTeam: null,
    note: '',
    updatedAt: '2027-08-03T00:00:00Z',
    updatedBy: '1',
    version: 1,
    history: [],
    ...overrides,
  };
}
