const fs = require('node:fs');
const path = require('node:path');
const { cacheEntry, digest } = require('./cache.cjs');

const compiler = digest([
  fs.readFileSync(module.filename, 'utf8'),
  fs.readFileSync(require.resolve('../../../babel.config.js'), 'utf8'),
  ...['babel-preset-expo', 'nativewind', 'react-native-worklets'].map(
    (name) => require(`${name}/package.json`).version,
  ),
]);

/** Babel as Metro calls it. A file that never names its platform is compiled once for both. */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const babel = require('babel-jest').createTransformer({ caller });
  const inputsOf = (source, file, { config, instrument }) => [
    compiler,
    path.relative(config.rootDir, file),
    source,
    source.includes('EXPO_OS') && platform,
    instrument,
  ];
  return {
    getCacheKey: (...file) => digest(inputsOf(...file)),
    process(...file) {
      const entry = cacheEntry(inputsOf(...file));
      return entry.read() ?? entry.write(babel.process(...file));
    },
  };
};
