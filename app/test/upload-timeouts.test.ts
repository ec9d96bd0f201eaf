import { localFileStore } from '../../dev/file-store';
import { upload } from '../src/data/files/upload';

jest.useFakeTimers();

// The stand-in reports progress four times, evenly spread.
test.each([
  ['photo', 59, 'stored'],
  ['photo', 61, 'timed_out'],
  ['proof', 4 * 59, 'stored'],
  ['proof', 4 * 61, 'timed_out'],
])('a %s that takes %i s is %s', async (kind, seconds, expected) => {
  const fileStore = localFileStore({ duration: seconds * 1000 });
  const file = { arrayBuffer: async () => new ArrayBuffer(1) };
  const outcome = upload(fileStore, {
    kind,
    uploadUrl: 'http://127.0.0.1/a',
    file,
    onProgress() {},
  }).then(
    () => 'stored',
    ({ code }) => code,
  );
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(expected);
  expect(fileStore.stored.has('/a')).toBe(expected === 'stored');
});
