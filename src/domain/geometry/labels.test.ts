import { completeTask, createShapeGrid, GRID_ORIGIN } from '../../testing/mapFixtures';
import type { MapShape } from '../../types/geometry';
import { getLotLabel, placeLabels } from './labels';
import { buildShapeIndex } from './shapeIndex';

function getLabels(shapes: MapShape[], zoom: number) {
  const { entries } = completeTask(buildShapeIndex(shapes));
  return [...placeLabels(entries, { center: GRID_ORIGIN, zoom, width: 390, height: 600 }).values()];
}

it.each([
  ['죽산리 412-3', '412-3'],
  ['김제시 죽산면 죽산리 산 7', '산 7'],
  ['산7-1', '산7-1'],
  ['신흥2리 15답', '15'],
  ['앞들', '앞들'],
])('shortens "%s" to "%s"', (displayLabel, expectedLabel) => {
  expect(getLotLabel(displayLabel)).toBe(expectedLabel);
});

it('labels shapes only when zoomed in', () => {
  expect(getLabels(createShapeGrid(2), 17)).toEqual(['412-1', '412-2']);
  expect(getLabels(createShapeGrid(2), 16)).toEqual([]);
});

it('does not label a shape that is narrower than its label', () => {
  expect(getLabels(createShapeGrid(1, 0.0002), 17)).toEqual([]);
});

it('skips a label that would collide with an earlier one', () => {
  const [shape] = createShapeGrid(1);

  expect(getLabels([shape!, { ...shape!, id: '2', displayLabel: '9' }], 17)).toEqual(['412-1']);
});
