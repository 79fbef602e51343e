import { adminRoutes } from '@fruit-auction/contract';
import { inTransaction } from '../context';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { listBuyers, readBuyerAccount } from './buyer-list';
import { changeBuyer } from './change-buyer';
import { addOperator, changeOperator, listOperators } from './operators';
import { listStaffActions } from './staff-action-list';

export const adminSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(adminRoutes.buyers, ({ query }) => listBuyers(ctx, query));
    serve(adminRoutes.buyer, ({ params }) => readBuyerAccount(ctx, params.id));
    serve(adminRoutes.changeBuyer, ({ actor, params, body }) =>
      inTransaction(ctx, (tx) => changeBuyer(tx, actor, params.id, body)),
    );
    serve(adminRoutes.operators, async () => ({
      items: await listOperators(ctx),
      nextCursor: null,
    }));
    serve(adminRoutes.addOperator, ({ actor, body, once }) =>
      once((tx) => addOperator(tx, actor, body)),
    );
    serve(adminRoutes.changeOperator, ({ actor, params, body }) =>
      inTransaction(ctx, (tx) => changeOperator(tx, actor, params.id, body)),
    );
    serve(adminRoutes.staffActions, ({ query }) => listStaffActions(ctx, query));
  },
};
