import { accountRoutes } from '@fruit-auction/contract';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { recordLotView } from './lot-views';
import { forgetOldUsage } from './retention';

export const usageSubject: Subject = {
  routes(app, ctx) {
    router(app, ctx)(accountRoutes.lotViewed, async ({ actor, body }) => {
      await recordLotView(ctx, actor.id, body.lotId);
      return {};
    });
  },
  jobs: [forgetOldUsage],
};
