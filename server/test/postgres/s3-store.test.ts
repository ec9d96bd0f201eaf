import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../../scripts/postgres';
import { startS3 } from '../../../scripts/s3';
import { openFileStore } from '../../src/infra/files/open';
import { Outage } from '../../src/infra/outage';
import { readSettings } from '../../src/infra/settings';
import { testFileStore } from '../support/file-store-contract';

const s3 = await startS3();
afterAll(s3.stop);
const storeWith = (settings) => openFileStore(readSettings({ ...s3.settings, ...settings }));

testFileStore(storeWith());

test.each([
  ['a wrong secret', { S3_SECRET_ACCESS_KEY: 'wrong' }, 'SignatureDoesNotMatch'],
  ['a missing bucket', { S3_BUCKET: 'absent' }, 'NoSuchBucket'],
  ['a stopped store', { S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` }, 'ECONNREFUSED'],
])('%s is an outage, not a missing file', async (_name, settings, reason) => {
  const error = await storeWith(settings)
    .get('key')
    .catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Outage);
  expect(error.message).toContain(reason);
});

test('a full bucket is an outage until it has room', async () => {
  await s3.setFull(true);
  await expect(storeWith().put('key', Buffer.from('photo'))).rejects.toThrow(Outage);
  await s3.setFull(false);
  await expect
    .poll(() => storeWith().put('key', Buffer.from('photo')), { timeout: 60_000 })
    .toBeUndefined();
});
