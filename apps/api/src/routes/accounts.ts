import { endpoints } from '@pgc/shared';
import { requestDeletion } from '../features/accounts/deletion';
import {
  changePassword,
  confirmReset,
  inspectReset,
  requestReset,
} from '../features/accounts/passwords';
import { endSessions, signOut } from '../features/accounts/sessions';
import { signIn } from '../features/accounts/sign-in';
import { resendVerification, signUp, verifyEmail } from '../features/accounts/sign-up';
import type { Routes } from '../http/router';

export const accountRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.signUp, ({ body }) => signUp(ctx, body));
  router.serve(endpoints.resendVerification, ({ body }) => resendVerification(ctx, body));
  router.serve(endpoints.verifyEmail, ({ body }) => verifyEmail(ctx, body.token));
  router.serve(endpoints.signIn, ({ body }) => signIn(ctx, body));
  router.serve(endpoints.requestReset, ({ body }) => requestReset(ctx, body.email));
  router.serve(endpoints.inspectReset, ({ body }) => inspectReset(ctx, body.token));
  router.serve(endpoints.confirmReset, ({ body }) => confirmReset(ctx, body));
  router.serve(endpoints.signOut, ({ caller }) => signOut(ctx, caller));
  router.serve(endpoints.signOutEverywhere, ({ caller }) => endSessions(ctx, caller.userId));
  router.serve(endpoints.changePassword, ({ caller, body }) => changePassword(ctx, caller, body));
  router.serve(endpoints.requestDeletion, ({ caller, body }) =>
    requestDeletion(ctx, caller.userId, body.password),
  );
};
