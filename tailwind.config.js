const palette = require('./src/theme/palette.json');

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

// ThemeProvider sets these variables to the light or the dark palette.
const schemeColors = Object.fromEntries(
  Object.keys(palette.light).map(name => [toKebabCase(name), `var(--${name})`]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {transparent: 'transparent', ...palette.fills, ...schemeColors},
    // Each weight is a font family of its own, since Android ignores fontWeight for linked fonts.
    fontWeight: {},
    extend: {
      fontFamily: {
        regular: ['Poppins-Regular'],
        medium: ['Poppins-Medium'],
        semibold: ['Poppins-SemiBold'],
        bold: ['Poppins-Bold'],
      },
    },
  },
};
