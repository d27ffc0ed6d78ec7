import { DAY, HOUR } from '@pgc/shared';
import { lt } from 'drizzle-orm';
import { invites, passwordResets, pendingSignUps, signUpInvites } from '../../db/schema';
import { pruneChanges } from '../changes/prune';
import type { Job } from '../job';
import { deleteIdleThrottles } from './email-throttle';
import { RESET_LIFETIME_MS } from './passwords';
import { deleteUnusedSessions } from './sessions';

/** For this long a lapsed sign-up can get a new link, and a lapsed code says that it expired. */
const REMEMBERED_MS = 30 * DAY;

export const forgetLapsed: Job = {
  name: 'forget-lapsed',
  everyMs: HOUR,
  async run({ db, clock }) {
    const ago = (ms: number) => new Date(clock.now().getTime() - ms);
    await db.delete(passwordResets).where(lt(passwordResets.createdAt, ago(RESET_LIFETIME_MS)));
    await db.delete(pendingSignUps).where(lt(pendingSignUps.createdAt, ago(REMEMBERED_MS)));
    await db.delete(invites).where(lt(invites.expiresAt, ago(REMEMBERED_MS)));
    await db.delete(signUpInvites).where(lt(signUpInvites.expiresAt, ago(REMEMBERED_MS)));
    await deleteUnusedSessions(db, clock.now());
    await deleteIdleThrottles(db, clock.now());
    await pruneChanges(db, clock.now());
  },
};
