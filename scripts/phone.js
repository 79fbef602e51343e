import { fork } from 'node:child_process';
import { once } from 'node:events';
import { buildAll } from './lib/build.js';
import { inRoot, npm } from './lib/run.js';

await buildAll();

const demo = fork(inRoot('server/dist/cli.js'), ['demo', '--lan'], {
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
demo.once('exit', (exitCode) => process.exit(exitCode ?? 1));
const [{ url }] = await once(demo, 'message');

await npm(['exec', '--workspace=mobile', '--', 'expo', 'start', '--clear'], {
  EXPO_PUBLIC_API_URL: url,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});
demo.kill();
