import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const PRODUCT_NAME = 'Private Group Chat';
export const APP_URL_SCHEME = 'privategroupchat';

/** Pages that mails and invites link to. The phone app takes the same paths under its scheme. */
export const linkPaths = {
  verify: 'verify',
  reset: 'reset',
  join: 'join',
  invite: 'invite',
} as const;

export const serverEndpoints = {
  getServerInfo: {
    method: 'GET',
    path: '/server',
    summary: 'What an app needs to know before signing in',
    public: true,
    response: z.object({
      product: z.literal('private-group-chat'),
      version: z.string(),
      /** `terminal` when no SMTP server is set, so links are printed instead of mailed. */
      mail: z.enum(['smtp', 'terminal']),
      sign_up: z.enum(['open', 'invite']),
      /** Whether the host has given people a build of the phone app. */
      phone_app: z.boolean(),
    }),
  },
} as const satisfies Endpoints;
