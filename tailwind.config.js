const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const colors = require('./src/theme/colors.json');
const typography = require('./src/theme/typography.json');

const ROOT_FONT_SIZE = 16;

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

function formatRem(points) {
  return `${points / ROOT_FONT_SIZE}rem`;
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
      length.endsWith('rem')
        ? `${parseFloat(length) * ROOT_FONT_SIZE}px`
        : length,
    ]),
    fontSize: mapEntries(typography, ([size, {fontSize, lineHeight}]) => [
      size,
      lineHeight
        ? [formatRem(fontSize), formatRem(lineHeight)]
        : formatRem(fontSize),
    ]),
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
