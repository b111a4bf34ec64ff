const alias = {
  '~adapters': './src/adapters',
  '~assets': './src/assets',
  '~components': './src/components',
  '~context': './src/context',
  '~dev': './dev',
  '~domain': './functions/domain',
  '~errors': './src/errors',
  '~hooks': './src/hooks',
  '~redux': './src/redux',
  '~routes': './src/routes',
  '~screens': './src/screens',
  '~server': './functions/src',
  '~services': './src/services',
  '~support': './__tests__/support',
  '~theme': './src/theme',
  '~utils': './src/utils',
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {alias}], 'react-native-worklets/plugin'],
};
