import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { SECOND } from '@rental/domain';
import { Outage } from '../outage';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';

/** Short enough for a sender, who waits 60 s, to hear why the upload failed. */
const TIMEOUT = 20 * SECOND;

export function s3Store(settings: Settings): FileStore {
  const { S3_ENDPOINT = '', S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  const bucketUrl = `${S3_ENDPOINT.replace(/\/$/, '')}/${settings.S3_BUCKET}`;
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    retries: 1,
  });

  /** Gives null for a missing key. A missing bucket is an outage, so no file passes for removed. */
  async function send(method: string, key: string, body?: Buffer) {
    // The timeout ends with the headers, since a body goes at its reader's pace.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT);
    try {
      const reply = await client.fetch(`${bucketUrl}/${key}`, {
        method,
        body,
        signal: timeout.signal,
      });
      if (reply.ok) return reply;
      const code = /<Code>(\w+)</.exec(await reply.text())?.[1];
      if (code === 'NoSuchKey') return null;
      throw new Outage(`S3 answered ${reply.status} ${code ?? reply.statusText}`);
    } catch (error) {
      if (error instanceof Outage) throw error;
      const { message } = ((error as Error).cause ?? error) as Error;
      throw new Outage(`S3 did not answer: ${message}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async put(key, source) {
      await send('PUT', key, Buffer.isBuffer(source) ? source : await readFile(source.path));
    },
    async get(key) {
      const reply = await send('GET', key);
      return reply?.body ? Readable.fromWeb(reply.body) : null;
    },
    async remove(key) {
      await send('DELETE', key);
    },
  };
}
