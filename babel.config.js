module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Release builds log nothing, so card text cannot reach the system log.
    production: { plugins: ['transform-remove-console'] },
  },
};
