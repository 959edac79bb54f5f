import { readSteps } from './read-steps';

function stepsIn(...lines: string[]) {
  const result = readSteps(lines.join('\n'));
  return result.ok ? result.steps : [];
}

const namesIn = (...lines: string[]) => stepsIn(...lines).map(({ name }) => name);

describe('tables', () => {
  test('a table of amounts goes into the notes of the step above it', () => {
    expect(
      stepsIn('Mix on ice.', '| What | µl |', '|---|---|', '| Wash buffer | 5 |')
    ).toMatchObject([{ name: 'Mix on ice', notes: 'What · µl\nWash buffer · 5' }]);
  });

  test('a row with a length is a step', () => {
    expect(namesIn('| # | Move | Time |', '| 1 | Plank | 45 s |')).toEqual(['Plank · 45 s']);
  });

  test('a row with a direction is a step', () => {
    expect(namesIn('| Spin | 1 min |', '| Pour off the liquid | |')).toHaveLength(2);
  });
});

describe('sections', () => {
  test('a label between the materials and a numbered step heads that step', () => {
    expect(
      stepsIn('Materials:', '- Lysis buffer', '', 'Sample preparation', '1. Wash the cells.')
    ).toMatchObject([{ name: 'Wash the cells', notes: 'Sample preparation:' }]);
  });

  test('an overview above the method gives no step', () => {
    expect(
      namesIn('## Overview', 'Count cells over 3 days.', '## Procedure', 'Seed the wells.')
    ).toEqual(['Seed the wells']);
  });

  test('an introduction in a run sheet keeps its steps', () => {
    expect(namesIn('Doors 10 min', '## Introduction', 'Welcome 5 min')).toHaveLength(2);
  });

  test('references give no step', () => {
    expect(namesIn('Stain the gel.', '## References', '- The kit manual')).toEqual([
      'Stain the gel',
    ]);
  });

  test('a material that starts like an action stays in its list', () => {
    const materials = ['Materials And Reagents', '- Filter paper, cut to the size of the gel'];
    expect(namesIn(...materials, 'Procedure', '- Soak the gel')).toEqual(['Soak the gel']);
  });

  test('numbered steps end a list of materials before any title does', () => {
    expect(namesIn('Materials', '- Agar', '1. Melt the agar', 'Procedure', '1. Pour it')).toEqual([
      'Melt the agar',
      'Pour it',
    ]);
  });

  test('a timed step ends a list of equipment', () => {
    expect(namesIn('Equipment', 'Mat', 'Warm up 5 min', 'Steps', 'Plank 1 min')).toHaveLength(2);
  });

  test("a folded section's summary is its heading", () => {
    expect(stepsIn('<details><summary>Lysis</summary>Add the buffer.</details>')).toMatchObject([
      { name: 'Add the buffer', notes: 'Lysis:' },
    ]);
  });
});

describe('subheadings copied from a web page', () => {
  const paragraph = 'Work the butter into the flour with your fingers.';

  test('a name above a paragraph is its heading', () => {
    expect(stepsIn('Pastry -', paragraph)).toMatchObject([{ notes: 'Pastry:' }]);
  });

  test('short directions that each stand above a paragraph are headings', () => {
    expect(stepsIn('Make the base', paragraph, 'Finish the tart', paragraph)).toMatchObject([
      { notes: 'Make the base:' },
      { notes: 'Finish the tart:' },
    ]);
  });

  test('"Make the…" above a paragraph is a heading even on its own', () => {
    expect(stepsIn('Make the base', paragraph)).toMatchObject([{ notes: 'Make the base:' }]);
  });

  test('one direction that lacks its full stop stays a step', () => {
    expect(namesIn('Dice the butter', paragraph)).toHaveLength(2);
  });
});
