// npm runs this after every install. Only an install from a git URL, which runs it on behalf of
// another project, needs the build.
import { realpathSync } from 'node:fs';
import { ROOT, run } from './run.mjs';

if (realpathSync(process.env.npm_config_local_prefix ?? ROOT) !== realpathSync(ROOT))
  run(process.execPath, ['scripts/ensure.mjs', 'packages', 'server', 'web']);
