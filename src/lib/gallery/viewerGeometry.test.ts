import { clampZoom, fitSize, getSwipeTargetIndex, INITIAL_ZOOM, scaleZoom } from './viewerGeometry';

const VIEWPORT = { width: 400, height: 600 };

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 400, height: 300 },
  ],
  [
    { width: 100, height: 300 },
    { width: 200, height: 600 },
  ],
])('fits %p into the viewport', (image, expected) => {
  expect(fitSize(image, VIEWPORT)).toEqual(expected);
});

it('keeps the content at the focal point in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 250 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.2, 1],
  [40, 5],
])('limits a scale of %p to %p', (factor, expected) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expected);
});

it('pans only as far as the image overflows the viewport', () => {
  expect(clampZoom({ scale: 2, x: -900, y: 900 }, { width: 400, height: 250 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});

it.each([
  ['a long drag to the left', 1, -200, 0, 2],
  ['a short, fast drag to the right', 1, 30, 900, 0],
  ['a short, slow drag', 1, -60, 0, 1],
  ['a drag before the first page', 0, 300, 0, 0],
  ['a drag past the last page', 2, -300, 0, 2],
])('selects the page after %s', (_name, index, translationX, velocityX, expected) => {
  const pager = { index, pageCount: 3, pageWidth: 400 };
  expect(getSwipeTargetIndex({ translationX, velocityX }, pager)).toBe(expected);
});
