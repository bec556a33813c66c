import { completeTask, createShapeGrid, GRID_ORIGIN } from '../../testing/mapFixtures';
import { cullCells, groupIntoCells } from './cells';
import { cullShapes } from './culling';
import { buildShapeIndex } from './shapeIndex';

const includeAll = () => true;
const VIEWPORT = { center: GRID_ORIGIN, zoom: 16, width: 390, height: 600 };

function buildGridIndex(count: number, pitchDegrees?: number) {
  return completeTask(buildShapeIndex(createShapeGrid(count, pitchDegrees)));
}

it('indexes a few very detailed shapes in several steps', () => {
  const shapes = createShapeGrid(10).map((shape) => ({
    ...shape,
    geometry: { ...shape.geometry, coordinates: [Array(10_000).fill([126.85, 35.8])] },
  }));

  expect([...buildShapeIndex(shapes)]).toHaveLength(2);
});

describe('cullShapes', () => {
  it('finds shapes in every tree of a large index', () => {
    const index = buildGridIndex(2_500, 0.01);
    const center = index.entries[2_499]!.shape.centroid;

    const entries = cullShapes(index, { ...VIEWPORT, center, zoom: 18 }, includeAll);

    expect(entries?.map(({ shape }) => shape.id)).toEqual(['2500']);
  });

  it('draws 400 shapes but switches to clusters for 401', () => {
    expect(cullShapes(buildGridIndex(400, 0.0001), VIEWPORT, includeAll)).toHaveLength(400);
    expect(cullShapes(buildGridIndex(401, 0.0001), VIEWPORT, includeAll)).toBeNull();
  });

  it('drops the off-screen margin before switching to clusters', () => {
    expect(cullShapes(buildGridIndex(2_500, 0.0003), VIEWPORT, includeAll)).toHaveLength(15 * 18);
  });

  it('does not count excluded shapes against the limit', () => {
    const index = buildGridIndex(900, 0.0001);

    expect(cullShapes(index, VIEWPORT, ({ id }) => id.endsWith('0'))).toHaveLength(90);
  });

  it('switches to clusters when zoomed out', () => {
    expect(cullShapes(buildGridIndex(1), { ...VIEWPORT, zoom: 13.9 }, includeAll)).toBeNull();
  });

  it('accepts an empty index', () => {
    expect(cullShapes(buildGridIndex(0), VIEWPORT, includeAll)).toEqual([]);
  });
});

describe('cells', () => {
  it.each([5, 12, 16, 20])('hold each included shape once at zoom level %d', (zoomLevel) => {
    const cells = groupIntoCells(buildGridIndex(900).entries, zoomLevel, ({ id }) => id !== '1');

    const ids = cells.flatMap(({ shapes }) => shapes.map(({ id }) => id));
    expect([ids.length, new Set(ids).size]).toEqual([899, 899]);
  });

  it('lie at the mean of their centroids', () => {
    const [cell] = groupIntoCells(buildGridIndex(4).entries, 5, includeAll);

    expect(cell!.position).toEqual({
      lat: expect.closeTo(35.8003, 7),
      lng: expect.closeTo(126.8503, 7),
    });
  });

  it('are culled to the viewport when a project is spread widely', () => {
    const cells = groupIntoCells(buildGridIndex(900, 0.1).entries, 12, includeAll);

    expect(cullCells(cells, { ...VIEWPORT, zoom: 12 })).toHaveLength(4);
  });
});
