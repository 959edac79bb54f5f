import fc from 'fast-check';
import { anyInstructions, newId } from '../../test';
import { findProblems } from '../schedule';
import { scheduleFromText } from './schedule-from-text';
import { readSteps } from './steps/read-steps';

const convert = (instructions: string) =>
  scheduleFromText({ title: 'Soup', category: 'cooking', instructions }, newId);

const isAccepted = (text: string) => readSteps(text).ok;
const longWordsOf = (text: string) => text.toLowerCase().match(/[a-z]{5,}/g) ?? [];

test('converted steps lie on one track, each after the last', () => {
  const { tracks, steps } = convert('Chop the leeks. Simmer 20 minutes.');

  expect(steps).toMatchObject([
    { trackId: tracks[0]?.id, dependencies: [] },
    { trackId: tracks[0]?.id, dependencies: [{ fromStepId: steps[0]?.id }] },
  ]);
});

test("the ingredients become the schedule's notes", () => {
  expect(convert('Ingredients:\n2 leeks\n\nChop the leeks.').notes).toBe('Ingredients:\n• 2 leeks');
});

test('a refused text throws, naming the limit', () => {
  expect(() => convert('Stir well. '.repeat(301))).toThrow('tooManySteps (the limit is 300)');
});

test('any text that is not refused gives a valid schedule', () => {
  const anyText = fc.oneof(anyInstructions, fc.string({ unit: 'binary', size: 'large' }));
  fc.assert(
    fc.property(anyText.filter(isAccepted), (text) => {
      expect(findProblems(convert(text))).toEqual([]);
    })
  );
});

test('no word of any text is lost', () => {
  fc.assert(
    fc.property(anyInstructions.filter(isAccepted), (text) => {
      const { notes, steps } = convert(text);
      const kept = [notes, ...steps.flatMap((step) => [step.name, step.notes])].join(' ');
      expect(longWordsOf(kept)).toEqual(expect.arrayContaining(longWordsOf(text)));
    })
  );
});

test('any text reads the same when saved on Windows', () => {
  fc.assert(
    fc.property(anyInstructions, (text) => {
      expect(readSteps(`\uFEFF${text.replace(/\r?\n/g, '\r\n')}\r\n`)).toEqual(readSteps(text));
    })
  );
});
