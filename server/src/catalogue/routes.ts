import { catalogueRoutes as routes } from '@fruit-auction/contract';
import { inTransaction } from '../context';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { listSessionLots, readLotDetail, readOverview } from './browse';
import { readFloor } from './floor';
import { createLot, deleteLot, editLot, relistLot } from './manage-lots';
import {
  createSession,
  deleteSession,
  editSession,
  endSession,
  openSession,
} from './manage-sessions';
import { listSessions, readSession } from './session-view';
import { listFruits, listVarieties } from './spellings';

export const catalogueSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);

    serve(routes.overview, ({ actor, query }) => readOverview(ctx, actor, query));
    serve(routes.suggestions, async ({ query: { fruit } }) => ({
      fruits: await listFruits(ctx),
      varieties: fruit === undefined ? [] : await listVarieties(ctx, fruit),
    }));
    serve(routes.floor, ({ actor }) => readFloor(ctx, actor));
    serve(routes.sessions, ({ actor, query }) => listSessions(ctx, actor, query));
    serve(routes.session, ({ actor, params }) => readSession(ctx, actor, params.id));
    serve(routes.sessionLots, ({ actor, params, query }) =>
      listSessionLots(ctx, actor, params.id, query),
    );
    serve(routes.lot, ({ actor, params }) => readLotDetail(ctx, actor, params.id));

    serve(routes.createSession, ({ actor, body, once }) =>
      once((tx) => createSession(tx, actor, body)),
    );
    serve(routes.editSession, ({ actor, params, body }) =>
      inTransaction(ctx, (tx) => editSession(tx, actor, params.id, body)),
    );
    serve(routes.openSession, ({ actor, params }) =>
      inTransaction(ctx, (tx) => openSession(tx, actor, params.id)),
    );
    serve(routes.endSession, ({ actor, params }) =>
      inTransaction(ctx, (tx) => endSession(tx, actor, params.id)),
    );
    serve(routes.deleteSession, ({ actor, params }) =>
      inTransaction(ctx, (tx) => deleteSession(tx, actor, params.id)),
    );

    serve(routes.createLot, ({ actor, params, body, once }) =>
      once((tx) => createLot(tx, actor, params.id, body)),
    );
    serve(routes.editLot, ({ actor, params, body }) =>
      inTransaction(ctx, (tx) => editLot(tx, actor, params.id, body)),
    );
    serve(routes.deleteLot, ({ actor, params }) => deleteLot(ctx, actor, params.id));
    serve(routes.relistLot, ({ actor, params, body, once }) =>
      once((tx) => relistLot(tx, actor, params.id, body.sessionId)),
    );
  },
};
