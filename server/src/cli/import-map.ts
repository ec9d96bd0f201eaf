import { Command } from 'commander';

export const importMapCommand = new Command('import-map');
