import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { CLI } from '../../../test/support/product';

/** Runs the built `rental-reviews` to its end. It sees no setting but those given. */
export const runCommand = (words, settings = {}, cwd = tmpdir()) =>
  new Promise((resolve) => {
    const options = { cwd, env: { PATH: process.env.PATH, ...settings } };
    execFile(process.execPath, [CLI, ...words], options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
