import { Command } from 'commander';

export const moderatorCommand = new Command('moderator');
