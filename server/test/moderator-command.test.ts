import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { blankDataDir } from '../../test/support/data-dir';
import { CLI } from '../../test/support/product';

const DATA_DIR = blankDataDir();
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const moderator = (...words) =>
  spawnSync(process.execPath, [CLI, 'moderator', ...words], {
    cwd: DATA_DIR,
    env: { DATA_DIR, STORE_REVIEW_EMAIL: 'review@example.com', STORE_REVIEW_CODE: '246810' },
    encoding: 'utf8',
  });

const failure = (message) => ({ status: 1, stderr: `${message}\n` });

test('the operator adds, lists and removes moderators', { timeout: 180_000 }, () => {
  expect(moderator('add', 'nobody')).toMatchObject(failure('"nobody" is not an e-mail address.'));
  expect(moderator('add', 'New@Example.com').status).toBe(0);
  expect(moderator('add', 'review@example.com')).toMatchObject(
    failure('review@example.com is STORE_REVIEW_EMAIL, which may not moderate.'),
  );
  expect(moderator('list').stdout).toBe('new@example.com\n');

  expect(moderator('remove', 'new@example.com').status).toBe(0);
  expect(moderator('remove', 'new@example.com')).toMatchObject(
    failure('new@example.com is not a moderator.'),
  );
});
