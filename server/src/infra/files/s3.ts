import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { SECOND } from '@rental/domain';
import { Outage } from '../outage';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';

/** Short enough for a sender, who waits 60 s, to hear why the upload failed. */
export const S3_TIMEOUT = 20 * SECOND;

const valuesOf = (tag: string, xml: string) =>
  xml.match(new RegExp(`(?<=<${tag}>)[^<]+`, 'g')) ?? [];

/** Limits each wait for the other side, not the whole, since a body goes at its reader's pace. */
async function fetchUnlessStalled(request: Request, timeout: number) {
  const connection = new AbortController();
  async function inTime<Result>(step: Promise<Result>) {
    const timer = setTimeout(() => connection.abort(new Error('it stalled')), timeout);
    try {
      return await step;
    } catch (error) {
      const { message } = ((error as Error).cause ?? error) as Error;
      throw new Outage(`S3 did not answer: ${message}`);
    } finally {
      clearTimeout(timer);
    }
  }

  // A signal that is set on the request itself stops working once the request is garbage.
  const { ok, status, body } = await inTime(fetch(request, { signal: connection.signal }));
  const reader = (body ?? new Blob([]).stream()).getReader();
  const stream = new Readable({
    read() {
      inTime(reader.read()).then(
        ({ value }) => this.push(value ?? null),
        (error: Error) => this.destroy(error),
      );
    },
    destroy(error, done) {
      connection.abort();
      done(error);
    },
  });
  return { ok, status, body: stream };
}

export function s3Store(settings: Settings, timeout = S3_TIMEOUT): FileStore {
  const { S3_ENDPOINT = '', S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  const bucketUrl = `${S3_ENDPOINT.replace(/\/$/, '')}/${settings.S3_BUCKET}`;
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
  });

  /** Gives null for a missing key. A missing bucket is an outage, so no file passes for removed. */
  async function send(path: string, init: RequestInit = {}, retries = 1): Promise<Readable | null> {
    const request = await client.sign(`${bucketUrl}/${path}`, init);
    const { ok, status, body } = await fetchUnlessStalled(request, timeout);
    if (ok) return body;
    const [code = ''] = valuesOf('Code', await text(body));
    if (code === 'NoSuchKey') return null;
    if (retries > 0 && (status >= 500 || status === 429)) return send(path, init, retries - 1);
    throw new Outage(`S3 answered ${status} ${code}`);
  }

  async function readReply(path: string, init?: RequestInit) {
    const body = await send(path, init);
    return body ? text(body) : '';
  }

  return {
    name: `the bucket ${settings.S3_BUCKET}`,
    location: () => Promise.resolve(bucketUrl),
    async put(key, source) {
      const body = Buffer.isBuffer(source) ? source : await readFile(source.path);
      await readReply(key, { method: 'PUT', body });
    },
    get: (key) => send(key),
    async *list(folder) {
      const query = `?list-type=2&prefix=${encodeURIComponent(`${folder}/`)}`;
      for (let page: string | undefined = query; page;) {
        const xml: string = await readReply(page);
        yield* valuesOf('Key', xml);
        const [token] = valuesOf('NextContinuationToken', xml);
        page = token && `${query}&continuation-token=${encodeURIComponent(token)}`;
      }
    },
    async remove(key) {
      await readReply(key, { method: 'DELETE' });
    },
  };
}
