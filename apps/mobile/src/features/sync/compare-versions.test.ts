import { changeStep, deleteStep, type Step } from '@meanwhile/core';
import { buildSchedule, stepNamed } from '@meanwhile/core/test';
import { compareVersions } from './compare-versions';

const gala = buildSchedule({ Awards: { minutes: 45 } });
const { id, name } = stepNamed(gala, 'Awards');
const overAwards = { part: 'steps', id, name } as const;
const withAwards = (fields: Partial<Step>) => changeStep(gala, id, fields);

test('only what differs between two versions of a step is named', () => {
  const sides = compareVersions(overAwards, withAwards({ durationSec: 3000 }), gala);

  expect(sides).toEqual({ mine: '50 min', theirs: '45 min' });
});

test('a version that only lacks something says what', () => {
  const sides = compareVersions(overAwards, withAwards({ manualStart: true }), gala);

  expect(sides.theirs).toBe('Without: Manual start');
});

test('a deleted step is said to be deleted', () => {
  expect(compareVersions(overAwards, gala, deleteStep(gala, id)).theirs).toBe('Deleted');
});

test('of two versions of the notes, the lines that differ are shown', () => {
  const sides = compareVersions(
    { part: 'header', id: 'notes' },
    { ...gala, notes: 'Black tie\nTwo microphones' },
    { ...gala, notes: 'Black tie\nThree microphones' }
  );

  expect(sides).toEqual({ mine: 'Two microphones', theirs: 'Three microphones' });
});
