import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEnvFile } from '../src/infra/env-file';
import { readSettings } from '../src/infra/settings';
import { runCommand } from './support/command';
import { scratchFolder } from './support/scratch-folder';

const TEXT =
  'DATA_DIR=/srv/kiracı verileri\n\n# Who = us\nOPERATOR_NAME="Örnek #1 Şti."\nPORT=8080\n';
const SETTINGS = { DATA_DIR: '/srv/kiracı verileri', OPERATOR_NAME: 'Örnek #1 Şti.', PORT: '8080' };
const parse = (saved) => parseEnvFile(Buffer.from(saved));
const utf16 = () => Buffer.from(`\uFEFF${TEXT}`, 'utf16le');

test.each([
  ['plainly', TEXT],
  ['with a BOM', `\uFEFF${TEXT}`],
  ['as two files joined', `\uFEFF# First\n\uFEFF${TEXT}`],
  ['as UTF-16', utf16()],
  ['as big-endian UTF-16', utf16().swap16()],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with CR', TEXT.replaceAll('\n', '\r')],
  ['without a last line break', TEXT.trim()],
  ['indented', TEXT.replace(/^/gm, ' \t')],
  ['with trailing spaces', TEXT.replace(/$/gm, ' \u00A0')],
  ['with spaces around =', TEXT.replaceAll('=', ' = ')],
  ['with comments after values', TEXT.replace(/$/gm, ' # it\'s "so"')],
  ['for a shell', TEXT.replace(/^(?=\w)/gm, 'export  ').replaceAll('"', "'")],
  ['in lower case', TEXT.replace('DATA_DIR', 'data_dir')],
  ['with a setting changed further down', `PORT=1\n${TEXT}`],
  ['above the example', TEXT + readFileSync('.env.example', 'utf8')],
])('.env saved %s is read whole', (_way, saved) => {
  expect(parse(saved)).toEqual(SETTINGS);
});

test.each([
  'DATA_DIR=“/srv/secret”',
  'DATA_DIR="/srv/secret',
  'DATA_DIR=/srv/secret#1',
  'DATA_DIR: /srv/secret',
  'set DATA_DIR=/srv/secret',
  'DATA_DİR=/srv/secret',
  'the rest of a wrapped secret',
])('the line %s is refused by its number, and not repeated', (line) => {
  expect(() => parse(`A="two\nlines"\n${line}\nPORT="1"`)).toThrow(/^Line 3 of .env(?!.*secret)/);
});

test('an encoding that cannot be told is refused', () => {
  expect(() => parse(Buffer.from('OPERATOR_NAME=Örnek', 'latin1'))).toThrow('Save it as UTF-8');
});

test('quotes keep any value as it is', () => {
  const unit = fc.constantFrom(...`a #=$'\`\\n\nş`);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (value) => {
      expect(parse(`A="${value}"\nB=1`)).toEqual({ A: value, B: '1' });
    }),
  );
});

test('\\n breaks the line in an address, but not in a path', () => {
  const settings = readSettings(parse('DATA_DIR="C:\\new"\nOPERATOR_ADDRESS="Moda\\nİstanbul"'));
  expect(settings.DATA_DIR).toContain('C:\\new');
  expect(settings.OPERATOR_ADDRESS).toBe('Moda\nİstanbul');
});

const folder = scratchFolder();

test('the command reads .env, and notices one that an editor named .env.txt', async () => {
  writeFileSync(join(folder, '.env.txt'), '');
  expect((await runCommand(['local'], {}, folder)).stderr).toContain('Rename the file');
  writeFileSync(join(folder, '.env'), '\uFEFFPORT=none');
  expect((await runCommand(['local'], {}, folder)).stderr).toContain('PORT must be');
  expect(readdirSync(folder)).toEqual(['.env', '.env.txt']);
});
