import { FIXED_COLORS, PALETTES } from '@/lib/theme/colors';
import { CUISINE_STYLES } from '@/lib/theme/cuisineStyles';

const MIN_CONTRAST = 4.5;
const STATUS_TOKENS = ['accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['foreground', 'muted', ...STATUS_TOKENS].flatMap((text) =>
    ['background', 'surface', 'card'].map((background) => [text, background]),
  ),
  ...['foreground', 'muted', 'accent'].map((text) => [text, 'raised']),
  ...STATUS_TOKENS.map((text) => [text, `${text}-tint`]),
  ['foreground', 'selected'],
];

/** WCAG relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(PALETTES))('%s theme', (_, palette) => {
  test.each(TEXT_PAIRS)('%s text is readable on %s', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each([
  ...['primary', 'secondary', 'positive', 'negative'].map((token) => [token, FIXED_COLORS[token]]),
  ...Object.entries(CUISINE_STYLES).map(([cuisine, { color }]) => [cuisine, color]),
])('white is readable on %s', (_, color) => {
  expect(getContrast(FIXED_COLORS.white, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
