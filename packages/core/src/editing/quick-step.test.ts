import { readQuickStep } from './quick-step';

test.each([
  ['Boil potatoes 20 min', 'Boil potatoes', 1200],
  ['Boil potatoes for 20 minutes.', 'Boil potatoes', 1200],
  ['  Rest (90 s) ', 'Rest', 90],
  ['Roast – 1h30', 'Roast', 5400],
  ['Prove, half an hour', 'Prove', 1800],
  ['Plank 45s', 'Plank', 45],
  ['10 min of yoga', 'yoga', 600],
  ['Sample 2 10 min', 'Sample 2', 600],
  ['Doors open 0 min', 'Doors open', 0],
])('"%s" is "%s", lasting %d seconds', (line, name, durationSec) => {
  expect(readQuickStep(line)).toEqual({ name, durationSec, variable: false });
});

test.each([
  ['Bake 20 min at 180 °C', 1200],
  ['Wash 3 x 5 min', 900],
  ['20 min', 1200],
])('"%s" keeps all its words, since the rest would be no name', (line, durationSec) => {
  expect(readQuickStep(line)).toMatchObject({ name: line, durationSec });
});

test('a range makes a variable step with both bounds', () => {
  expect(readQuickStep('Bake 35-40 min')).toEqual({
    name: 'Bake',
    durationSec: 2250,
    variable: true,
    minSec: 2100,
    maxSec: 2400,
  });
});

test('a line with no length makes a variable step of five minutes', () => {
  expect(readQuickStep('Run 400 m')).toEqual({
    name: 'Run 400 m',
    durationSec: 300,
    variable: true,
  });
});
