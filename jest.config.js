const [moduleResolverPlugin] = require('./babel.config').plugins;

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
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{domain,functions,pages,rules,web}/**/*.test.js',
      ],
      transform: {'\\.js$': NODE_TRANSFORM},
      // These dependencies of the server are published only as ES modules.
      transformIgnorePatterns: [
        'node_modules/(?!(?:jose|fontkit|linebreak|brotli|dfa|unicode-properties|unicode-trie)/)',
      ],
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
      transformIgnorePatterns: [
        'node_modules/(?!(?:@react-native[^/]*|react-native[^/]*|@react-navigation|@shopify/flash-list|@notifee|gifted-charts-core|standard-navigation)/)',
      ],
    },
  ],
};
