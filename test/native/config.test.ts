import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { expo } from './prebuild';

test('a store build refuses to go without a server', () => {
  expect(() => expo('cli', ['config'], { EAS_BUILD_PROFILE: 'production' })).toThrow(
    'Set EXPO_PUBLIC_API_URL',
  );
});

test.each([
  ['no-icloud-backup', 'ios', 'appDelegate', 'didFinishLaunchingWithOptions launchOptions: ) {\n'],
  ['no-mp3-codecs', 'android', 'appBuildGradle', ''],
])('%s adds nothing when a project is generated again', async (name, platform, file, fresh) => {
  const plugin = createRequire(import.meta.url)(`../../app/plugins/${name}`);
  const change = plugin({}).mods[platform][file];
  const apply = async (contents) =>
    (await change({ mods: {}, modRequest: {}, modResults: { contents } })).modResults.contents;
  const once = await apply(fresh);
  expect(once).not.toBe(fresh);
  expect(await apply(once)).toBe(once);
});
