const nativeOnlyPackages = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  '@wuba/react-native-echarts',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-share',
];

const shippedCode = ['./App.tsx', './index.js', './src'];
const toSourcePaths = directories => directories.map(name => `./src/${name}`);

/** Forbids the `src` directories in `targets` to import those in `sources`. */
function createZone(targets, sources) {
  return {
    target: toSourcePaths(targets),
    from: toSourcePaths(sources),
    message:
      'Imports point one way: screen → component or hook → store, service or api → platform interface.',
  };
}

const importZones = [
  {
    target: shippedCode,
    from: ['./dev', './test'],
    message: 'Shipped code must not import from dev/ or test/.',
  },
  {
    target: [
      './App.tsx',
      './dev/**',
      './src/!(platform)/**',
      './src/platform/*',
    ],
    from: './src/platform/native',
    message: 'Only index.js imports the native adapters.',
  },
  createZone(['components', 'hooks'], ['screens']),
  createZone(['api', 'services', 'store'], ['components', 'hooks', 'screens']),
  createZone(
    ['i18n', 'platform', 'theme', 'utils'],
    ['components', 'hooks', 'screens', 'services', 'store'],
  ),
];

const colorLiteralRule = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Define colours in src/theme.',
};

const webBranchRule = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Pass browser stand-ins through the Platform interface.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/out',
    '/server',
    '/coverage',
    '/vendor',
    '/src/api/generated.ts',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: importZones},
    ],
    'no-console': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'no-warning-comments': 'error',
    'react-hooks/exhaustive-deps': 'error',
    // React Navigation's options take render functions.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-syntax': ['error', colorLiteralRule, webBranchRule],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': ['error', webBranchRule]},
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: nativeOnlyPackages,
                message:
                  'Only src/platform/native imports native-only libraries.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    {files: ['test/e2e/**'], rules: {'no-empty-pattern': 'off'}},
  ],
};
