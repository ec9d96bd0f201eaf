// eslint-disable-next-line @typescript-eslint/no-require-imports -- the app's folder is CommonJS
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;

const SWIFT = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** Keeps the folder with the database and the drafts' files out of iOS backups. Expo has no setting for it. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const delegate = mod.modResults;
    if (!LAUNCH.test(delegate.contents)) throw new Error('AppDelegate.swift has no launch method.');
    if (!delegate.contents.includes(SWIFT))
      delegate.contents = delegate.contents.replace(LAUNCH, (opening) => opening + SWIFT);
    return mod;
  });
