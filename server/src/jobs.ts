import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';

/** Background work. Every server runs every job, so each must be safe beside a twin. */
export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context, jobs: readonly Job[]): () => Promise<void> {
  const running = jobs.map((job) => {
    const stopping = new AbortController();
    const { signal } = stopping;
    const loop = async () => {
      while (!signal.aborted) {
        await job
          .run(ctx)
          .catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'job failed'));
        await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
      }
    };
    return { stopping, finished: loop() };
  });
  return async () => {
    running.forEach(({ stopping }) => stopping.abort());
    await Promise.all(running.map(({ finished }) => finished));
  };
}
