// eslint-disable-next-line @typescript-eslint/no-require-imports -- the app's folder is CommonJS
const config = require('expo/metro-config').getDefaultConfig(__dirname);

// The server's address is compiled in, and Metro's cache would otherwise keep an earlier one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

// Checkouts share the cache, but a DOM component's compiled form holds its own absolute path.
config.cacheVersion += ` ${config.projectRoot}`;

module.exports = config;
