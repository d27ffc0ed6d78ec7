import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  clientId,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredLine,
  trimmedText,
  changeStamp,
  choiceSequence,
} from './fields';
import { Person } from './people';

export const RsvpAnswer = z.enum(['going', 'maybe', 'no']);
export type RsvpAnswer = z.infer<typeof RsvpAnswer>;

export const Plan = z.object({
  id,
  group_id: id,
  author: Person,
  title: z.string(),
  starts_at: instant,
  ends_at: instant.nullable(),
  /** It is listed among the past plans. */
  ended: z.boolean(),
  location: z.string().nullable(),
  note: z.string().nullable(),
  counts: z.record(RsvpAnswer, z.int()),
  my_answer: RsvpAnswer.nullable(),
});
export type Plan = z.infer<typeof Plan>;

export const PlanForm = z
  .object({
    title: requiredLine('The title', limits.planTitle),
    starts_at: instant,
    ends_at: instant.nullish(),
    location: trimmedText('The location', limits.planLocation).nullish(),
    note: trimmedText('The note', limits.planNote).nullish(),
    client_id: clientId,
  })
  .refine((plan) => !plan.ends_at || Date.parse(plan.ends_at) > Date.parse(plan.starts_at), {
    path: ['ends_at'],
    error: 'The end must come after the start',
  });

const topics = ['plans', 'people', 'members'] as const;

export const planEndpoints = {
  createPlan: {
    method: 'POST',
    path: '/groups/:id/plans',
    summary: 'Create a plan',
    params: byId,
    body: PlanForm,
    response: Plan,
  },
  listPlans: {
    method: 'GET',
    path: '/groups/:id/plans',
    summary: 'Plans that have not ended, soonest first, or past ones, latest first',
    params: byId,
    query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
    response: pageOf(Plan),
    topics,
  },
  getPlan: {
    method: 'GET',
    path: '/plans/:id',
    summary: 'One plan',
    params: byId,
    response: Plan,
    topics,
  },
  answerPlan: {
    method: 'PUT',
    path: '/plans/:id/rsvp',
    summary: 'Answer going, maybe or no',
    params: byId,
    body: z.object({ answer: RsvpAnswer, sequence: choiceSequence }),
    response: Plan.extend(changeStamp),
  },
  deletePlan: {
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a plan (its author, or admins)',
    params: byId,
  },
} as const satisfies Endpoints;
