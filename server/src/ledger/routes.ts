import { ledgerRoutes } from '@fruit-auction/contract';
import { found } from '../http/errors';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { postAdjustment } from './adjust';
import { readLedger, readOwnLedger } from './entry-view';

export const ledgerSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(ledgerRoutes.mine, ({ actor, query }) => readOwnLedger(ctx, actor.id, query));
    serve(ledgerRoutes.ofBuyer, async ({ params, query }) =>
      found(await readLedger(ctx, params.id, query), 'buyer'),
    );
    serve(ledgerRoutes.adjust, ({ actor, params, body, once }) =>
      once((tx) => postAdjustment(tx, actor, params.id, body)),
    );
  },
};
