import { endpoints } from '@pgc/shared';
import { answerPlan, createPlan, deletePlan, updatePlan } from '../features/plans/plans';
import { getPlan, listPlans } from '../features/plans/read-plans';
import type { Routes } from '../http/router';

export const planRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createPlan, ({ caller, params, body }) =>
    createPlan(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.listPlans, ({ caller, params, query }) =>
    listPlans(ctx, caller.userId, params.id, query),
  );
  router.serve(endpoints.getPlan, ({ caller, params }) => getPlan(ctx, caller.userId, params.id));
  router.serve(endpoints.updatePlan, ({ caller, params, body }) =>
    updatePlan(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.answerPlan, ({ caller, params, body }) =>
    answerPlan(ctx, { ...caller, sequence: body.sequence }, params.id, body.answer),
  );
  router.serve(endpoints.deletePlan, ({ caller, params }) =>
    deletePlan(ctx, caller.userId, params.id),
  );
};
