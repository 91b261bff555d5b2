const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const expo = require('eslint-config-expo/flat');

/** What each folder that ships may import besides itself. */
const MAY_IMPORT = {
  app: ['features'],
  features: ['context', 'components', 'hooks', 'services', 'theme'],
  components: ['context', 'hooks', 'services', 'theme'],
  hooks: ['context', 'services', 'theme'],
  context: ['services', 'theme'],
  adapters: ['services'],
  services: [],
  theme: [],
};
const SHIPPED = Object.keys(MAY_IMPORT);
const TOOLING = ['dev', 'test', 'bench', 'scripts', 'plugins'];
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];
const within = (folders) => folders.map((folder) => `${folder}/**`);

const zones = [
  ...SHIPPED.map((folder) => ({
    target: folder,
    from: [...SHIPPED, ...TOOLING].filter((other) => other !== folder && !MAY_IMPORT[folder].includes(other)),
    message: 'Imports run downward. See docs/architecture.md.',
  })),
  ...readdirSync(`${__dirname}/features`).map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature],
    message: 'A feature never imports a sibling. Move the shared part to components/ or hooks/.',
  })),
  { target: 'index.ts', from: TOOLING },
  { target: 'Rowloupe.tsx', from: [...TOOLING, 'adapters'] },
];

const deviceModules = {
  regex:
    '^expo-(clipboard|crypto|document-picker|file-system|haptics|linking|print|sharing|splash-screen|sqlite|system-ui)',
  message: 'Only adapters/ import device modules. Use the Device interface.',
};
const iconSets = {
  name: '@expo/vector-icons',
  message: 'Import @expo/vector-icons/Ionicons: the index ships every font.',
};
const missingOnHermes = ['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', '.cache/', 'android/', 'ios/', 'test-results/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: [...within(SHIPPED), 'index.ts', 'Rowloupe.tsx'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-imports': ['error', { paths: [iconSets], patterns: [deviceModules] }],
    },
  },
  { files: ['adapters/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@shopify)', message: 'Services are plain TypeScript.' }] },
      ],
    },
  },
]);
