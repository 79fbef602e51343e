import { accountRoutes } from '@fruit-auction/contract';
import { inTransaction } from '../context';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { forgetExpiredSignIns } from './clean-up';
import { sendCode } from './codes';
import { readIdentifier } from './identifier';
import { endLogins, refreshLogin } from './logins';
import { saveProfile, saveSettings } from './profile';
import { signIn } from './sign-in';
import { readUser } from './user-view';

export const accountsSubject: Subject = {
  routes(app, ctx) {
    const serve = router(app, ctx);
    serve(accountRoutes.requestCode, async ({ body, request }) => {
      await sendCode(ctx, readIdentifier(body.identifier), request.ip);
      return {};
    });
    serve(accountRoutes.verifyCode, ({ body, request }) =>
      signIn(ctx, readIdentifier(body.identifier), body.code, request.ip),
    );
    serve(accountRoutes.refresh, ({ body }) => refreshLogin(ctx, body.refreshToken));
    serve(accountRoutes.signOut, async ({ actor }) => {
      await inTransaction(ctx, (tx) => endLogins(tx, actor.id, actor.loginId));
      return {};
    });
    serve(accountRoutes.me, ({ actor }) => readUser(ctx, actor.id));
    serve(accountRoutes.saveProfile, ({ actor, body }) =>
      inTransaction(ctx, (tx) => saveProfile(tx, actor.id, body)),
    );
    serve(accountRoutes.saveSettings, ({ actor, body }) => saveSettings(ctx, actor.id, body));
  },
  jobs: [forgetExpiredSignIns],
};
