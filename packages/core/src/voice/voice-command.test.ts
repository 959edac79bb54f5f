import fc from 'fast-check';
import { afterTaps, anyRun, atMinute, buildRun } from '../../test';
import { applyAction } from '../run';
import { voiceCommand } from './voice-command';

const dinner = buildRun({
  'Boil the potatoes': { minutes: 20, variable: true, track: 'Mash' },
  'Stir well until smooth': { minutes: 10, variable: true, track: 'Gravy' },
  'Roast the chicken': { minutes: 60, uses: ['Oven'] },
  'Bake the crème brûlée': { minutes: 30, uses: ['Oven'], manual: true },
});
const steak = buildRun({ Sear: { minutes: 4, manual: true } });

function say(utterance, run = dinner) {
  const command = voiceCommand(utterance, run, atMinute(5));
  const step = run.schedule.steps.find(({ id }) => id === command?.stepId);
  return step ? `${command.kind}: ${step.name}` : command?.kind;
}

describe('commands for the top card', () => {
  test.each(['done', 'Done.', 'OK, it’s done', "I'm finished", 'done, done', 'mark it as done'])(
    '"%s" finishes it',
    (utterance) => {
      expect(say(utterance)).toBe('done: Stir well until smooth');
    }
  );

  test.each(['start', 'Start it, please', "let's begin"])('"%s" starts it', (utterance) => {
    expect(say(utterance, steak)).toBe('start: Sear');
  });

  test.each(['skip', 'skip this one'])('"%s" skips it', (utterance) => {
    expect(say(utterance)).toBe('skip: Stir well until smooth');
  });

  test('"next" is its Start if it has one', () => {
    expect(say('next', steak)).toBe('start: Sear');
  });

  test('"next" is otherwise its Done', () => {
    expect(say('next')).toBe('done: Stir well until smooth');
  });

  test('"done" does nothing to a step that has not started', () => {
    expect(say('done', steak)).toBeUndefined();
  });
});

describe('commands for the run', () => {
  const paused = afterTaps(dinner, [1, 'pause']);

  test.each(['pause', 'pause all timers'])('"%s" pauses it', (utterance) => {
    expect(say(utterance)).toBe('pause');
  });

  test.each(['resume', 'continue'])('"%s" resumes it', (utterance) => {
    expect(say(utterance, paused)).toBe('resume');
  });

  test('"undo" takes back the last action', () => {
    expect(say('undo', paused)).toBe('undo');
  });

  test('a run that has ended takes no command', () => {
    expect(say('potatoes done', afterTaps(dinner, [1, 'end']))).toBeUndefined();
  });
});

describe('a named step', () => {
  const plates = buildRun({
    'Plate 1': { minutes: 9 },
    'Plate 2': { minutes: 9 },
    'Wash plate 2': { minutes: 9 },
  });

  test.each(['potatoes done', 'the potatoes are done', 'potato done', 'finished boiling'])(
    '"%s" finishes it',
    (utterance) => {
      expect(say(utterance)).toBe('done: Boil the potatoes');
    }
  );

  test("goes by its track's name too", () => {
    expect(say("the gravy's done")).toBe('done: Stir well until smooth');
  });

  test('needs no accents', () => {
    expect(say('skip the creme brulee')).toBe('skip: Bake the crème brûlée');
  });

  test('is the one whose whole name was said, with numbers as words', () => {
    expect(say('plate two done', plates)).toBe('done: Plate 2');
  });

  test('is not guessed when several fit', () => {
    expect(say('plate done', plates)).toBeUndefined();
  });

  test('is the soonest of its rounds', () => {
    const circuit = buildRun({
      Plank: { minutes: 9 },
      'Rest (1)': { minutes: 1, after: ['Plank'] },
      'Rest (2)': { minutes: 1, after: ['Rest (1)'] },
    });
    expect(say('skip the rest', circuit)).toBe('skip: Rest (1)');
  });

  test('is not guessed among copies that run side by side', () => {
    const samples = buildRun({ 'Wash (1)': { minutes: 9 }, 'Wash (2)': { minutes: 9 } });
    expect(say('wash done', samples)).toBeUndefined();
  });

  test.each([
    ['pushups', '10 push-ups'],
    ['push ups', 'Pushups'],
  ])('may be written "%s" where its name is "%s"', (heard, name) => {
    expect(say(`${heard} done`, buildRun({ [name]: { minutes: 9 } }))).toBe(`done: ${name}`);
  });

  test('is never started by force', () => {
    expect(say('start the creme brulee')).toBeUndefined();
  });
});

test.each([
  'not done yet',
  "it's not done",
  'is it done',
  'Done?',
  'are the potatoes done',
  "the potatoes aren't done",
  'the chicken is almost done',
  'well done',
  'homework done',
  "don't skip it",
  'what comes next',
  'start the dishwasher',
  '',
])('"%s" does nothing', (utterance) => {
  expect(say(utterance)).toBeUndefined();
});

test('every command that is accepted can be carried out', () => {
  const anyUtterance = fc.oneof(
    fc.constantFrom('start', 'done', 'skip', 'next', 'pause', 'resume'),
    fc.nat(13).chain((n) => fc.constantFrom(`start step ${n}`, `step ${n} done`, `skip step ${n}`))
  );
  fc.assert(
    fc.property(anyRun(), anyUtterance, ({ run, now }, utterance) => {
      const command = voiceCommand(utterance, run, now);
      fc.pre(command !== undefined);
      expect(applyAction(run, command).actions).toEqual([...run.actions, command]);
    })
  );
});
