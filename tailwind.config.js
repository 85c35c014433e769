const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const colors = require('./src/theme/colors.json');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

/** Converts `#rrggbb` to `r g b`, which accepts Tailwind's opacity modifier. */
function formatChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(scheme) {
  return mapEntries(colors, ([token, values]) => [
    `--color-${token}`,
    formatChannels(values[scheme]),
  ]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each Poppins weight is its own family, so `font-bold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(colors, ([token]) => [
        token,
        `rgb(var(--color-${token}) / <alpha-value>)`,
      ]),
    },
    // Spacing is in px and type in rem, so a browser's text size scales only
    // the text, as a phone's does.
    spacing: mapEntries(defaultTheme.spacing, ([step, length]) => [
      step,
      length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
    ]),
    fontSize: {
      display: ['1.75rem', '2.125rem'],
      title: ['1.125rem', '1.5rem'],
      input: '1rem',
      headline: ['0.9375rem', '1.375rem'],
      body: ['0.875rem', '1.25rem'],
      caption: ['0.75rem', '1.0625rem'],
    },
    extend: {
      borderRadius: {card: '24px', sheet: '32px', field: '18px'},
      fontFamily: {
        medium: ['Poppins-Medium', 'sans-serif'],
        semibold: ['Poppins-SemiBold', 'sans-serif'],
        bold: ['Poppins-Bold', 'sans-serif'],
      },
    },
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': createColorVariables('light'),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables('dark'),
        },
      }),
    ),
  ],
};
