import { Command } from 'commander';

export const adsCommand = new Command('ads');
