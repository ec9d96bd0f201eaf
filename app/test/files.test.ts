import { fileChecks } from '../../test/acceptance/files';
import { phoneTest } from './support/phone';

fileChecks(phoneTest, expect);
