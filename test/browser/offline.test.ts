import { offlineChecks } from '../acceptance/offline';
import { expect, test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

offlineChecks(test, expect);
