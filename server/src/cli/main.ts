#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { OperatorError } from '../infra/operator-error';
import { openServices } from '../infra/services';
import { readSettings } from '../infra/settings';
import { moderatorCommand } from './moderator';
import { adsCommand } from './ads';
import { importMapCommand } from './import-map';
import { runServer } from './run-server';

if (existsSync('.env')) process.loadEnvFile();

program.name('rental-reviews').description('Runs and manages a Rental Review Community server.');

program
  .command('local')
  .description('serve the API and web app on this computer; needs no settings')
  // Request lines would bury the sign-in codes.
  .action(async () =>
    runServer(await openServices(readSettings({ LOG_LEVEL: 'warn', ...process.env }))),
  );

program.addCommand(moderatorCommand).addCommand(adsCommand).addCommand(importMapCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
