import { endpoints } from '@pgc/shared';
import { createPoll, deletePoll, vote } from '../features/polls/polls';
import { getPoll, listPolls } from '../features/polls/read-polls';
import type { Routes } from '../http/router';

export const pollRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createPoll, ({ caller, params, body }) =>
    createPoll(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.listPolls, ({ caller, params, query }) =>
    listPolls(ctx, caller.userId, params.id, query.cursor),
  );
  router.serve(endpoints.getPoll, ({ caller, params }) => getPoll(ctx, caller.userId, params.id));
  router.serve(endpoints.vote, ({ caller, params, body }) =>
    vote(ctx, { ...caller, sequence: body.sequence }, params.id, body.option_ids),
  );
  router.serve(endpoints.deletePoll, ({ caller, params }) =>
    deletePoll(ctx, caller.userId, params.id),
  );
};
