import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadSqlite from '@sqlite.org/sqlite-wasm';
import sharp from 'sharp';

/** Keeps Node's own network classes, which the preset stubs, so that screens reach a real server. */
export default class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      URL,
      URLSearchParams,
    };
    this.global.sqlite = await loadSqlite();
    this.global.sharp = sharp;
    this.global.phoneFolder = mkdtempSync(join(tmpdir(), 'rental-phone-'));
  }

  async teardown() {
    rmSync(this.global.phoneFolder, { recursive: true, force: true });
    await super.teardown();
  }
}
