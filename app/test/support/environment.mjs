import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadSqlite from '@sqlite.org/sqlite-wasm';
import sharp from 'sharp';

/** For what is too slow to set up again for each test file. */
const keptByWorker = {};

/** Keeps Node's own network classes, which the preset stubs, so that screens reach a real server. */
export default class Environment extends ReactNativeEnvironment {
  /** They end with the file, as an app's do with the app. A toast's or a cache's would keep Jest waiting. */
  timers = [];

  async setup() {
    await super.setup();
    for (const start of [setTimeout, setInterval]) {
      this.global[start.name] = (...given) => {
        const timer = start(...given);
        this.timers.push(timer);
        return timer;
      };
    }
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
    this.global.keptByWorker = keptByWorker;
    this.global.sharp = sharp;
    this.global.phoneFolder = mkdtempSync(join(tmpdir(), 'rental-phone-'));
  }

  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    rmSync(this.global.phoneFolder, { recursive: true, force: true });
    await super.teardown();
  }
}
