const DEV_IMPORTS = {
  group: ['~dev/*', '~support/*', '**/dev/*', '**/__tests__/*'],
  message: 'Production code receives stand-ins from a dev entry point.',
};
const ADAPTER_IMPORTS = {
  group: ['~adapters/*', '~server/*'],
  message: 'Only entry points import adapters. Call useAdapters() instead.',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Only src/services imports firebase.',
};
const UI_IMPORTS = {
  group: ['~components/*', '~hooks/*', '~routes/*', '~screens/*'],
  message: 'Imports go one way: screens, hooks, redux, services.',
};
const STORE_IMPORTS = {
  group: ['~redux/*', '~services/*', 'react-redux'],
  message: 'Screens and components reach the store through a hook.',
};
const PROJECT_IMPORTS = {
  group: ['~*', '**/src/*', 'node:*', 'firebase*'],
  message: 'functions/domain has no I/O and no project dependencies.',
};

// Metro does not tree-shake, so a package root would be bundled whole.
const PACKAGE_ROOTS = ['date-fns', 'lucide-react-native', 'zod'].map(name => ({
  name,
  message: 'Import a subpath, such as date-fns/format or zod/v3.',
}));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {paths: PACKAGE_ROOTS, patterns}],
});

// Node has these APIs, so no test would catch their use on the phone.
const MISSING_ON_HERMES = 'Hermes does not implement this API.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'Iterator', 'TextDecoder', 'structuredClone'].map(name => ({
      name,
      message: MISSING_ON_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    {object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES},
    {object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES},
    {property: 'toSorted', message: MISSING_ON_HERMES},
    {property: 'formatToParts', message: MISSING_ON_HERMES},
  ],
};

const APP_IMPORTS = [DEV_IMPORTS, ADAPTER_IMPORTS, FIREBASE_IMPORTS];

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['!.*.js', 'build/'],
  rules: {
    curly: 'error',
    'react/react-in-jsx-scope': 'off',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      // Codegen specs have type annotations, on which the default parser fails.
      files: ['src/adapters/specs/**'],
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {configFile: false, parserOpts: {plugins: ['flow']}},
      },
    },
    {
      files: ['__tests__/**', 'bench/**', 'dev/**', 'functions/src/**'],
      env: {node: true},
    },
    {files: ['web/**'], env: {browser: true}},
    {
      files: ['index.js', 'functions/**', 'web/**'],
      excludedFiles: ['dev/**', '__tests__/**', 'bench/**'],
      rules: restrictImports(DEV_IMPORTS),
    },
    {
      files: ['functions/domain/**'],
      rules: {...HERMES_RULES, ...restrictImports(PROJECT_IMPORTS)},
    },
    {
      files: ['src/**'],
      rules: {...HERMES_RULES, ...restrictImports(...APP_IMPORTS)},
    },
    {
      files: ['src/components/**', 'src/routes/**', 'src/screens/**'],
      rules: restrictImports(...APP_IMPORTS, STORE_IMPORTS),
    },
    {
      files: ['src/redux/**'],
      rules: restrictImports(...APP_IMPORTS, UI_IMPORTS),
    },
    {
      files: ['src/services/**'],
      rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS, UI_IMPORTS),
    },
  ],
};
