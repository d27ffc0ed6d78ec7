import type { Job } from './job';
import { forgetLapsed } from '../accounts/clean-up';
import { eraseAccounts } from '../accounts/erasure';
import { expireStories } from '../moments/expire-stories';
import { finishPreviews } from '../links/pending';
import { sweepFiles } from '../media/sweep';

export const jobs: Job[] = [eraseAccounts, forgetLapsed, expireStories, finishPreviews, sweepFiles];
