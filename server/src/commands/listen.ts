import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { StartupError } from '../config/startup-error';

const SHUTDOWN_LIMIT_MS = 20_000;

/** Fails before any slow work is done. Returns the port, which the system chooses when given 0. */
export async function checkPort(host: string, port: number, setting = 'PORT') {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new StartupError(`Port ${port} on ${host} ${reason}. Set ${setting} to another.`);
  });
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

/** Resolves on the first request to stop. Later ones are ignored: npm forwards Ctrl-C twice. */
export async function untilStopped(log: Logger) {
  const signal = await new Promise((resolve) => {
    for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, resolve);
  });
  log.info({ signal }, 'stopping');
  setTimeout(() => {
    log.error('work under way did not finish in time');
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS).unref();
}
