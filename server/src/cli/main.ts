#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../package.json';
import { loadEnvFile } from '../infra/env-file';
import { OperatorError } from '../infra/operator-error';
import { isOutage } from '../infra/outage';
import { adsCommand } from './ads';
import { backupCommand, goLiveCommand, restoreCommand } from './backup';
import { checkCommand } from './check';
import { cpiCommand } from './cpi';
import { importMapCommand } from './import-map';
import { moderatorCommand } from './moderator';
import { rebuildCommand } from './rebuild';
import { localCommand, serveCommand } from './serve';
import { statsCommand } from './stats';

program
  .name('rental-reviews')
  .description('Runs and manages a Rental Review Community server.')
  .version(version)
  .addHelpText('after', '\nSettings come from the environment, then from .env in this folder.')
  .hook('preAction', loadEnvFile)
  .addCommand(localCommand)
  .addCommand(serveCommand)
  .addCommand(checkCommand)
  .addCommand(moderatorCommand)
  .addCommand(adsCommand)
  .addCommand(statsCommand)
  .addCommand(cpiCommand)
  .addCommand(importMapCommand)
  .addCommand(rebuildCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(goLiveCommand);

await program.parseAsync().catch((error: Error) => {
  if (!(error instanceof OperatorError || isOutage(error))) throw error;
  program.error(error.message);
});
