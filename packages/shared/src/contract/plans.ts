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
  /** That of the device on which it was made. */
  time_zone: z.string().nullable(),
  /** How often it has been edited. */
  revision: z.int(),
  answers: z.array(z.object({ user_id: id, answer: RsvpAnswer })),
  counts: z.record(RsvpAnswer, z.int()),
  my_answer: RsvpAnswer.nullable(),
});
export type Plan = z.infer<typeof Plan>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const planFields = z.object({
  title: requiredLine('The title', limits.planTitle),
  starts_at: instant,
  ends_at: instant.nullish(),
  location: trimmedText('The location', limits.planLocation).nullish(),
  note: trimmedText('The note', limits.planNote).nullish(),
});

export const ENDS_TOO_EARLY = 'The end must come after the start';

export const PlanForm = planFields
  .extend({
    /** An IANA name. One that the server does not know is dropped, since a device may be newer. */
    time_zone: trimmedText('The time zone', 100)
      .nullish()
      .overwrite((zone) => (zone && isTimeZone(zone) ? zone : null)),
    client_id: clientId,
  })
  .refine((plan) => !plan.ends_at || Date.parse(plan.ends_at) > Date.parse(plan.starts_at), {
    path: ['ends_at'],
    error: ENDS_TOO_EARLY,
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
  updatePlan: {
    method: 'PATCH',
    path: '/plans/:id',
    summary: 'Edit a plan, which keeps its answers and tells the group (its author, or admins)',
    params: byId,
    body: planFields.partial(),
    response: Plan,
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
