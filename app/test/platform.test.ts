import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { open } from '@op-engineering/op-sqlite';
import { File, Paths } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { sharedTexts } from 'expo-sharing';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { sweepDeviceCache } from '../src/data/device-cache';
import { request } from '../src/data/request';
import { compressPhoto } from '../src/platform/compress-photo';
import { pickDocument, pickPhotos } from '../src/platform/pickers';
import { saveFile } from '../src/platform/save-file';
import { store } from '../src/platform/store';
import { filesOnPhone } from './support/device';
import { cacheFile, picker } from './support/picker';

afterEach(() => void (Paths.cache.exists && Paths.cache.delete()));

function vaultAtLaunch() {
  let vault;
  jest.isolateModules(() => ({ vault } = jest.requireActual('../src/platform/vault')));
  return vault;
}

test('the database opens at the next try after a failure, and on iOS where no backup reaches', async () => {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(store.get('key')).rejects.toThrow('unable to open');
  await store.set({ key: 1 });
  expect(await store.get('key')).toBe(1);
  expect(open.mock.lastCall[0].location).toBe(Platform.select({ ios: '/Documents' }));
});

test('a sign-in outlasts a restart, but not a new install', () => {
  vaultAtLaunch().set('session', 'tokens');
  expect(vaultAtLaunch().get('session')).toBe('tokens');
  Paths.document.delete();
  expect(vaultAtLaunch().get('session')).toBeNull();
  expect([...keychain.values()]).not.toContain('tokens');
});

test('a sign-in that cannot be decrypted counts as none', () => {
  keychain.set('session', new Error('Could not decrypt the value'));
  expect(vaultAtLaunch().get('session')).toBeNull();
});

test('an export is gone once shared on iOS, and by the next launch on Android', async () => {
  for (const json of ['"first"', '"second"'])
    await saveFile('my-data.json', 'application/json', json);
  expect(sharedTexts).toEqual(['"first"', '"second"']);
  expect(filesOnPhone()).toEqual(Platform.select({ ios: [], android: ['my-data.json'] }));
  await sweepDeviceCache();
  expect(filesOnPhone()).toEqual([]);
});

test("pickers' copies that an ended app left behind are gone by the next launch", async () => {
  for (const pick of [pickPhotos, pickDocument]) {
    expect(await pick()).toEqual([]);
    picker.next = [{ name: 'lease', buffer: 'private' }];
    await pick();
  }
  expect(filesOnPhone()).toHaveLength(2);
  await sweepDeviceCache();
  expect(filesOnPhone()).toEqual([]);
});

test.each([
  ['getProof', '%PDF-1.7'],
  ['getPlace', '{"id":'],
])('half a reply to %s counts as no connection', async (name, half) => {
  const server = createServer((_request, response) =>
    response.writeHead(200, { 'content-length': 100 }).write(half, () => response.socket.end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  const reply = request(name, { id: 'any' }).finally(() => server.close());
  await expect(reply).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  [0, 255],
  [0.5, 127],
  [1, 0],
])('black of opacity %f is sent as grey %i', async (alpha, grey) => {
  const create = { width: 80, height: 60, channels: 4, background: { r: 0, g: 0, b: 0, alpha } };
  const picked = new File(cacheFile(await sharp({ create }).png().toBuffer()));
  const sent = await compressPhoto(picked);
  const jpeg = sharp(readFileSync(sent.path));
  expect(await jpeg.metadata()).toMatchObject({ format: 'jpeg', width: 80, height: 60 });
  expect((await jpeg.stats()).channels[0].mean).toBeCloseTo(grey, -1);
  expect(filesOnPhone().sort()).toEqual([picked.name, sent.name].sort());
});
