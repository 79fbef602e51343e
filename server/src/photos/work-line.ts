import pLimit from 'p-limit';
import { Refusal } from '../http/errors';

/** Runs tasks one at a time, in order, and refuses a task that would make the line too long. */
export function createWorkLine(mostInLine: number) {
  const limit = pLimit(1);
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    if (limit.activeCount + limit.pendingCount >= mostInLine) {
      throw new Refusal(429, 'busy', 'too many photos are being processed; try again shortly');
    }
    return limit(task);
  };
}
export type WorkLine = ReturnType<typeof createWorkLine>;
