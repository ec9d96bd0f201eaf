import { Command } from 'commander';
import { STATEMENT_TIMEOUT } from '../infra/database/timeouts';
import { openServices } from '../infra/services';
import { PRODUCTION_SETTINGS, readSettings, type Settings } from '../infra/settings';
import { runServer } from './run-server';

const serve = async (settings: Settings) =>
  runServer(await openServices(settings, { statementTimeout: STATEMENT_TIMEOUT }));

export const localCommand = new Command('local')
  .description('serve the API and web app on this computer; needs no settings')
  // Request lines would bury the sign-in codes.
  .action(() =>
    serve(readSettings({ ...process.env, LOG_LEVEL: process.env.LOG_LEVEL || 'warn' })),
  );

export const serveCommand = new Command('serve')
  .description(`serve in production; needs ${PRODUCTION_SETTINGS.join(', ')}`)
  .action(() => serve(readSettings(process.env, PRODUCTION_SETTINGS)));
