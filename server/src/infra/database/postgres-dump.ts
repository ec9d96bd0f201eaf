import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { OperatorError } from '../operator-error';

const PASSWORD_IN_URL = /(?<=^\w+:\/\/[^:/]*):[^/]*(?=@)/;

export async function dumpPostgres(url: string, options: string[], file: string) {
  // Every user of the computer can read a command line, so the password goes another way.
  const env = { ...process.env, PGPASSWORD: new pg.Client(url).password ?? undefined };
  const target = [`--file=${file}`, `--dbname=${url.replace(PASSWORD_IN_URL, '')}`];
  await promisify(execFile)('pg_dump', [...options, ...target], { env }).catch(
    ({ code, stderr }: ExecFileException) => {
      throw new OperatorError(
        code === 'ENOENT'
          ? "A backup needs pg_dump on PATH, of the database server's version or later."
          : stderr,
      );
    },
  );
}
