import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The text of each file that was handed to another app. */
export const sharedTexts = [];

export const shareAsync = async (uri) =>
  void sharedTexts.push(readFileSync(fileURLToPath(uri), 'utf8'));
