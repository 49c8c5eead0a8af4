import { gradients, themes, type ColorName } from './theme';

const MIN_CONTRAST = 4.5;
const CHIP_COLORS: ColorName[] = [
  'accent',
  'open',
  'in_progress',
  'resolved',
  'closed',
  'error',
  'warning',
];
const TEXT_COLORS: ColorName[] = [
  ...CHIP_COLORS,
  'text',
  'textSecondary',
  'urgent',
  'high',
  'medium',
  'low',
];

function parseChannel(hexColor: string, index: number) {
  return parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;
}

/** Returns the WCAG relative luminance of `color` composited over `baseColor`. */
function getLuminance(color: string, baseColor: string) {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = alpha * parseChannel(color, index) + (1 - alpha) * parseChannel(baseColor, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(textColor: string, fillColor: string, baseColor = fillColor) {
  const ratio =
    (getLuminance(textColor, baseColor) + 0.05) / (getLuminance(fillColor, baseColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.values(themes))('$scheme theme has 4.5:1 contrast', ({ colors, tints }) => {
  it.each(TEXT_COLORS)('for %s on the background and on a card', (name) => {
    expect(getContrast(colors[name], colors.background)).toBeGreaterThan(MIN_CONTRAST);
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThan(MIN_CONTRAST);
  });

  it.each(CHIP_COLORS)('for %s on its own tint', (name) => {
    expect(getContrast(colors[name], tints[name], colors.surface)).toBeGreaterThan(MIN_CONTRAST);
  });

  it('for an unselected segment in a sheet', () => {
    expect(getContrast(colors.textSecondary, colors.track, colors.surface)).toBeGreaterThan(
      MIN_CONTRAST,
    );
  });

  it.each(gradients.header)('on the header gradient at %s', (stopColor) => {
    expect(getContrast(colors.onGradient, stopColor)).toBeGreaterThan(MIN_CONTRAST);
  });

  it.each(gradients.primary)('on the button gradient at %s', (stopColor) => {
    expect(getContrast(colors.onPrimary, stopColor)).toBeGreaterThan(MIN_CONTRAST);
  });
});
