import { Refusal } from '../http/errors';

/** Runs tasks one at a time, in order, and refuses a task that would make the line too long. */
export function createWorkLine(mostWaiting: number) {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    if (waiting >= mostWaiting) {
      throw new Refusal(429, 'busy', 'too many photos are being processed; try again shortly');
    }
    waiting++;
    const turn = last.then(task).finally(() => waiting--);
    last = turn.catch(() => undefined);
    return turn;
  };
}
export type WorkLine = ReturnType<typeof createWorkLine>;
