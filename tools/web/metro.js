const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repository = path.resolve(__dirname, '../..');
const outputFolders = ['.cache', '.texts', 'dist', 'test-results', 'playwright-report'];

/** Expo's own settings, for a project anywhere in this repository. */
exports.plainMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repository];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...outputFolders.map(
      (folder) => new RegExp(`^${RegExp.escape(path.join(repository, folder))}($|[\\\\/])`),
    ),
  ];
  // Compiled modules can hold a checkout's paths, and the default cache is shared by the machine.
  config.cacheStores = ({ FileStore }) => [
    new FileStore({ root: path.join(repository, '.cache/metro') }),
  ];
  return config;
};

/** For the app and the dev project alike. */
exports.createMetroConfig = (projectRoot) => {
  const config = exports.plainMetroConfig(projectRoot);
  // A module then runs when it is first used, and launch pays only for what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
