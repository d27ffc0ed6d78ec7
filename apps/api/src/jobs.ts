import { forgetLapsed } from './features/accounts/clean-up';
import { eraseAccounts } from './features/accounts/erasure';
import type { Job } from './features/job';
import { sweepFiles } from './features/media/sweep';
import { finishPreviews } from './features/messages/link-cards';
import { expireStories } from './features/moments/expire-stories';

export const jobs: Job[] = [eraseAccounts, forgetLapsed, expireStories, finishPreviews, sweepFiles];
