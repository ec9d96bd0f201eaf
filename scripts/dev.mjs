import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { loadEnvFile } from '../server/src/infra/env-file.ts';
import { copyMapFiles } from './build-web.mjs';

copyMapFiles();

loadEnvFile();

/** A phone reaches a server that listens on the network by this computer's address there. */
function serverHost(host) {
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const {
  HOST,
  PORT,
  EXPO_PUBLIC_API_URL = `http://${serverHost(HOST) || '127.0.0.1'}:${PORT || 3000}`,
} = process.env;

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false server/src/cli/main.ts local' },
    { name: 'app', command: 'node scripts/expo.mjs start', env: { EXPO_PUBLIC_API_URL } },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
