import { SECOND } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import { foldMapChanges } from './fold-changes';

export const mapJobs: Job[] = [
  { name: 'fold map changes', every: SECOND, run: ({ db }) => foldMapChanges(db) },
];
