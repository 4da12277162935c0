import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importRules from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'apps/mobile/phone/**'];

const phoneLibraries = [
  'axios',
  '@react-native-async-storage/*',
  'expo-{asset,calendar,clipboard,constants,crypto,document-picker,file-system}',
  'expo-{image-manipulator,image-picker,linking,network,notifications,print,secure-store,sharing,sms}',
  'react-native-{blob-util,maps,pdf,vision-camera}',
];

const layers = {
  nativeLibrary: {
    regex: `^(${phoneLibraries.map(globToRegex).join('|')})(/|$)`,
    message: 'Only an adapter imports a native library.',
  },
  modules: { regex: '(^|/)modules/', message: 'Only modules, routes and the shell use modules.' },
  shell: { regex: '(^|/)shell/', message: 'Only routes use the shell.' },
  platform: {
    regex: `^(node:|react|expo|@tandem/|(${builtinModules.join('|')})$)`,
    message: 'Core is plain TypeScript: no platform, and nothing else of ours.',
  },
};

// Iterator helpers are missing too. The ES2023 types already refuse those.
const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes, which runs the app on phones, lacks this.' }));

function globToRegex(glob) {
  return glob.replace('*', '.*').replace('{', '(').replace('}', ')').replaceAll(',', '|');
}

function forbid(files, ...patterns) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** A module reaches another only through that module's index.ts. */
function moduleBorders(workspace) {
  const modules = `${import.meta.dirname}/${workspace}/src/modules`;
  const names = readdirSync(modules);
  return names.map((name) => ({
    target: `${modules}/${name}`,
    from: modules,
    except: names.map((other) => (other === name ? name : `${other}/index.ts`)),
    message: "Reach another module through that module's index.ts.",
  }));
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'apps/mobile/{android,ios,generated}/',
  ]),
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/{src,app}/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: importRules.flatConfigs.recommended.plugins,
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': {
        typescript: {
          project: 'apps/mobile/tsconfig.json',
          extensions: ['.native.ts', '.native.tsx', '.ts', '.tsx', '.js'],
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: ['apps/mobile', 'apps/server'].flatMap(moduleBorders) },
      ],
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    // These repeat what tsc checks, and cannot follow .native and .web twins.
    files: ['apps/mobile/**'],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/core/src/**'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  forbid(['packages/core/src/**'], layers.platform),
  forbid(['apps/server/src/adapters/**'], layers.modules),
  forbid(['apps/mobile/{app,src/shell}/**'], layers.nativeLibrary),
  forbid(['apps/mobile/src/modules/**'], layers.nativeLibrary, layers.shell),
  forbid(['apps/mobile/src/theme/**'], layers.nativeLibrary, layers.modules, layers.shell),
  forbid(['apps/mobile/src/adapters/**'], layers.modules, layers.shell),
);
