import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadSqlite from '@sqlite.org/sqlite-wasm';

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
  }
}
