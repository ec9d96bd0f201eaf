// eslint-disable-next-line @typescript-eslint/no-require-imports -- the app's folder is CommonJS
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Lets our `allowBackup: false` win. Gradle otherwise stops at any library that allows backups. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['tools:replace'] = 'android:allowBackup';
    return mod;
  });
