import { createReadStream, createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { MB } from '@rental/domain';

// A backup is a gzipped tar. It is streamed both ways, so that its rows never lie unpacked on a disk.

/** Each chunk is a trip to zlib's thread, and the default size makes very many. */
const chunkSize = MB / 4;

export interface Entry {
  name: string;
  content: string | Buffer;
}

export async function writeArchive(file: string, entries: AsyncIterable<Entry>) {
  const tar = pack();
  async function fill() {
    // Reads a little ahead, so that the database works while gzip does.
    const ahead: typeof entries = Readable.from(entries, { highWaterMark: 4 });
    for await (const { name, content } of ahead) {
      await new Promise<void>((resolve, reject) =>
        tar.entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve())),
      );
    }
    tar.finalize();
  }
  const filled = fill().catch((error: Error) => tar.destroy(error));
  // Most of the bytes are photos, on which more effort gains nothing.
  const gzip = createGzip({ level: 3, chunkSize });
  await pipeline(tar, gzip, createWriteStream(file, { mode: 0o600, flush: true })).finally(
    () => filled,
  );
}

/** A file can be read only until the next one is asked for. */
export async function* readArchive(file: string) {
  const tar = extract();
  const read = pipeline(
    createReadStream(file),
    createGunzip({ chunkSize }),
    tar as unknown as NodeJS.WritableStream,
  );
  // A failure also ends the loop below, and that is where it is thrown.
  read.catch(() => undefined);
  for await (const entry of tar) {
    const content = Readable.from(entry, { objectMode: false }).on('error', () => undefined);
    if (entry.header.type === 'file') yield { name: entry.header.name, content };
    content.resume();
  }
  await read;
}
