// Gesture callbacks run on the UI thread, so each function is a worklet.

const MAX_SCALE = 5;
/** How far ahead a released swipe is projected at its last velocity. */
const PROJECTION_SEC = 0.2;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampScale(scale: number): number {
  'worklet';
  return clampValue(scale, 1, MAX_SCALE);
}

/** Limits an offset along one axis, so that no gap opens beside a photo larger than the frame. */
export function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - frameLength) / 2);
  return clampValue(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps `focus`, measured from the frame's centre, stationary. */
export function getZoomedOffset(offset: number, focus: number, scaleChange: number): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}

/** Returns the page on which a released swipe settles: the same one or a neighbour. */
export function getSettledIndex(
  swipe: { translationX: number; velocityX: number },
  pager: { index: number; pageCount: number; pageWidth: number },
): number {
  'worklet';
  const distance = swipe.translationX + swipe.velocityX * PROJECTION_SEC;
  const step = Math.abs(distance) > pager.pageWidth / 3 ? -Math.sign(distance) : 0;
  return clampValue(pager.index + step, 0, pager.pageCount - 1);
}
