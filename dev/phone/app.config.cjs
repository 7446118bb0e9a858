const { readFileSync } = require('node:fs');

/** Paths in the production configuration are relative to the repository root. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `../../${value.slice(2)}` : value;
}

const { expo } = JSON.parse(readFileSync(require.resolve('../../app.json'), 'utf8'), rebasePath);

module.exports = { ...expo, name: 'Traklin Dev', experiments: { reactCompiler: true } };
