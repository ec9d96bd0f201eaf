import type { Settings } from '../settings';
import { diskStore } from './disk';
import type { FileStore } from './file-store';
import { s3Store } from './s3';

export const openFileStore = (settings: Settings): FileStore =>
  settings.S3_BUCKET ? s3Store(settings) : diskStore(settings.DATA_DIR);
