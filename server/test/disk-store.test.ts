import { diskStore } from '../src/infra/files/disk';
import { testFileStore } from './support/file-store-contract';
import { scratchFolder } from './support/scratch-folder';

testFileStore(diskStore(scratchFolder()));
