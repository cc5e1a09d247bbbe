const DefaultSequencer = require('@jest/test-sequencer').default;

/** A file belongs to the first group that it matches. */
const GROUP_PATTERNS = [
  // On a cold cache, this compiles the app on one worker per platform, instead of on all of them.
  /acceptance.mapping\.test/,
  // The other workers meanwhile run the tests that render nothing.
  /^(?!.*test.faults).*\.ts$/,
  // These are the slowest, but Jest estimates a file that it has not timed by its size.
  /test.faults/,
  /\.tsx$/,
];

const getGroupIndex = ({ path }) => GROUP_PATTERNS.findIndex((pattern) => pattern.test(path));

/** Runs the groups in order, and each group in Jest's own order. */
module.exports = class GroupSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
  }
};
