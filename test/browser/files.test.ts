import { fileChecks } from '../acceptance/files';
import { expect, test } from './fixtures';

fileChecks(test, expect);
