import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { id, pageQuery, requiredText, searchedPageOf } from './fields';
import { Message } from './messages';

/** The matching words of one part of a message, with some of the text around them. */
export const Snippet = z.object({
  source: z.enum(['text', 'file_name', 'file_text', 'link']),
  file_name: z.string().nullable(),
  text: z.string(),
  /** Where each match starts and ends in `text`, in UTF-16 units. */
  highlights: z.array(z.tuple([z.int(), z.int()])),
});
export type Snippet = z.infer<typeof Snippet>;

export const SearchHit = z.object({ message: Message, snippets: z.array(Snippet) });
export type SearchHit = z.infer<typeof SearchHit>;

export const searchEndpoints = {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Messages with all the words of `q` in their text, links or files; newest first',
    query: pageQuery.extend({
      q: requiredText('The search', limits.search),
      conversation_id: id.optional(),
    }),
    response: searchedPageOf(SearchHit),
  },
} as const satisfies Endpoints;
