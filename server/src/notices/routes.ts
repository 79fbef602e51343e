import { noticeRoutes } from '@fruit-auction/contract';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { forgetOldNotices, listNotices, markRead } from './inbox';

export const noticesSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(noticeRoutes.list, ({ actor, query }) => listNotices(ctx, actor.id, query));
    serve(noticeRoutes.markRead, async ({ actor, body }) => {
      await markRead(ctx, actor.id, body.ids);
      return {};
    });
  },
  jobs: [forgetOldNotices],
};
