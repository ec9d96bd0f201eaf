import { vacuumEmbedded } from './infra/database/vacuum';
import type { Job } from './infra/job-loop';

export const JOBS: Job[] = [vacuumEmbedded];
