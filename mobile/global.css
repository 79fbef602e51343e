@tailwind base;
@tailwind components;
@tailwind utilities;

/* Without it, browsers round each letter's width, and narrow spaces vanish. */
body * {
  text-rendering: geometricPrecision;
}
