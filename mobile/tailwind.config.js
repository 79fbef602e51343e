const { colorVariables, palettes } = require('./src/constants/palette');

const tokens = Object.keys(palettes.light);

module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(tokens.map((token) => [token, `var(--${token})`])),
      spacing: { gutter: '24px' },
      maxWidth: { app: '768px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': colorVariables(palettes.light),
        '.dark:root': colorVariables(palettes.dark),
      }),
  ],
};
