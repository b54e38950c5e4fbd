const Sequencer = require('@jest/test-sequencer').default;

function isAcceptanceFile({ path }) {
  return path.endsWith('acceptance.test.tsx');
}

/** Starts with both presets' acceptance checks, so that two workers never compile the app for the same preset. */
module.exports = class AcceptanceFirstSequencer extends Sequencer {
  sort(files) {
    return super.sort(files).sort((a, b) => isAcceptanceFile(b) - isAcceptanceFile(a));
  }
};
