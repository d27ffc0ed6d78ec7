import { endpoints, type ItemChange, type Message } from '@pgc/shared';
import { notifyManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { noAnswerError, toRequestError } from '../api/request-error';
import { retryDelay } from '../ws/timings';
import type { Choice } from './choice';
import type { SyncContext } from './context';
import type { Lists } from './lists';

/** Tries that go unanswered on a working connection, before the choice is taken back. */
const ATTEMPTS = 3;

/** Of two requests about one thing, the server keeps the one with the higher `sequence`. */
type PendingChoice = Choice & { sequence: number };

interface ChoiceParts {
  lists: Lists;
  onMessage: (message: Message) => unknown;
}

const subjectOf = (choice: Choice) =>
  choice.kind === 'reaction' ? `${choice.id}/${choice.emoji}` : choice.id;

export type Choices = ReturnType<typeof createChoices>;

/**
 * Likes, votes, answers and reactions on their way. Screens draw them over the device's copy, so
 * one that is refused has only to be forgotten. Each is sent at once, without waiting for the last.
 */
export function createChoices(context: SyncContext, { lists, onMessage }: ChoiceParts) {
  const { api, cache, socket, timings } = context;
  const state = createStore(() => ({
    pending: [...cache.restore<PendingChoice>('choice').values()],
  }));
  let lastSequence = Math.max(0, ...state.getState().pending.map(({ sequence }) => sequence));
  let stopped = false;

  const isLatest = (choice: PendingChoice) => !stopped && state.getState().pending.includes(choice);

  function replace(subject: string, choice?: PendingChoice) {
    const others = state.getState().pending.filter((one) => subjectOf(one) !== subject);
    state.setState({ pending: choice ? [...others, choice] : others });
    cache.save('choice', subject, () => choice);
    void cache.flush();
  }

  /** An answer enters the cache as an event would, in its place among the others. */
  function receive(
    kind: 'post' | 'plan' | 'poll',
    { change_stamp, ...value }: { id: string; group_id: string; change_stamp?: number },
  ) {
    if (change_stamp === undefined) return lists.catchUp();
    const update = { kind, id: value.id, parent_id: value.group_id, value } as ItemChange;
    return lists.receive({ topics: [], change_stamp, update });
  }

  async function send(choice: PendingChoice): Promise<unknown> {
    const params = { id: choice.id };
    const { sequence } = choice;
    switch (choice.kind) {
      case 'like': {
        const body = { liked: choice.liked, sequence };
        return receive('post', await api.call(endpoints.likePost, { params, body }));
      }
      case 'answer': {
        const body = { answer: choice.answer, sequence };
        return receive('plan', await api.call(endpoints.answerPlan, { params, body }));
      }
      case 'vote': {
        const body = { option_ids: choice.optionIds, sequence };
        return receive('poll', await api.call(endpoints.vote, { params, body }));
      }
      case 'reaction': {
        const endpoint = choice.added ? endpoints.addReaction : endpoints.removeReaction;
        const input = { params: { ...params, emoji: choice.emoji }, query: { sequence } };
        return onMessage(await api.call(endpoint, input));
      }
    }
  }

  /** Resolves after the delay if there is a connection, and else as soon as one is found. */
  const nextChance = (failures: number) =>
    new Promise<void>((resolve) => {
      function check() {
        if (!socket.isOnline()) return;
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
      const timer = setTimeout(check, retryDelay(failures, timings));
      const unsubscribe = socket.state.subscribe(check);
    });

  async function deliver(choice: PendingChoice, failures = 0): Promise<void> {
    try {
      await send(choice);
      // The query cache tells screens a moment later. A tap until then would build on the old item.
      await new Promise<void>((resolve) => notifyManager.schedule(resolve));
      if (isLatest(choice)) replace(subjectOf(choice));
    } catch (error) {
      if (!isLatest(choice)) return;
      const failed = failures + Number(socket.isOnline());
      if (toRequestError(error).status !== 0 || failed >= ATTEMPTS) {
        replace(subjectOf(choice));
        throw error;
      }
      await nextChance(failed);
      if (isLatest(choice)) await deliver(choice, failed);
    }
  }

  for (const choice of state.getState().pending) deliver(choice).catch(() => undefined);

  return {
    state,
    /** Shows at once. Rejects, having taken it back, if it is refused. */
    async choose(choice: Choice): Promise<void> {
      if (socket.isOffline()) throw noAnswerError();
      lastSequence = Math.max(Date.now(), lastSequence + 1);
      const pending = { ...choice, sequence: lastSequence };
      replace(subjectOf(choice), pending);
      await deliver(pending);
    },
    stop() {
      stopped = true;
    },
  };
}
