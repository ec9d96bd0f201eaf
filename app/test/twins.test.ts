import { readdirSync } from 'node:fs';

// Metro tries each extension in turn, so on the web `x.ts` would win over `x.web.tsx`.
test('each web twin has the extension of its phone file', () => {
  const sources = [...readdirSync('app/src', { recursive: true })];
  const twins = sources.filter((path) => path.includes('.web.'));
  expect(twins).not.toEqual([]);
  expect(twins.filter((path) => !sources.includes(path.replace('.web.', '.')))).toEqual([]);
});
