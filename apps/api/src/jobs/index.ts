import type { Job } from './job';

export const jobs: Job[] = [];
