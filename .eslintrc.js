const DOMAIN_DIRECTORIES = [
  'forms',
  'editor',
  'responses',
  'runner',
  'outbox',
  'checkin',
];

// A directory of src/ may import from its own layer and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['composition'],
  DOMAIN_DIRECTORIES,
  ['services'],
  ['platform', 'theme'],
  ['utils'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

// Metro does not tree-shake, so these index modules would bundle the whole package.
const INDEX_MODULES = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

// These typecheck and run in Jest, but are missing or incomplete in Hermes and React Native.
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'crypto',
  'process',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];
const UNSUPPORTED_PROPERTIES = [
  { object: 'AbortSignal' },
  { property: 'throwIfAborted' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'server', 'vendor', 'ios', '*.generated.ts'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    'no-empty': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx', './index.js'], from: './dev' },
          {
            target: toSourcePaths(LAYERS.slice(0, -2).flat()),
            from: './src/platform/native',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        'no-unused-vars': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: INDEX_MODULES },
        ],
      },
    },
    {
      files: ['App.tsx', '{src,dev,scripts,benchmarks}/**/*.{ts,mts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: [...DOMAIN_DIRECTORIES, 'services', 'composition', 'utils'].map(
        name => `src/${name}/**/*.ts`,
      ),
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [...INDEX_MODULES, 'react', 'react-native'] },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-mutable-exports': 'error',
        'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
        'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      },
    },
    { files: ['jest.setup.js', '__tests__/**'], env: { jest: true } },
  ],
};
