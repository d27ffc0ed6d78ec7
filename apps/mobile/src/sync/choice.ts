import {
  percentOf,
  type Message,
  type Plan,
  type Poll,
  type Post,
  type RsvpAnswer,
} from '@pgc/shared';

/** Where someone now stands on a post, plan, poll or message. It replaces where they stood before. */
export type Choice =
  | { kind: 'like'; id: string; liked: boolean }
  | { kind: 'answer'; id: string; answer: RsvpAnswer }
  | { kind: 'vote'; id: string; optionIds: string[] }
  | { kind: 'reaction'; id: string; emoji: string; added: boolean };

export type Choosable = Post | Plan | Poll | Message;

const step = (was: boolean, is: boolean) => Number(is) - Number(was);

const withLike = (post: Post, liked: boolean): Post => ({
  ...post,
  liked,
  like_count: post.like_count + step(post.liked, liked),
});

function withAnswer(plan: Plan, answer: RsvpAnswer, userId: string): Plan {
  const counts = { ...plan.counts };
  if (plan.my_answer) counts[plan.my_answer]--;
  counts[answer]++;
  const others = plan.answers.filter(({ user_id }) => user_id !== userId);
  return { ...plan, counts, my_answer: answer, answers: [...others, { user_id: userId, answer }] };
}

/** The results stay withheld until the server has the first vote. */
function withVote(poll: Poll, optionIds: string[]): Poll {
  const options = poll.options.map((option) => {
    const chosen = optionIds.includes(option.id);
    if (option.votes === null) return { ...option, chosen };
    const votes = option.votes + step(option.chosen, chosen);
    return { ...option, chosen, votes, percent: percentOf(votes, poll.voter_count ?? 0) };
  });
  return { ...poll, options };
}

function withReaction(message: Message, emoji: string, added: boolean, userId: string): Message {
  const given = message.reactions.find((one) => one.emoji === emoji);
  if ((given?.user_ids.includes(userId) ?? false) === added) return message;
  const others = given?.user_ids.filter((id) => id !== userId) ?? [];
  const changed = { emoji, user_ids: added ? [...others, userId] : others };
  const reactions = given
    ? message.reactions.map((one) => (one === given ? changed : one))
    : [...message.reactions, changed];
  return { ...message, reactions: reactions.filter(({ user_ids }) => user_ids.length > 0) };
}

/** An item as it will be once the server has the choice. It may have it already. */
export function withChoice<Item extends Choosable>(item: Item, choice: Choice, userId: string) {
  switch (choice.kind) {
    case 'like':
      return withLike(item as Post, choice.liked) as Item;
    case 'answer':
      return withAnswer(item as Plan, choice.answer, userId) as Item;
    case 'vote':
      return withVote(item as Poll, choice.optionIds) as Item;
    case 'reaction':
      return withReaction(item as Message, choice.emoji, choice.added, userId) as Item;
  }
}

/** Adds the person's reaction to a message, or takes it back if it is there. */
export function toggledReaction({ id, reactions }: Message, emoji: string, userId: string): Choice {
  const isThere = reactions.some((one) => one.emoji === emoji && one.user_ids.includes(userId));
  return { kind: 'reaction', id, emoji, added: !isThere };
}
