import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { expect, test } from 'vitest';

const FEATURES = 'server/src/features';
const featureOf = (path) => path.split(sep)[0];

/** Each match of a pattern's group in the features' source, with the file that holds it. */
const findAll = (pattern) =>
  readdirSync(FEATURES, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .flatMap((file) =>
      [...readFileSync(join(FEATURES, file), 'utf8').matchAll(pattern)].map(([, found]) => ({
        file,
        found,
      })),
    );

function group(pairs) {
  const groups = {};
  for (const [key, value] of pairs) (groups[key] ??= new Set()).add(value);
  return groups;
}

test('features import each other in no circle', () => {
  const imports = group(
    findAll(/(?:from |import\()'(\.[^']*)'/g)
      .map(({ file, found }) => [featureOf(file), featureOf(join(dirname(file), found))])
      .filter(([from, to]) => from !== to),
  );
  const circlesFrom = (path) =>
    [...(imports[path.at(-1)] ?? [])].flatMap((next) => {
      if (next === path[0]) return [[...path, next].join(' → ')];
      return path.includes(next) ? [] : circlesFrom([...path, next]);
    });

  expect(imports.reviews).toContain('cases');
  expect(Object.keys(imports).flatMap((feature) => circlesFrom([feature]))).toEqual([]);
});

test('each table is written by one feature', () => {
  const writers = group(
    [
      ...findAll(/(?:insertInto|updateTable|deleteFrom)\('(\w+)/g),
      ...findAll(/(?:insert into|delete from|update(?= \w+ set)) (\w+)/g),
    ].map(({ file, found }) => [found.replaceAll('_', '').toLowerCase(), featureOf(file)]),
  );

  expect(writers.notifications).toContain('notifications');
  expect(Object.entries(writers).filter(([, features]) => features.size > 1)).toEqual([]);
});
