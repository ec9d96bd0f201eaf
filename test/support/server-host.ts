import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { spawnProgram } from '../../scripts/launch';
import { FROM_SOURCE } from './from-source';

/**
 * A process that runs one test's server after another's. A new process for each would spend
 * longer on loading its libraries and compiling Postgres than the test takes.
 */
export function startServerHost() {
  const program = spawnProgram([...FROM_SOURCE, resolve('test/support/serve-in-turn.ts')], {});
  // It ends by itself when its input does.
  program.unref();

  async function serve(settings) {
    const turn = randomUUID();
    program.input.write(`${JSON.stringify({ turn, settings })}\n`);
    return {
      url: await program.printed((output) => new RegExp(`${turn} (.*)\n`).exec(output)?.[1]),
      printed: (find) => program.printed((output) => find(output.split(turn).at(-1))),
      stop: () => serve(null),
    };
  }

  return { start: serve };
}
