import { fitCamera, isFullyVisible, toPosition, toScreenPoint } from './viewport';

const SIZE = { width: 400, height: 600 };
const NO_INSETS = { top: 0, bottom: 0 };
const VIEWPORT = { center: { lat: 35.8, lng: 126.85 }, zoom: 16, ...SIZE };
const BOUNDS = { west: 126.84, south: 35.79, east: 126.86, north: 35.81 };

it('projects a position with the Web Mercator scale', () => {
  expect(toScreenPoint(VIEWPORT, { lat: 35.801, lng: 126.851 })).toEqual({
    x: expect.closeTo(246.6, 1),
    y: expect.closeTo(242.5, 1),
  });
});

it('converts a screen point back to its position', () => {
  expect(toPosition(VIEWPORT, { x: 246.6, y: 242.54 })).toEqual({
    lat: expect.closeTo(35.801, 6),
    lng: expect.closeTo(126.851, 6),
  });
});

it('fits bounds between the insets', () => {
  const insets = { top: 50, bottom: 350 };
  const viewport = { ...fitCamera(BOUNDS, SIZE, insets), ...SIZE };

  expect(toScreenPoint(viewport, { lat: 35.81, lng: 126.85 }).y).toBeCloseTo(74);
  expect(toScreenPoint(viewport, { lat: 35.79, lng: 126.85 }).y).toBeCloseTo(226);
  expect(isFullyVisible(viewport, BOUNDS, insets)).toBe(true);
  expect(isFullyVisible(viewport, BOUNDS, { top: 50, bottom: 400 })).toBe(false);
});

it('limits the zoom when the bounds are one point', () => {
  const bounds = { west: 127, south: 36, east: 127, north: 36 };

  expect(fitCamera(bounds, SIZE, NO_INSETS).zoom).toBe(17.5);
});

it('still returns a camera when the insets cover the whole map', () => {
  expect(fitCamera(BOUNDS, SIZE, { top: 0, bottom: 700 }).zoom).toBeCloseTo(10.8, 1);
});
