// `fruit-auction` from a checkout: installs and builds what the command needs, then runs it.
import { ensureDependencies, ensureServerBundle, ensureWebBuild } from './lib/build.js';

await ensureDependencies();
if (['demo', 'serve'].includes(process.argv[2])) await ensureWebBuild();
await ensureServerBundle();

// In this process, so that signals reach the server itself.
await import('../server/dist/cli.js');
