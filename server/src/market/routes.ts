import { marketRoutes } from '@fruit-auction/contract';
import { inTransaction } from '../context';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { readMarketDetails, saveMarketDetails } from './details';
import { addMandi, changeMandi, listMandis } from './mandis';

export const marketSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(marketRoutes.mandis, async () => ({ items: await listMandis(ctx), nextCursor: null }));
    serve(marketRoutes.addMandi, ({ actor, body, once }) =>
      once((tx) => addMandi(tx, actor, body)),
    );
    serve(marketRoutes.changeMandi, ({ actor, params, body }) =>
      inTransaction(ctx, (tx) => changeMandi(tx, actor, params.id, body)),
    );
    serve(marketRoutes.details, () => readMarketDetails(ctx));
    serve(marketRoutes.saveDetails, ({ actor, body }) =>
      inTransaction(ctx, (tx) => saveMarketDetails(tx, actor, body)),
    );
  },
};
