import { EXAMPLE_PROMPTS } from '@meanwhile/contracts';
import { findProblems } from '@meanwhile/core';
import fc from 'fast-check';
import { builtIn, draftOf } from '../../test/drafts';
import { loadEntries } from '../catalog/load-entries';

const attempt = (prompt: string) =>
  builtIn.draft({ prompt, faults: [], deadline: AbortSignal.abort() });

test.each(EXAMPLE_PROMPTS)('the example "%s" is understood whole', async (prompt) => {
  const { unrecognised, names } = await draftOf(prompt);

  expect(unrecognised).toEqual([]);
  expect(names.length).toBeGreaterThan(2);
});

test('every entry of the catalogue can be asked for by its title', async () => {
  const missed: string[] = [];
  for (const { title } of loadEntries()) {
    const result = await attempt(`${title}, please`);
    if (!result.ok || !result.draft.schedule.notes?.startsWith(`${title}\n`)) missed.push(title);
  }

  expect(missed).toEqual([]);
});

test.each([
  'hello, how are you today?',
  'who invented the pizza?',
  'buy milk and eggs',
  'make me a schedule',
  'moussaka for dinner',
])('"%s" is refused', async (prompt) => {
  await expect(draftOf(prompt)).rejects.toThrow('try rephrasing');
});

test('more rounds than a schedule can hold are refused, with the limit', async () => {
  await expect(draftOf('500 rounds of 1 min run, 1 min walk')).rejects.toMatchObject({
    reply: { problems: [{ code: 'tooMany', field: 'steps', limit: 300 }] },
  });
});

test('a plain list of steps takes the sum of its lengths', async () => {
  const step = fc.record({
    name: fc.constantFrom('sand', 'prime', 'paint the door'),
    minutes: fc.integer({ min: 1, max: 90 }),
  });
  const joint = fc.constantFrom(', ', ' then ', '\n- ', '. ', '; ', ' -> ', ' ');
  const unit = fc.constantFrom(' min', 'mins', ' minutes');

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1 }), joint, unit, async (steps, between, min) => {
      const draft = await draftOf(
        steps.map(({ name, minutes }) => `${name} ${minutes}${min}`).join(between)
      );
      expect(draft.minutes).toBe(steps.reduce((sum, { minutes }) => sum + minutes, 0));
    })
  );
});

test('any jumble of words is either refused or a valid draft', async () => {
  const word = fc.constantFrom(
    ...`then|meanwhile|while|after|before|and|with|each|between|,|.|:|(|)|\n|5 min|30 s|overnight|3 rounds of|x2|2 samples|at 7|by 6pm|one oven|bake|rest|squats|rice|tabata|PCR|two sides|no nuts|both|Sam|at the same time`.split(
      '|'
    )
  );

  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 20, size: 'max' }), async (words) => {
      const result = await attempt(words.join(' '));
      expect(result.ok ? findProblems(result.draft.schedule) : []).toEqual([]);
    }),
    { numRuns: 300 }
  );
});
