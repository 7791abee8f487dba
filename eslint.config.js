const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const forbid = (regex, message, options) => ({ regex, message, ...options });

const NO_DEV_OR_TEST = forbid(
  '^@vault/(dev|test|bench|deploy)|^(\\.\\./)+(dev|test|bench|deploy)/',
  'Shipped code never imports dev/, test/, bench/ or deploy/.',
);
const NO_RELATIVE_WORKSPACE = forbid(
  '^(\\.\\./)+(packages|server|app|(core|crypto|protocol)/src)/',
  'Import another workspace by its package name.',
);
const NO_RUNTIME = forbid(
  '^(node:|react|expo|@react-|@expo)',
  'The packages run on every runtime, so they use none directly.',
);
const NO_DEVICE = forbid(
  '^(expo-(?!font|status-bar)|react-native-(passkeys|quick-crypto|image-picker)|@react-native-ml-kit|@react-native-community/netinfo|@nozbe)|platform/(phone|browser)',
  'Only platform/ touches the device. Use a Platform port.',
);
const NO_BYPASSING_CORE = forbid('^@vault/(crypto|protocol|server)', 'The app goes through @vault/core.');
const NO_FEATURES = forbid('/(features|shell)/', 'Only the shell knows the features.');

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_OR_TEST, NO_RELATIVE_WORKSPACE, ...patterns] }] },
  };
}

function restrictGlobals(files, ignores, names) {
  return { files, ignores: [...TEST_FILES, ...ignores], rules: { 'no-restricted-globals': ['error', ...names] } };
}

const HOST_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'process',
  'Buffer',
  'crypto',
  'fetch',
  '__DEV__',
];

module.exports = defineConfig(
  globalIgnores(['**/dist/', 'test-results/', '**/.expo/', '**/.cache/', 'dev/.data/', 'app/ios/', 'app/android/']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // Ports and props are plain objects whose methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{app,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  restrictImports(
    ['packages/{protocol,crypto}/**'],
    NO_RUNTIME,
    forbid('^@vault/', 'protocol and crypto import no workspace.'),
  ),
  restrictImports(
    ['packages/core/**'],
    NO_RUNTIME,
    forbid('^@vault/(?!protocol|crypto)', 'core imports only protocol and crypto.'),
  ),
  restrictImports(
    ['server/**', 'deploy/**'],
    forbid('^@vault/(core|app|crypto$)', 'The server never imports code that decrypts content.'),
  ),
  restrictImports(['app/**'], NO_BYPASSING_CORE),
  restrictImports(['app/src/platform/**'], NO_BYPASSING_CORE, NO_FEATURES),
  restrictImports(['app/src/shell/**'], NO_BYPASSING_CORE, NO_DEVICE),
  restrictImports(['app/src/shared/**'], NO_BYPASSING_CORE, NO_DEVICE, NO_FEATURES),
  restrictImports(
    ['app/src/features/**'],
    NO_BYPASSING_CORE,
    NO_DEVICE,
    NO_FEATURES,
    forbid('^\\.\\./[^.]', 'Features never import each other.'),
  ),
  restrictImports(['app/src/ui/**'], NO_DEVICE, forbid('^(@vault/|\\.\\./)', 'ui/ knows no domain.')),

  restrictGlobals(
    ['packages/**'],
    ['packages/core/src/system-clock.ts'],
    [...HOST_GLOBALS, 'setTimeout', 'setInterval', 'performance'],
  ),
  restrictGlobals(['app/src/**'], ['app/src/platform/**'], HOST_GLOBALS),
  {
    files: ['{packages,server/src,app/src}/**'],
    ignores: [...TEST_FILES, 'packages/core/src/system-clock.ts', 'app/src/platform/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Read the time from the clock port.',
        },
        { selector: 'Program > VariableDeclaration[kind="let"]', message: 'No module-level mutable state.' },
      ],
    },
  },
);
