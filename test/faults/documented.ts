import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The block in this language that operators are told to copy. */
export const documented = (language) =>
  readFileSync('docs/operations.md', 'utf8').split(`\`\`\`${language}\n`)[1].split('```')[0];

export function verifySystemdUnit() {
  const folder = mkdtempSync(join(tmpdir(), 'rental-systemd-'));
  const unit = join(folder, 'rental-reviews.service');
  writeFileSync(unit, documented('ini'));
  const { error, status, stderr } = spawnSync('systemd-analyze', [
    'verify',
    '--recursive-errors=no',
    unit,
  ]);
  rmSync(folder, { recursive: true });
  assert.equal(status, 0, String(error ?? stderr));
  // An unknown key or value is only warned of.
  assert.doesNotMatch(String(stderr), /rental-reviews/);
}
