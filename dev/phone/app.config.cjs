const { readFileSync } = require('node:fs');

/** Paths in the production configuration are relative to the repository root. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `../../${value.slice(2)}` : value;
}

const { expo } = JSON.parse(readFileSync(require.resolve('../../app.json'), 'utf8'), rebasePath);

// A development build gets the server's address from `npm run dev:phone`.
const plugins = expo.plugins.filter((plugin) => plugin !== '../../plugins/with-api-url-check.cjs');

module.exports = { ...expo, name: 'Traklin Dev', plugins, experiments: { reactCompiler: true } };
