module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
};
