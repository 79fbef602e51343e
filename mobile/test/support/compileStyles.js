const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const root = join(__dirname, '../..');

/** Compiles the real stylesheet for phones once, as Metro does. `styles.js` injects it. */
module.exports = async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const tailwind = require('tailwindcss')(join(root, 'tailwind.config.js'));
  const from = join(root, 'global.css');
  const { css } = await require('postcss')([tailwind]).process(readFileSync(from), { from });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  mkdirSync(join(root, '.expo'), { recursive: true });
  writeFileSync(join(root, '.expo/test-styles.json'), JSON.stringify(styles));
};
