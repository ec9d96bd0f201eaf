// eslint-disable-next-line @typescript-eslint/no-require-imports -- the app's folder is CommonJS
const { withAppBuildGradle } = require('expo/config-plugins');

const GRADLE = `
configurations.configureEach {
    exclude module: 'TAndroidLame'
    exclude module: 'jlayer'
}
`;

/**
 * react-native-compressor brings an MP3 encoder (GPL) and decoder (LGPL), which only its audio class
 * loads. It still compiles against them, but they stay out of the app.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE)) mod.modResults.contents += GRADLE;
    return mod;
  });
