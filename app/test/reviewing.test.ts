import { reviewingChecks } from '../../test/acceptance/reviewing';
import { phoneTest } from './support/phone';

reviewingChecks(phoneTest, expect);
