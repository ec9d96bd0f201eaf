import { existsSync, readFileSync } from 'node:fs';
import { OperatorError } from './operator-error';

/** By the file's first two bytes. PowerShell's `>` writes the first of these. */
const MARKED_ENCODINGS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

const GAP = String.raw`[^\S\n]`;
const QUOTED = `(?<quote>["'\`])(?<quoted>(?:(?!\\k<quote>)[^])*)\\k<quote>`;
const BARE = String.raw`(?<bare>[^\s"'\x60“”„‘’#](?:[^\n#]*[^\s#])?)(?!#)`;
const SETTING = String.raw`(?:export${GAP}+)?(?<name>\w+)${GAP}*=${GAP}*(?:${QUOTED}|${BARE})?`;
const LINE = new RegExp(String.raw`${GAP}*(?:${SETTING}${GAP}*)?(?:#[^\n]*)?\n`, 'gy');

function decode(bytes: Buffer) {
  try {
    return new TextDecoder(MARKED_ENCODINGS[bytes.toString('hex', 0, 2)], { fatal: true }).decode(
      bytes,
    );
  } catch {
    throw new OperatorError('.env is in an unknown encoding. Save it as UTF-8.');
  }
}

/**
 * Reads every line, or names the first that it cannot. Node's parser and dotenv would pass over
 * that line in silence, and Node's also over the setting that follows a line of spaces.
 */
export function parseEnvFile(bytes: Buffer): Record<string, string> {
  const text = `${decode(bytes)}\n`.replace(/\r\n?/g, '\n');
  const settings: Record<string, string> = {};
  let understood = '';
  for (const { 0: line, groups = {} } of text.matchAll(LINE)) {
    const value = groups.quoted ?? groups.bare;
    if (groups.name && value) settings[groups.name.toUpperCase()] = value;
    understood += line;
  }
  if (understood === text) return settings;
  throw new OperatorError(
    `Line ${understood.split('\n').length} of .env cannot be read. Write a setting as NAME="value", in straight quotes, and begin a comment with #.`,
  );
}

/** Adds the current folder's `.env` to the environment, which wins even with an empty value. */
export function loadEnvFile() {
  if (existsSync('.env')) {
    for (const [name, value] of Object.entries(parseEnvFile(readFileSync('.env'))))
      process.env[name] ??= value;
  } else if (existsSync('.env.txt')) {
    throw new OperatorError('The settings were saved as .env.txt. Rename the file to .env.');
  }
}
