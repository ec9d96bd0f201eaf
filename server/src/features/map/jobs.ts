import type { Job } from '../../infra/job-loop';

export const mapJobs: Job[] = [];
