import { UtteranceSplitter } from './utterance-splitter';

const interim =
  (text, at = 0) =>
  (splitter) =>
    splitter.heard(text, { isFinal: false, at });
const final =
  (text, at = 0) =>
  (splitter) =>
    splitter.heard(text, { isFinal: true, at });
const pause = (splitter) => splitter.paused();
const stop = (splitter) => splitter.stopped();
const cueStarts = (splitter) => splitter.cueStarted();
const cueEnds = (at) => (splitter) => splitter.cueEnded(at);

function utterances(...events) {
  const splitter = new UtteranceSplitter();
  return events.flatMap((event) => event(splitter) ?? []);
}

test('two interim results and a final one are one utterance', () => {
  expect(utterances(interim('done'), interim('done'), final('done'))).toEqual(['done']);
});

test('a pause ends an utterance that is never marked final', () => {
  expect(utterances(interim('done'), interim('done'), pause)).toEqual(['done']);
});

test('a final result that follows the pause does not repeat the utterance', () => {
  expect(utterances(interim('done'), pause, final('Done.'))).toEqual(['done']);
});

test('a final result with no interim one before it is an utterance', () => {
  expect(utterances(final('done'), final('done'))).toEqual(['done', 'done']);
});

test('a sentence is given out whole, though it begins like a command', () => {
  expect(utterances(interim('next'), interim('next week'), pause)).toEqual(['next week']);
});

test('a transcript that keeps growing gives out only its new words', () => {
  expect(utterances(interim('done'), pause, interim('done done'), pause)).toEqual(['done', 'done']);
});

test('a command that is reworded after the pause is not given out again', () => {
  const heard = utterances(interim('potato done'), pause, interim('potatoes done'), pause);
  expect(heard).toEqual(['potato done']);
});

test('a command is not lost when the talk before it is reworded', () => {
  const heard = utterances(interim('its hot'), pause, interim('it is hot pause'), pause);
  expect(heard).toEqual(['its hot', 'pause']);
});

test('a transcript that starts afresh is all new', () => {
  expect(utterances(interim('done'), pause, interim('undo'), pause)).toEqual(['done', 'undo']);
});

test('the same word counts again once the recognizer has restarted', () => {
  expect(utterances(interim('next'), stop, interim('next'), pause)).toEqual(['next', 'next']);
});

describe("the app's own speech", () => {
  test('is not an utterance', () => {
    expect(utterances(cueStarts, interim('potatoes done'), cueEnds(2000), pause)).toEqual([]);
  });

  test('is not an utterance when the recognizer reports it just after it ends', () => {
    expect(utterances(cueStarts, cueEnds(2000), final('potatoes done', 2500))).toEqual([]);
  });

  test('does not hide a command that follows it', () => {
    const cue = [cueStarts, interim('check the rice'), cueEnds(2000), pause];
    expect(utterances(...cue, interim('check the rice done', 5000), pause)).toEqual(['done']);
  });
});
