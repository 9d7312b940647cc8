import { clampZoom, fitSize, MAX_SCALE, NO_ZOOM, scaleZoom } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('fits a landscape image to the width', () => {
  expect(fitSize({ width: 2000, height: 1000 }, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

it('keeps the focused pixel stationary while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
});

it.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('limits a factor of %d to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it('pans only as far as the image overflows the viewport', () => {
  const zoom = clampZoom({ scale: 2, x: 999, y: 999 }, { width: 400, height: 200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
