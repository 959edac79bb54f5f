import { readSteps } from './read-steps';

function read(...lines: string[]) {
  const result = readSteps(lines.join('\n'));
  if (!result.ok) throw new Error(`Refused: ${result.refusal.code}`);
  return result;
}

const namesIn = (...lines: string[]) => read(...lines).steps.map(({ name }) => name);
const minutesIn = (text: string) => read(text).steps.map(({ length }) => length.durationSec / 60);

describe('where steps end', () => {
  test('numbers that run into the sentences still part them', () => {
    expect(namesIn('1. Add 1.5 cups.2. Boil 10 min.3. Serve.')).toEqual([
      'Add 1.5 cups',
      'Boil 10 min',
      'Serve',
    ]);
  });

  test.each([
    'Add 1.5 cups of stock',
    'Stir in 2 tbsp. Dijon mustard',
    'Plate the E. coli cells',
    'Rest for approx. 20 min',
    'Add a herb, e.g. Thai basil',
    'Toast (or fry!) the bread',
    'Add the salt (it seems a lot. It is not) and stir',
  ])('"%s" is one step', (sentence) => {
    expect(namesIn(sentence)).toEqual([sentence]);
  });

  test('a unit ends a sentence when an action follows', () => {
    expect(namesIn('Heat to 350 F. Bake well.')).toEqual(['Heat to 350 F', 'Bake well']);
  });

  test('bracketed numbers part the steps on one line', () => {
    expect(namesIn('1) mix 2) bake 20 min')).toEqual(['Mix', 'Bake 20 min']);
  });

  test('a text of remarks alone makes a step of each that has words', () => {
    expect(namesIn('The hall is open. ... Lunch is late.')).toEqual([
      'The hall is open',
      'Lunch is late',
    ]);
  });

  test('a line break ends a step', () => {
    expect(namesIn('chop onions', 'fry them')).toEqual(['Chop onions', 'Fry them']);
  });

  test('a sentence that was wrapped stays one step', () => {
    expect(namesIn('Whisk the eggs with the', 'Parmesan.')).toEqual([
      'Whisk the eggs with the Parmesan',
    ]);
  });

  test.each([
    '2. ',
    '2) ',
    '(2) ',
    'STEP 2: ',
    'Step 2 of 5\n',
    '2.1. ',
    '- ',
    '• ',
    'b) ',
    'iii. ',
    '- [ ] ',
  ])('the marker %j is dropped', (marker) => {
    expect(read(`${marker}Stir well`).steps).toEqual([
      { name: 'Stir well', length: expect.anything() },
    ]);
  });

  test('HTML and Markdown are read as the text that they show', () => {
    expect(namesIn('<li>Add **salt** &amp; [stock](/stock)</li><li>Stir</li>')).toEqual([
      'Add salt & stock',
      'Stir',
    ]);
  });
});

describe('notes', () => {
  test('a heading and a marker on Windows lines make no steps of their own', () => {
    expect(read('Dough:\r\nSTEP 1\r\nKnead 10 min').steps).toMatchObject([
      { name: 'Knead 10 min', notes: 'Dough:' },
    ]);
  });

  test.each([
    'The dough will be sticky.',
    'You should see bubbles.',
    'Note: 20 minutes does no harm.',
    'Do not add more flour.',
    '(A mixer helps.)',
    'This builds the gluten.',
    "Baker's tip: wet your hands.",
    'https://example.com/bread',
    'It keeps for five days.',
  ])('the remark "%s" goes to the step before it', (remark) => {
    expect(read(`Knead well. ${remark}`).steps).toMatchObject([
      { name: 'Knead well', notes: remark },
    ]);
  });

  test('all that stands under "Notes" goes to the last step', () => {
    expect(read('Bake.', 'Notes', 'Use rye if you like.').steps).toMatchObject([
      { name: 'Bake', notes: 'Notes\nUse rye if you like.' },
    ]);
  });

  test('a list that a step announces goes into its notes', () => {
    expect(
      read('Dissolve in water:', '- 5 g tryptone', '- 5 g NaCl', '- Autoclave').steps
    ).toMatchObject([
      { name: 'Dissolve in water', notes: '5 g tryptone\n5 g NaCl' },
      { name: 'Autoclave' },
    ]);
  });

  test('a long sentence is cut at a word, and kept whole in the notes', () => {
    const sentence = `Add ${'cinnamon '.repeat(20)}and stir.`;
    expect(read(sentence).steps).toMatchObject([
      { name: `Add${' cinnamon'.repeat(12)}…`, notes: sentence },
    ]);
  });
});

