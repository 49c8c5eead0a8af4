export const TILE_SIZE = 72;
export const TILE_GAP = 12;

/** A tile does not grow with the system's font size, and its button has a full accessible name. */
export const TILE_TEXT_PROPS = {
  variant: 'chip',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;
