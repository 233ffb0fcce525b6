/** Top-level directories. Each may import only those after it. */
const LAYERS = [
  'screens',
  'components',
  'theme',
  'contexts',
  'store',
  'services',
  'model',
  'music',
];

const UNSHIPPED_DIRECTORIES = ['__tests__', 'bench', 'dev', 'e2e'];
const REACT_PACKAGES = ['react', 'react-native', 'react-redux'];

/** Imports that a layer may not use, besides the layers above it. */
const EXTRA_RESTRICTIONS = {
  components: { directories: ['store'], packages: ['react-redux'] },
  model: { packages: REACT_PACKAGES },
  music: { packages: REACT_PACKAGES },
};

const INTL_PROPERTIES_MISSING_IN_HERMES = [
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

const NESTED_PREFIXES = ['..', '../..', '../../..', '../../../..'];

function restrictImports({
  directories = [],
  packages = [],
  prefixes = NESTED_PREFIXES,
}) {
  const group = [...UNSHIPPED_DIRECTORIES, ...directories].flatMap(directory =>
    prefixes.map(prefix => `${prefix}/${directory}`),
  );
  const message = `Imports point down (${LAYERS.join(' > ')}), and shipped code imports no test or dev code.`;
  return {
    'no-restricted-imports': [
      'error',
      { paths: packages, patterns: [{ group, message }] },
    ],
  };
}

function createLayerOverride(layer, index) {
  const { directories = [], packages } = EXTRA_RESTRICTIONS[layer] ?? {};
  const upperLayers =
    index === 0 ? [] : ['navigation', ...LAYERS.slice(0, index)];
  return {
    files: [`${layer}/**`],
    rules: restrictImports({
      directories: ['App', ...upperLayers, ...directories],
      packages,
    }),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '!.*.js',
    '/android/',
    '/build/',
    '/ios/',
    '/server/',
    '/services/api/schema.d.ts',
    '/services/device/pdf/viewerHtml.js',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
        // Allows `const Row = memo(function Row() {})`.
        '@typescript-eslint/no-shadow': [
          'error',
          { ignoreOnInitialization: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*'],
      // pdfViewer/ runs in a WebView.
      excludedFiles: [...UNSHIPPED_DIRECTORIES, 'pdfViewer'].map(
        directory => `${directory}/**`,
      ),
      rules: {
        // The phone has no DOM.
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...INTL_PROPERTIES_MISSING_IN_HERMES.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
      },
    },
    {
      files: ['./App.tsx', './index.js'],
      rules: restrictImports({ prefixes: ['.'] }),
    },
    { files: ['navigation/**'], rules: restrictImports({}) },
    ...LAYERS.map(createLayerOverride),
  ],
};
