const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

/** The project directories that each directory may import, besides itself and assets/. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'hooks', 'store', 'context', 'util'],
  components: ['hooks', 'store', 'context', 'util'],
  hooks: ['store', 'context', 'util'],
  context: ['store', 'util'],
  store: ['util'],
  services: ['modules', 'util'],
  modules: [],
  util: [],
};

const APP_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-calendar',
  'expo-constants',
  'expo-haptics',
  'expo-localization',
  'expo-sensors',
  'expo-splash-screen',
  'expo-system-ui',
];

const BARREL_IMPORTS = [
  'lucide-react-native',
  '@expo-google-fonts/figtree',
  'react-native-calendars',
].map((name) => ({
  name,
  message: 'Import the single module: the barrel adds megabytes to the bundle.',
}));

const LOCAL_DATE_GETTERS = [
  'getFullYear',
  'getMonth',
  'getDate',
  'getDay',
  'getHours',
  'getMinutes',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: APP_DIRECTORIES.filter((name) => name !== target && !allowed.includes(name)),
  })),
  { target: [...APP_DIRECTORIES, 'App.js', 'index.js'], from: TOOLING_DIRECTORIES },
];

function restrictImports(files, group, message) {
  const options = { paths: BARREL_IMPORTS, patterns: [{ group, message }] };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: APP_DIRECTORIES.map((name) => `${name}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array#toSorted.' },
        ...LOCAL_DATE_GETTERS.map((property) => ({
          property,
          message: 'Hermes keeps the old zone in local Date getters. Use util/time.',
        })),
      ],
    },
  },
  restrictImports(
    ['App.js', '{screens,components,hooks,store,context}/**'],
    DEVICE_LIBRARIES,
    'Only services/ imports device libraries.',
  ),
  restrictImports(
    ['util/**'],
    ['react', 'react-native*', 'expo', 'expo-*'],
    'util/ holds pure functions.',
  ),
  {
    files: ['**/*.config.js', '{plugins,scripts,bench,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/{unit,components,support}/**'], languageOptions: { globals: globals.jest } },
  // fast-check documents its default export.
  { files: ['test/**'], rules: { 'import/no-named-as-default-member': 'off' } },
]);
