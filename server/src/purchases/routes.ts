import { purchaseRoutes as routes } from '@fruit-auction/contract';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { readPurchaseDetail } from './detail';
import { confirmDispatch } from './dispatch';
import { listAwaitingDispatch, listDispatched } from './dispatch-lists';
import { listPurchases, readFilterChoices } from './history';
import { readTotals } from './totals';

export const purchasesSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(routes.list, ({ actor, query }) => listPurchases(ctx, actor.id, query));
    serve(routes.totals, ({ actor, query }) => readTotals(ctx, actor.id, query));
    serve(routes.choices, ({ actor }) => readFilterChoices(ctx, actor.id));
    serve(routes.detail, ({ actor, params }) => readPurchaseDetail(ctx, actor, params.id));

    serve(routes.awaitingDispatch, ({ actor, query }) => listAwaitingDispatch(ctx, actor, query));
    serve(routes.dispatched, ({ actor, query }) => listDispatched(ctx, actor, query));
    serve(routes.confirmDispatch, ({ actor, body, once }) =>
      once((tx) => confirmDispatch(tx, actor, body)),
    );
  },
};
