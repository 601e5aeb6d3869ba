module.exports = {
  presets: [
    // zustand/middleware uses import.meta, which Metro's output does not support.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
