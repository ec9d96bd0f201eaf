import { writeFile } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal, type ErrorCode } from '@rental/domain';
import { withUnfinishedFile } from '../../infra/files/disk';
import type { Services } from '../../infra/services';

interface SizeLimit {
  maxBytes: number;
  refusal: ErrorCode;
}

/** Streams a request's body to disk, counting as it goes, and lends the whole file to `work`. */
export function receiveFile<Result>(
  { settings }: Services,
  { raw, headers }: FastifyRequest,
  { maxBytes, refusal }: SizeLimit,
  work: (file: { path: string; size: number }) => Promise<Result>,
) {
  if (Number(headers['content-length']) > maxBytes) throw new Refusal(refusal);

  let size = 0;
  async function* counted() {
    // The connection must outlive a refusal, or the sender would never hear it.
    for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxBytes) throw new Refusal(refusal);
      yield chunk;
    }
    if (size === 0) throw new Refusal('file_empty');
  }

  return withUnfinishedFile(settings.DATA_DIR, async (path) => {
    await writeFile(path, counted(), { mode: 0o600 }).catch((error: unknown) => {
      raw.resume();
      throw raw.errored ? new Refusal('malformed_request') : error;
    });
    return work({ path, size });
  });
}
