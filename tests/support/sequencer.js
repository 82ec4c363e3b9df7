const Sequencer = require('@jest/test-sequencer').default;
const { sortBy } = require('es-toolkit');

const getTurn = ({ path }) => (path.includes('coreJob') ? 0 : path.endsWith('.tsx') ? 2 : 1);

/**
 * The longest test goes first, and has Babel compile nearly every screen. The other screens wait for
 * that, or each worker would compile the same files at the same time.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), [getTurn]);
  }
};
