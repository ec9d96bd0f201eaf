import { randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { MB } from '@rental/domain';
import { scratchFolder } from './scratch-folder';

/** What every file store must do. */
export function testFileStore(files) {
  const folder = scratchFolder();
  const newKey = () => `photos/${randomUUID()}/${randomUUID()}.jpg`;
  const read = async (key) => {
    const stream = await files.get(key);
    return stream && buffer(stream);
  };

  test('gives back the bytes that were put', async () => {
    const [key, bytes] = [newKey(), randomBytes(5000)];
    await files.put(key, bytes);
    expect(await read(key)).toEqual(bytes);
  });

  test('stores a 10 MB file from the disk', async () => {
    const [key, bytes, path] = [newKey(), randomBytes(10 * MB), join(folder, 'proof')];
    writeFileSync(path, bytes);
    await files.put(key, { path });
    expect(bytes.equals(await read(key))).toBe(true);
  });

  test('a removed or unknown key gives null, and can be removed again', async () => {
    const key = newKey();
    expect(await read(key)).toBeNull();
    await files.put(key, Buffer.from('photo'));
    await files.put(`${key}.beside`, Buffer.from('other'));
    await files.remove(key);
    await files.remove(key);
    expect(await read(key)).toBeNull();
    expect(String(await read(`${key}.beside`))).toBe('other');
  });

  test('lists a folder whole, past the 1,000 keys that S3 gives at a time', async () => {
    const name = randomUUID();
    const keys = Array.from({ length: 1005 }, (_, index) => `${name}/${index % 3}/${index}.jpg`);
    const put = (key) => files.put(key, Buffer.alloc(0));
    await Readable.from([...keys, `${name}-beside/0`]).forEach(put, { concurrency: 16 });
    expect((await Readable.from(files.list(name)).toArray()).sort()).toEqual(keys.sort());
    expect(await Readable.from(files.list('absent')).toArray()).toEqual([]);
  });

  test('a reader sees one whole version while writers race', async () => {
    const key = newKey();
    const versions = [1, 2, 3, 4].map((fill) => Buffer.alloc(200_000 + fill, fill));
    await files.put(key, versions[0]);
    const seen = await Promise.all(
      versions.map(async (version) => (await Promise.all([read(key), files.put(key, version)]))[0]),
    );
    for (const bytes of seen) expect(versions.some((each) => each.equals(bytes))).toBe(true);
  });

  test('a put that fails leaves the earlier bytes', async () => {
    const key = newKey();
    await files.put(key, Buffer.from('earlier'));
    await expect(files.put(key, { path: join(folder, 'absent') })).rejects.toThrow('ENOENT');
    expect(String(await read(key))).toBe('earlier');
  });
}
