import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  clientId,
  distinctIds,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredLine,
  requiredText,
  changeStamp,
  choiceSequence,
} from './fields';
import { Person } from './people';

export const PollOption = z.object({
  id,
  label: z.string(),
  /** The caller voted for it. */
  chosen: z.boolean(),
  votes: z.int().nullable(),
  percent: z.int().nullable(),
});
export type PollOption = z.infer<typeof PollOption>;

/** Counts and percentages are null until the caller has voted or the poll has closed. */
export const Poll = z.object({
  id,
  group_id: id,
  author: Person,
  question: z.string(),
  multiple: z.boolean(),
  closes_at: instant.nullable(),
  closed: z.boolean(),
  voter_count: z.int().nullable(),
  options: z.array(PollOption),
  created_at: instant,
});
export type Poll = z.infer<typeof Poll>;

export const percentOf = (votes: number, voters: number) =>
  voters === 0 ? 0 : Math.round((100 * votes) / voters);

const optionCount = `A poll has ${limits.pollOptionsMin} to ${limits.pollOptionsMax} options`;

export const PollForm = z.object({
  question: requiredText('The question', limits.pollQuestion),
  options: z
    .array(requiredLine('An option', limits.pollOptionLabel))
    .min(limits.pollOptionsMin, optionCount)
    .max(limits.pollOptionsMax, optionCount)
    .refine((labels) => new Set(labels).size === labels.length, 'Two options are the same'),
  multiple: z.boolean().default(false),
  closes_at: instant.nullish(),
  client_id: clientId,
});

const topics = ['polls', 'people'] as const;

export const pollEndpoints = {
  createPoll: {
    method: 'POST',
    path: '/groups/:id/polls',
    summary: 'Create a poll',
    params: byId,
    body: PollForm,
    response: Poll,
  },
  listPolls: {
    method: 'GET',
    path: '/groups/:id/polls',
    summary: 'Polls, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(Poll),
    topics,
  },
  getPoll: {
    method: 'GET',
    path: '/polls/:id',
    summary: 'One poll',
    params: byId,
    response: Poll,
    topics,
  },
  vote: {
    method: 'PUT',
    path: '/polls/:id/vote',
    summary: "Replace the caller's vote",
    params: byId,
    body: z.object({
      option_ids: distinctIds('options', limits.pollOptionsMax).min(1, 'Choose an option'),
      sequence: choiceSequence,
    }),
    response: Poll.extend(changeStamp),
  },
  deletePoll: {
    method: 'DELETE',
    path: '/polls/:id',
    summary: 'Delete a poll (its author, or admins)',
    params: byId,
  },
} as const satisfies Endpoints;
