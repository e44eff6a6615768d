const PLATFORM_IMPORTS = {
  group: [
    'teyura-*',
    '**/libs/**',
    '**/dev/**',
    '**/test/**',
    'react-native-mmkv',
    'react-native-nitro-*',
    'react-native-vision-camera',
  ],
  message: 'src/ receives platform modules from its entry point. Use an interface in src/native.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-*'],
  message: 'Stores and the layers below them run without React.',
};

/** Directories of src/, highest first. A layer imports only from itself and the layers below. */
const LAYERS = [
  {directories: ['navigation', 'extension'], usesReact: true},
  {directories: ['screens'], usesReact: true},
  {directories: ['components', 'hooks', 'theme', 'i18n'], usesReact: true},
  {directories: ['store'], usesReact: false},
  {directories: ['services'], usesReact: false},
  {directories: ['native'], usesReact: true},
  {directories: ['storage'], usesReact: false},
  {directories: ['config', 'types'], usesReact: false},
];

function createLayerOverride(layer, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flatMap(higher => higher.directories);
  const upwardImports = higherDirectories.map(directory => ({
    group: [`@/${directory}`],
    message: 'Imports point down the layers listed in .eslintrc.js.',
  }));
  const patterns = [
    PLATFORM_IMPORTS,
    ...upwardImports,
    ...(layer.usesReact ? [] : [REACT_IMPORTS]),
  ];
  return {
    files: layer.directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['build/', 'ios/', 'vendor/', 'test-results/', '**/nitrogen/generated/'],
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser', plugins: ['@typescript-eslint']},
    {files: ['*.ts', '*.tsx', '*.mts'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      // These directories handle MIDI bytes and draw DOM elements.
      files: ['{dev,test,bench,scripts}/**/*.{js,ts,tsx}'],
      env: {browser: true, node: true},
      rules: {'no-bitwise': 'off', 'react-native/no-inline-styles': 'off'},
    },
    ...LAYERS.map(createLayerOverride),
  ],
};
