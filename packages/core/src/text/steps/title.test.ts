import fc from 'fast-check';
import { anyInstructions } from '../../../test/any-instructions';
import { LIMITS } from '../../schedule';
import { separateTitle } from './title';

test.each([
  ['# Focaccia\nMix the dough', 'Focaccia'],
  ['**Focaccia**\nMix the dough', 'Focaccia'],
  ['Title: focaccia\nFlour and water', 'Focaccia'],
  ['Protocol: Miniprep\nPellet the cells', 'Miniprep'],
  ['30-minute curry\nServes 4\nFry the onions', '30-minute curry'],
  ['Roast chicken\nIngredients\n1 chicken', 'Roast chicken'],
  ['Roast chicken\n1. Heat the oven', 'Roast chicken'],
  ['Flapjacks\nIn a pan, melt the butter.', 'Flapjacks'],
  ['Pancakes\n2 eggs\n300 ml milk', 'Pancakes'],
  ['Pancakes\nwhisk eggs and milk\nfry 2 min a side', 'Pancakes'],
  ['Leg day\n\nSquats 45 s\nLunges 45 s', 'Leg day'],
  ['\ufeff\r\n  Crème brûlée \r\n\r\n1. Heat the cream', 'Crème brûlée'],
])('%j has the title %j', (text, title) => {
  expect(separateTitle(text).title).toBe(title);
});

test.each([
  ['a lone line', 'Focaccia'],
  ['a numbered step', '1. Dough\n2. Bake'],
  ['a sentence', 'Soak beans.\n1. Drain'],
  ['a direction', 'Preheat oven to 200\nMix the flour and butter.'],
  ['a remark', 'This is best made a day ahead\n1. Brown the beef'],
  ['a timed step', 'Squats 45 s\n10 push-ups'],
  ['the first of a plain list', 'Shower\nBreakfast\nSchool run'],
  ['the first of a spaced list', 'Shower\n\nBreakfast\n\nSchool run'],
  ['the first of several terse steps', 'Boil water\nAdd the pasta.'],
  ['a step above a count', 'Warm up\n10 push-ups'],
  ['an ingredient', '2 eggs\n300 ml milk\nWhisk them.'],
  ['a section', 'INGREDIENTS\n2 eggs'],
  ['a section on one line', 'Ingredients: eggs, milk\nWhisk them.'],
  ['a part', '## For the dough\nMix the flour and water.'],
  ['a day', 'Day 1\nStreak the plate.'],
  ['a yield', 'Serves 4\n1. Boil the rice'],
])('%s is no title, and the text stays whole', (_kind, text) => {
  expect(separateTitle(text)).toEqual({ instructions: text });
});

test('the instructions are all that follows the title', () => {
  expect(separateTitle('Tea\n1. Boil\n2. Steep').instructions).toBe('\n1. Boil\n2. Steep');
});

test('any title fits a schedule', () => {
  fc.assert(
    fc.property(anyInstructions, (text) => {
      const { title = '' } = separateTitle(`# ${text}\n1. Stir`);
      expect(title.length).toBeLessThanOrEqual(LIMITS.titleChars);
    })
  );
});
