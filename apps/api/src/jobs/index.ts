import type { Job } from './job';
import { finishPreviews } from '../links/pending';
import { sweepFiles } from '../media/sweep';

export const jobs: Job[] = [finishPreviews, sweepFiles];
