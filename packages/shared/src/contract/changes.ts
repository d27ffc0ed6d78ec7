import { z } from 'zod';
import { Album, AlbumPhoto } from './albums';
import { Topic, type Endpoints } from './endpoint';
import { counterParam, distinctIds, id } from './fields';
import { Post, PostReply } from './moments';
import { Person } from './people';
import { Plan } from './plans';
import { Poll } from './polls';

export const changeLimits = {
  /** A device that has missed more than this checks what it holds instead. */
  perCatchUp: 300,
  keptDays: 30,
  idsPerCheck: 500,
} as const;

/** The part of a post that a like or a reply changes. */
const PostCounts = Post.pick({ id: true, like_count: true, liked: true, reply_count: true })
  .partial()
  .required({ id: true });

/** `value` is the item as it now stands, or null once it is gone. */
function changeOf<Kind extends string, Value extends z.ZodType>(kind: Kind, value: Value) {
  return z.object({
    kind: z.literal(kind),
    id,
    /** The group, post or album whose lists hold it. */
    parent_id: id.nullable(),
    value: value.nullable(),
  });
}

export const ItemChange = z.discriminatedUnion('kind', [
  changeOf('post', Post),
  changeOf('post_counts', PostCounts),
  changeOf('reply', PostReply),
  changeOf('plan', Plan),
  changeOf('poll', Poll),
  changeOf('album', Album),
  changeOf('album_photo', AlbumPhoto),
  changeOf('person', Person),
]);
export type ItemChange = z.infer<typeof ItemChange>;
export type ItemKind = ItemChange['kind'];
export type ItemValue<Kind extends ItemKind> = NonNullable<
  Extract<ItemChange, { kind: Kind }>['value']
>;

/** The fields of a `changed` frame. */
export const ChangeEvent = z.object({
  topics: z.array(Topic),
  group_id: id.optional(),
  user_id: id.optional(),
  /** Its place in the change log. */
  change_stamp: z.int().optional(),
  /** When given, these items are all that changed under the topics. */
  items: z
    .object({ kind: z.string(), ids: z.array(id), parent_id: id.nullable(), deleted: z.boolean() })
    .optional(),
  /** The item's new state, when that reads the same for everyone who is told. */
  update: ItemChange.optional(),
});
export type ChangeEvent = z.infer<typeof ChangeEvent>;

export const ChangesSince = z.object({
  /** The next `after`. */
  stamp: z.int(),
  /** False when the log cannot say what changed: anything that the caller holds may have. */
  complete: z.boolean(),
  items: z.array(ItemChange),
  /** Reads that are out of date as a whole. */
  topics: z.array(z.object({ topic: Topic, group_id: id.nullable(), stamp: z.int() })),
  /** Sending a message writes nothing to the log, so this is how a mention is noticed. */
  newest_activity_id: id.nullable(),
});
export type ChangesSince = z.infer<typeof ChangesSince>;

export const changeEndpoints = {
  catchUp: {
    method: 'GET',
    path: '/changes',
    summary: 'Everything but messages that has changed for the caller since the stamp `after`',
    query: z.object({
      after: counterParam.optional(),
      /** The newest stamp that the caller has been sent, in case the server has since lost it. */
      seen: counterParam.optional(),
    }),
    response: ChangesSince,
  },
  findGoneItems: {
    method: 'POST',
    path: '/changes/gone',
    rate: 'read',
    summary:
      'Which of these posts, replies, plans, polls, albums and album photos the caller cannot see',
    body: z.object({ ids: distinctIds('items', changeLimits.idsPerCheck) }),
    response: z.object({ ids: z.array(id) }),
  },
} as const satisfies Endpoints;
