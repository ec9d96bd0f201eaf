import { MINUTE } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import { mailNoticeOutcomes } from '../notices/notice-outcomes';

export const moderationJobs: Job[] = [
  { name: 'mail-notice-outcomes', every: MINUTE, run: mailNoticeOutcomes },
];
