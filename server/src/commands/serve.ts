import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp } from '../app';
import { StartupError } from '../config/startup-error';
import { startJobs } from '../jobs';
import { checkPort, untilStopped } from './listen';
import { openRealMarket } from './real-market';

async function checkPhotoFolder(folder: string) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch {
    throw new StartupError(
      `Photos cannot be written to ${folder}. Set PHOTO_DIR to another folder.`,
    );
  }
}

export async function serve() {
  const { ctx, database, settings } = await openRealMarket();
  await checkPhotoFolder(ctx.config.photoDir);
  const port = await checkPort(settings.HOST, settings.PORT);
  const { app, jobs } = await buildApp(ctx, database);
  const stopped = untilStopped(ctx.log);
  await app.listen({ host: settings.HOST, port });
  const stopJobs = startJobs(ctx, jobs);

  await stopped;
  // Requests under way finish first, and they still need the heartbeat and the database.
  await app.close();
  await stopJobs();
  await database.close();
  ctx.log.info('stopped');
}
