const { FIXED_COLORS, PALETTES } = require('./lib/theme/colors');

const mapEntries = (object, transform) => Object.fromEntries(Object.entries(object).map(transform));
const toVariables = (palette) => mapEntries(palette, ([token, color]) => [`--${token}`, color]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...FIXED_COLORS,
      ...mapEntries(PALETTES.light, ([token]) => [token, `var(--${token})`]),
    },
    extend: {
      fontFamily: {
        regular: 'PlusJakartaSans_400Regular',
        semibold: 'PlusJakartaSans_600SemiBold',
        bold: 'PlusJakartaSans_700Bold',
        extrabold: 'PlusJakartaSans_800ExtraBold',
      },
      spacing: { gutter: '20px' },
      maxWidth: { content: '600px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(PALETTES.dark) },
      }),
  ],
};