describe('lengths', () => {
  test('only a step with no figure is marked as a guess', () => {
    const { steps } = read('Chop the leeks. Fry 5 minutes.');
    expect(steps.map(({ length }) => length.guessed)).toEqual([true, false]);
  });

  test('a sentence that only gives a length times the step before it', () => {
    expect(minutesIn('Reduce by half. This takes about 12 minutes.')).toEqual([12]);
  });

  test('a wait that is worded as a caution is still a step', () => {
    expect(minutesIn('Bake 9 min. Do not move them until firm (30 min).')).toEqual([9, 30]);
  });

  test('a length that echoes the step before is not spent twice', () => {
    expect(minutesIn('Stew 2 hours. After 2 hours, add peas and cook 3 min.')).toEqual([120, 3]);
  });

  test('an echo is known past a step with no length', () => {
    expect(minutesIn('Stew 2 hours. Stir twice. After 2 hours, add peas.')).toEqual([120, 5, 5]);
  });

  test('"after" is a real wait when the step before has no length', () => {
    expect(minutesIn('Put the lid on. After 2 hours, add peas.')).toEqual([5, 120]);
  });
});

describe('ingredients', () => {
  test('a titled list is kept apart from the steps', () => {
    expect(read('Ingredients', '- 2 eggs', '- Butter', 'Method', 'Fry the eggs.')).toMatchObject({
      notes: 'Ingredients\n• 2 eggs\n• Butter',
      steps: [{ name: 'Fry the eggs' }],
    });
  });

  test('a curt instruction is not taken for one more ingredient', () => {
    expect(namesIn('200 g flour', '100 ml milk', 'butter', 'mix well')).toEqual(['Mix well']);
  });

  test("a web page's title and times stay with the ingredients", () => {
    expect(
      namesIn('Best omelette', 'Cook time: 5 min', 'Ingredients', '2 eggs', 'Fry the eggs.')
    ).toEqual(['Fry the eggs']);
  });

  test('a full sentence ends a list, whatever its verb', () => {
    expect(namesIn('200 g figs', '50 g honey', 'Quarter each fig from the top.')).toHaveLength(1);
  });

  test.each(['Salt and freshly ground pepper', 'Squeeze of lemon or lime', 'To garnish: chives'])(
    '"%s" is one more ingredient',
    (item) => {
      expect(namesIn('200 g peas', '50 g butter', item, 'Boil the peas.')).toHaveLength(1);
    }
  );

  test('amounts above the first instruction need no title', () => {
    expect(read('200 g flour', '100 ml milk', 'Whisk them together.')).toMatchObject({
      notes: '• 200 g flour\n• 100 ml milk',
      steps: [{ name: 'Whisk them together' }],
    });
  });
});

describe('refusals', () => {
  test('300 steps are accepted', () => {
    expect(namesIn('Stir well. '.repeat(300))).toHaveLength(300);
  });

  test.each([
    ['blank text', ' \r\n', { code: 'empty' }],
    ['text with no words', '1. 2. 3.', { code: 'noSteps' }],
    ['a 301st step', 'Stir well. '.repeat(301), { code: 'tooManySteps', limit: 300 }],
    ['a 50,001st character', 'a'.repeat(50_001), { code: 'tooLong', limit: 50_000 }],
    [
      'a list too long to keep',
      `Ingredients\n${'1 large egg\n'.repeat(2000)}`,
      { code: 'materialsTooLong', limit: 20_000 },
    ],
  ])('%s is refused with its cause', (_case, text, refusal) => {
    expect(readSteps(text)).toEqual({ ok: false, refusal });
  });
});
