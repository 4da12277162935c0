const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.dirname(require.resolve('./package.json'));

module.exports = withNativeWind(getDefaultConfig(root), {
  input: path.join(root, 'global.css'),
  configPath: path.join(root, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
