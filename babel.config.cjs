module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs modules as CommonJS, where the functions' lazy import() is unavailable.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
