module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./scripts/inlineIcons.js'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
