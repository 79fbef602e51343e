import { buildAll, dependencies } from './lib/build.js';
import { ROOT } from './lib/run.js';

// npm runs this after an install in the checkout, and again whenever it makes the package
// (`npm pack`, or an install from a git URL). Only the package needs the build.
const { npm_command: command, npm_config_local_prefix: projectDir } = process.env;
const isInstallInCheckout = projectDir === ROOT && !['pack', 'publish'].includes(command);

if (!isInstallInCheckout) await buildAll();
// npm sets this when it leaves out the build tools.
else if (process.env.NODE_ENV !== 'production') dependencies().markFresh();
