import type { z } from 'zod';
import type { OutboxContext } from '../context';

/** The name that a conversation, or a group, is listed under. */
export function chatNameOf({ chats }: OutboxContext, id: string): string {
  const { byId } = chats.list.getState();
  const chat = byId[id] ?? Object.values(byId).find(({ group }) => group?.id === id);
  return chat?.group?.name ?? chat?.peer?.display_name ?? '';
}

/** The trimmed text. Throws the reason that the server would give for refusing it. */
export function validText(rule: z.ZodType, text: string): string {
  const problem = rule.safeParse(text.trim()).error?.issues[0];
  if (problem) throw new Error(problem.message);
  return text.trim();
}
