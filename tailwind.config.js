const { FIXED_COLORS, PALETTES } = require('./lib/theme/colors');

const mapEntries = (object, transform) => Object.fromEntries(Object.entries(object).map(transform));
const toVariables = (palette) => mapEntries(palette, ([token, color]) => [`--${token}`, color]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      ...FIXED_COLORS,
      ...mapEntries(PALETTES.light, ([token]) => [token, `var(--${token})`]),
    },
    extend: {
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
