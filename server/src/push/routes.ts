import { accountRoutes } from '@fruit-auction/contract';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { readPushReceipts } from './receipts';
import { sendPushes } from './send';
import { registerToken } from './tokens';

export const pushSubject: Subject = {
  routes(app, ctx) {
    router(app, ctx)(accountRoutes.registerPush, async ({ actor, body }) => {
      if (ctx.config.push) await registerToken(ctx, actor, body.token);
      return { enabled: Boolean(ctx.config.push) };
    });
  },
  jobs: [sendPushes, readPushReceipts],
};
