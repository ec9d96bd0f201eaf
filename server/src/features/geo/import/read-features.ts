import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray, type StreamArrayItem } from 'stream-json/streamers/stream-array.js';

const HEAD_BYTES = 4096;
const STARTS_COLLECTION = /"FeatureCollection"|"features"\s*:\s*\[/;
const RECORD_SEPARATOR = '\x1E';

async function* textOf(path: string, onRead: (bytes: number) => void) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const file = createReadStream(path);
  for await (const bytes of file) {
    yield decoder.decode(bytes as Buffer, { stream: true });
    onRead(file.bytesRead);
  }
}

async function* membersOfCollection(chunks: AsyncIterable<string>) {
  const tokens = pick.withParserAsStream({ filter: 'features', streamValues: false });
  // An error anywhere in the pipeline also ends the loop below with it.
  const members = pipeline(chunks, tokens, streamArray.asStream(), () => undefined);
  for await (const member of members) yield (member as StreamArrayItem).value;
}

async function* valuesOfLines(chunks: AsyncIterable<string>) {
  const parse = (lines: string[]) =>
    lines.filter((line) => line.trim()).map((line): unknown => JSON.parse(line));
  let unfinished = '';
  for await (const chunk of chunks) {
    const lines = chunk.replaceAll(RECORD_SEPARATOR, '').split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* parse(lines);
  }
  yield* parse([unfinished]);
}

/** Streams the members of a FeatureCollection, or the lines of a file with a feature on each. */
export async function readFeatures(
  path: string,
  onRead: (bytes: number) => void,
): Promise<AsyncIterable<unknown>> {
  const head = await text(createReadStream(path, { end: HEAD_BYTES }));
  return (STARTS_COLLECTION.test(head) ? membersOfCollection : valuesOfLines)(textOf(path, onRead));
}
