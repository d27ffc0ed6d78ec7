import { PRODUCT_NAME, type Invite } from '@pgc/shared';
import { countOf, isolate } from '../../components';

/** In two halves, which are easier to read aloud. The server ignores the dash. */
export const readableCode = ({ code }: Invite) =>
  `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;

export function inviteTerms({ max_uses: maxUses, uses, expires_at: expiresAt }: Invite): string {
  const until = new Date(expiresAt).toLocaleString([], {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${countOf(maxUses - uses, 'use')} left · until ${until}`;
}

export const inviteMessage = (invite: Invite) =>
  `Join ${isolate(invite.group.name)} on ${PRODUCT_NAME}: ${invite.link}\nOr enter the code ${readableCode(invite)}.`;
