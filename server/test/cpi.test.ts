import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import shipped from '@rental/data/cpi.json';
import { missingMonths } from '@rental/domain';
import { blankDataDir } from '../../test/support/data-dir';
import { readMonth } from '../src/features/cpi/cells';
import { importCpi } from '../src/features/cpi/import-cpi';
import { readDownload } from '../src/features/cpi/read-download';
import { runCommand } from './support/command';
import { cpiDownload, laterMonths } from './support/cpi-download';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const server = await testServer();
afterEach(() => server.db.deleteFrom('cpiMonths').execute());

const path = join(scratchFolder(), 'tüfe.csv');
const [next, afterNext] = laterMonths(2, 1.5);
const months = [...shipped.slice(-2), next];
const download = cpiDownload(months);

const served = async (input = {}) => (await server.visitor.call('listCpi', input)).items;

function load(content) {
  writeFileSync(path, content);
  return importCpi(server.db, path);
}

test('an empty server gives the shipped index, and an import adds to it or corrects it', async () => {
  expect(await served()).toEqual(shipped);
  expect(await load(download)).toEqual([{ is: next }]);
  expect(await load(download)).toEqual([]);
  expect(await served()).toEqual([...shipped, next]);

  const corrected = { ...next, index: Math.round(next.index + 1) };
  expect(await load(cpiDownload([corrected]))).toEqual([{ was: next, is: corrected }]);
  expect(await served({ from: next.month })).toEqual([corrected]);
});

test('figures that a spreadsheet cut to two decimals are no change', async () => {
  const cut = shipped.map((each) => ({ ...each, index: each.index.toFixed(2) }));
  expect(await load(cpiDownload(cut))).toEqual([]);
});

const WINDOWS_1254 = { ğ: 'ð', ı: 'ý', ş: 'þ' };
const plain = download.slice(1).replaceAll('"', '');

test.each(
  Object.entries({
    'in the Turkish Windows code page': Buffer.from(
      plain.replace(/[ğış]/g, (letter) => WINDOWS_1254[letter]),
      'latin1',
    ),
    'as UTF-16 with tabs': Buffer.from(`\uFEFF${plain.replaceAll(';', '\t')}`, 'utf16le'),
    'with commas and quoted figures': download.replaceAll(';', ','),
    'with commas and decimal points': plain.replaceAll(',', '.').replaceAll(';', ','),
    'with a title and empty rows': `sep=;\nTÜFE;;\n\n${plain.replaceAll('\r\n', '\n;;;;;\n')}`,
    'with padded cells and decomposed letters': plain.replaceAll(';', ' ; ').normalize('NFD'),
    'in capitals': plain.toLocaleUpperCase('tr'),
    'with dates for months': plain.replace(/;(\d{4})-(\d\d);/g, ';1.$2.$1;'),
  }),
)('the download is read %s', (_name, content) => {
  expect(readDownload(Buffer.from(content))).toEqual(months);
});

test('a month is read however a spreadsheet wrote it, and never guessed', () => {
  const february = '2026-02 2026-02-01 2026/2 1.02.2026 2/1/26 02.2026 Şub.26 �ub.26 Feb-26 46054';
  for (const cell of [...february.split(' '), 'Şubat 2026', '01.02.2026 00:00'])
    expect(readMonth(cell), cell).toBe('2026-02');
  for (const cell of ['', '2026', '2026-13', '3/2/2026', 'soon 2026'])
    expect(readMonth(cell), cell).toBeNull();
});

test.each([
  ['no row has the headings', ''],
  ['no row has the headings', '<!doctype html><title>Hata</title>'],
  ['It has no "Endeks" row', cpiDownload([])],
  ['cannot be read as CSV', download.slice(0, -7)],
  ['filtered or cut short', download.slice(0, download.lastIndexOf('"Türkiye"'))],
  ['Line 2: "yok" is not a number', cpiDownload([{ ...next, index: 'yok' }])],
  ['Line 2: "2026" is not a month', cpiDownload([{ ...next, month: '2026' }])],
  ['a second, different "Endeks"', cpiDownload([next, { ...next, index: 150 }])],
  [`${next.month} is missing`, cpiDownload([afterNext])],
  ['would jump from', cpiDownload([next, { ...afterNext, index: 14_663 }])],
  ['would jump from', cpiDownload([{ ...next, index: 0 }])],
  ['average of 3.1%', cpiDownload([{ ...next, twelveMonthAverage: 3.1 }])],
])('a bad file changes nothing: %s', async (reason, content) => {
  await expect(load(content)).rejects.toThrow(reason);
  expect(await served()).toEqual(shipped);
});

test(
  'the commands show what is behind, what changed and what is held',
  { timeout: 120_000 },
  async () => {
    const settings = { DATA_DIR: blankDataDir() };
    const behind = missingMonths(shipped, new Date()).length > 0;
    const checked = await runCommand(['check'], settings);
    expect(/price index is \d+ months? behind/.test(checked.stdout)).toBe(behind);

    writeFileSync(path, download);
    expect(await runCommand(['cpi', 'import', path], settings)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(`Added ${next.month}: index ${next.index}`),
    });
    const { stdout } = await runCommand(['cpi', 'list'], settings);
    expect(stdout).toMatch(/2026-11 +142\.33 +31\.13%/);
    expect(stdout).toContain(`\n${next.month} `);
    rmSync(settings.DATA_DIR, { recursive: true });
  },
);
