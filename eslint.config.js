const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCTION_DIRECTORIES = ['app', 'ui', 'state', 'core', 'device', 'theme'];

/** What each directory may import besides itself. */
const ALLOWED_IMPORTS = {
  app: ['ui', 'state', 'theme', 'core'],
  ui: ['state', 'theme', 'core'],
  state: ['theme', 'core'],
  core: [],
  theme: [],
  device: ['ui', 'state', 'theme', 'core'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: `./${directory}`,
  from: [...PRODUCTION_DIRECTORIES, 'dev', 'test', 'scripts']
    .filter((other) => other !== directory && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

const entryPointZone = { target: ['./index.ts', './registerApp.tsx'], from: ['./dev', './test'] };

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.local/',
    'android/',
    'ios/',
    'core/api/generated/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, entryPointZone] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            'phosphor-react-native',
            '@expo-google-fonts/figtree',
            '@expo-google-fonts/noto-sans-devanagari',
          ].map((name) => ({
            name,
            message: 'The package root bundles every icon or font; import one subpath.',
            allowTypeImports: true,
          })),
          patterns: [
            {
              regex: '^react-native-paper$',
              importNames: ['MD3DarkTheme', 'MD3LightTheme'],
              message: "Paper's Babel plugin cannot map it, so it bundles every component.",
            },
          ],
        },
      ],
      // Flags the documented default imports of fast-check, dayjs and axios.
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Visible text must be translated.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
