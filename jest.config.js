const [moduleResolverPlugin] = require('./babel.config').plugins;

// These dependencies of the server are published only as ES modules.
const SERVER_ESM_PACKAGES =
  'jose|fontkit|linebreak|brotli|dfa|unicode-properties|unicode-trie|archiver|zip-stream|compress-commons|crc32-stream|is-stream';

// These dependencies of the app are published as untransformed source.
const APP_SOURCE_PACKAGES =
  '@react-native[^/]*|react-native[^/]*|@react-navigation|@shopify/flash-list|@notifee|gifted-charts-core|standard-navigation';

const NODE_TRANSFORM = [
  'babel-jest',
  {
    configFile: false,
    presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
    plugins: [moduleResolverPlugin, 'transform-import-meta'],
  },
];

module.exports = {
  testTimeout: 60000,
  // The emulators and Chromium need the other half of the cores.
  maxWorkers: '50%',
  // The Firebase SDK keeps timers for connections that a test has dropped.
  forceExit: true,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{domain,functions,pages,rules,web}/**/*.test.js',
      ],
      transform: {'\\.js$': NODE_TRANSFORM},
      transformIgnorePatterns: [`node_modules/(?!(?:${SERVER_ESM_PACKAGES})/)`],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/{acceptance,app}/**/*.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/app/setupPhoneTests.js',
      ],
      transform: {
        [`/(?:functions/src|node_modules/(?:${SERVER_ESM_PACKAGES}))/.+\\.js$`]:
          NODE_TRANSFORM,
      },
      transformIgnorePatterns: [
        `node_modules/(?!(?:${APP_SOURCE_PACKAGES}|${SERVER_ESM_PACKAGES})/)`,
      ],
    },
  ],
};
