const fs = require('node:fs');
const path = require('node:path');
const { cacheEntry } = require('./cache.cjs');

const app = path.dirname(require.resolve('../../../package.json'));

function sourcesIn(folder) {
  const names = fs.readdirSync(path.join(app, folder), { recursive: true });
  return names.filter((name) => /\.tsx?$/.test(name)).map((name) => path.join(folder, name));
}

/** The steps, and the options, of `withNativeWind` in metro.config.js. */
async function compile(platform) {
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { tailwindCli } = require('nativewind/dist/metro/tailwind');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform,
    input: path.join(app, 'global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** The app's classes, as the bundle for this platform holds them. */
exports.compiledStyles = async (platform) => {
  const files = ['global.css', 'tailwind.config.ts', ...sourcesIn('app'), ...sourcesIn('src')];
  const entry = cacheEntry([
    platform,
    require('nativewind/package.json').version,
    ...files.map((file) => fs.readFileSync(path.join(app, file), 'utf8')),
  ]);
  return entry.read() ?? entry.write(await compile(platform));
};
