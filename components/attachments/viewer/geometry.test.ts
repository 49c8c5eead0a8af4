import { clampOffset, clampScale, getSettledIndex, getZoomedOffset } from './geometry';

it.each([
  [0.4, 1],
  [2, 2],
  [9, 5],
])('clamps the scale %d to %d', (scale, expectedScale) => {
  expect(clampScale(scale)).toBe(expectedScale);
});

it('stops panning at the edge of a zoomed photo', () => {
  expect(clampOffset(-500, 800, 400)).toBe(-200);
});

it('keeps a photo centred along an axis on which it fits', () => {
  expect(clampOffset(50, 300, 700)).toBe(0);
});

it('keeps the focal point stationary while zooming', () => {
  expect(getZoomedOffset(0, 100, 2)).toBe(-100);
});

it.each([
  ['a long drag left', 1, { translationX: -200, velocityX: 0 }, 2],
  ['a short drag', 1, { translationX: -40, velocityX: 0 }, 1],
  ['a short, fast drag right', 1, { translationX: 40, velocityX: 900 }, 0],
  ['a drag beyond the last page', 2, { translationX: -300, velocityX: 0 }, 2],
])('settles %s from page index %i', (_name, index, swipe, expectedIndex) => {
  expect(getSettledIndex(swipe, { index, pageCount: 3, pageWidth: 390 })).toBe(expectedIndex);
});
