const { inlineRequiresPlugin } = require('metro-transform-plugins');

const within = (pattern) => (file) => pattern.test(file?.replaceAll('\\', '/') ?? '');

/** Tree shaking keeps Metro from deferring the modules of these two, and the first screen uses few of them. */
const LAZY_ON_WEB = [
  {
    test: within(/\/react-native-web\/dist\/index\.js$/),
    plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
  },
  {
    test: within(/\/expo-router\/build\//),
    plugins: [[inlineRequiresPlugin, { ignoredRequires: ['react', 'react/jsx-runtime', 'react-native'] }]],
  },
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.caller((caller) => caller?.platform) === 'web' ? LAZY_ON_WEB : [],
});
