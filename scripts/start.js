import { buildAll } from './lib/build.js';

await buildAll();

// In this process, so that signals reach the server itself.
process.argv.splice(2, 0, 'demo');
await import('../server/dist/cli.js');
