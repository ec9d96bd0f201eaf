import { offlineChecks } from '../../test/acceptance/offline';
import { phoneTest } from './support/phone';

offlineChecks(phoneTest, expect);
