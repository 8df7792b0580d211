const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts one test file of each phone, and the domain's beside them. With an empty cache, workers
 * that start on the same phone would each compile the whole app.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const longestFirst = super.sort(tests);
    const of = (project) =>
      longestFirst.filter(({ context }) => context.config.displayName.name === project);
    const openers = [...of('android').slice(0, 1), ...of('ios').slice(0, 1), ...of('node')];
    return [...new Set([...openers, ...longestFirst])];
  }
};
