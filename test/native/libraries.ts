import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expo } from './prebuild';

const autolinking = (command, platform) =>
  JSON.parse(expo('autolinking', [command, '--platform', platform, '--json']));

/** Gives a search by name among the files of every library that a release build links. */
export function libraryFiles(platform) {
  const expoModules = autolinking('resolve', platform === 'ios' ? 'apple' : platform)
    .modules.filter(({ debugOnly }) => !debugOnly)
    .flatMap(({ pods, projects }) => pods ?? projects)
    .map(({ podspecDir, sourceDir }) => podspecDir ?? sourceDir);
  const others = Object.values(autolinking('react-native-config', platform).dependencies)
    .map(({ platforms }) => platforms[platform])
    .map(({ sourceDir, podspecPath }) => sourceDir ?? dirname(podspecPath));

  const files = [...new Set([...expoModules, ...others])].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((path) => !/(^|\/)(node_modules|Tests|build)\//.test(path))
      .map((path) => join(folder, path)),
  );
  return (pattern) => {
    const found = files.filter((path) => pattern.test(path));
    if (found.length === 0) throw new Error(`No library has a file that matches ${pattern}.`);
    return found;
  };
}
