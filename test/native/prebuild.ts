import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Inside the checkout, so that the app's packages are found. */
export const PROJECT = resolve('.cache/prebuild');
export const HOST = 'reviews.rental.test';

export const read = (...path) => readFileSync(join(...path), 'utf8');

export const expo = (program, args, settings = {}) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', program), ...args], {
    cwd: PROJECT,
    env: {
      PATH: process.env.PATH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
    stdio: 'pipe',
  });

/** Generates the Xcode and Gradle projects of a store build, which needs neither SDK. */
export function setup() {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join('app', name), join(PROJECT, name), { recursive: true });
  expo('cli', ['prebuild', '--no-install'], {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_API_URL: `https://${HOST}`,
    GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
  });
}
