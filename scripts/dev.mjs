import { concurrently } from 'concurrently';
import { copyMapFiles } from './build-web.mjs';

copyMapFiles();

const { PORT = '3000', EXPO_PUBLIC_API_URL = `http://127.0.0.1:${PORT}` } = process.env;

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false server/src/cli/main.ts local' },
    { name: 'app', command: 'node scripts/expo.mjs start', env: { EXPO_PUBLIC_API_URL } },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
