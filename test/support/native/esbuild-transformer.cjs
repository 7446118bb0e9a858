const { transformSync } = require('esbuild');

/** React Native libraries publish JSX in `.js` files. */
function getLoader(filePath) {
  return /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx';
}

module.exports = {
  process(source, filePath, { transformerConfig: { platform } }) {
    return transformSync(source, {
      sourcefile: filePath,
      sourcemap: !filePath.includes('node_modules'),
      loader: getLoader(filePath),
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      // babel-preset-expo inlines this variable.
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
  },
};
