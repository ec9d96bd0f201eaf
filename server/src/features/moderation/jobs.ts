import { MINUTE, SECOND } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import { mailNoticeOutcomes } from '../notices/notice-outcomes';
import { foldQueueTallies } from './queues';

export const moderationJobs: Job[] = [
  { name: 'fold-queue-tallies', every: 10 * SECOND, run: foldQueueTallies },
  { name: 'mail-notice-outcomes', every: MINUTE, run: mailNoticeOutcomes },
];
