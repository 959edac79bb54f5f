import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { IMPORT_TABS } from '@meanwhile/contracts';
import {
  findProblems,
  OVEN,
  planSchedule,
  scheduleFromOutline,
  scheduleFromText,
  USUAL_EQUIPMENT,
} from '@meanwhile/core';
import { entryOutline } from './entry-outline';
import { entryNotes, numberedInstructions } from './entry-text';
import { loadEntries, PICTURES_FOLDER } from './load-entries';
import { createNameLookup } from './name-lookup';
import { SECTION_TRAITS } from './sections';

const entries = loadEntries().map((entry) => {
  const { category, timing } = SECTION_TRAITS[entry.section];
  const header = { title: entry.title, notes: entryNotes(entry), category, timing };
  const outline = entryOutline(entry);
  return { ...entry, header, outline, schedule: scheduleFromOutline(outline, header, randomUUID) };
});
const ids = entries.map(({ id }) => id);
const importable = entries.filter(({ section }) => IMPORT_TABS.some((tab) => tab === section));

/** Names the entry beside each fault, so that a failure says which file to mend. */
function faultsIn(some: typeof entries, find: (entry: (typeof entries)[number]) => unknown[]) {
  return some.flatMap((entry) => find(entry).map((fault) => ({ [entry.id]: fault })));
}

test('no id is used in two sections', () => {
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

test('every name leads to its own entry', () => {
  const findByName = createNameLookup(entries);
  const takenNames = faultsIn(entries, ({ id, title, otherNames }) =>
    [title, ...otherNames].filter((name) => findByName(name)?.id !== id)
  );

  expect(takenNames).toEqual([]);
});

test('whatever a dish goes with exists', () => {
  expect(faultsIn(entries, ({ goesWith }) => goesWith.filter((id) => !ids.includes(id)))).toEqual(
    []
  );
});

test('every entry makes a valid schedule', () => {
  expect(faultsIn(entries, ({ schedule }) => findProblems(schedule))).toEqual([]);
});

test.each(['asap', 'together'] as const)(
  'no entry misses a longest wait when timed %s',
  (timing) => {
    const missed = faultsIn(
      entries,
      ({ schedule }) => planSchedule({ ...schedule, timing }).missedWaits
    );

    expect(missed).toEqual([]);
  }
);

test('every step but the last is awaited, rounds and preheats included', () => {
  const looseEnds = faultsIn(entries, ({ outline: { steps } }) => {
    const awaited = steps.flatMap(({ after }) => after.map(({ key }) => key));
    return steps.slice(0, -1).filter(({ key }) => !awaited.includes(key));
  });

  expect(looseEnds).toEqual([]);
});

test('no preheated oven stands empty for over half an hour', () => {
  const idleOvens = faultsIn(entries, ({ schedule, outline }) => {
    const [preheat, bake] = planSchedule({ ...schedule, timing: 'asap' }).steps.filter((_, index) =>
      outline.steps[index].uses.some(({ resource }) => resource === OVEN)
    );
    const idleMinutes = bake ? (bake.startSec - preheat.endSec) / 60 : 0;
    return idleMinutes > 30 ? [idleMinutes] : [];
  });

  expect(idleOvens).toEqual([]);
});

test("each step's stated length agrees with its data", () => {
  const lengthsOf = ({ steps }: { steps: { durationSec: number }[] }) =>
    steps.map(({ durationSec }) => durationSec).join(' ');

  const disagreements = faultsIn(importable, ({ header, outline }) => {
    const instructions = numberedInstructions(outline);
    const stated = lengthsOf(scheduleFromText({ ...header, instructions }, randomUUID));
    return stated === lengthsOf(outline) ? [] : [{ stated, data: lengthsOf(outline) }];
  });

  expect(disagreements).toEqual([]);
});

test('kitchen and lab equipment goes by its usual name, so that entries share it', () => {
  const strangers = faultsIn(importable, ({ schedule }) =>
    schedule.resources.filter(({ name }) => !USUAL_EQUIPMENT.has(name))
  );

  expect(strangers).toEqual([]);
});

test('every dish, drink and protocol lists what it needs', () => {
  expect(importable.filter(({ materials }) => materials.length === 0)).toEqual([]);
});

describe('pictures', () => {
  const files = readdirSync(PICTURES_FOLDER);

  test('there is one for each kind that Import shows, and no other', () => {
    expect(new Set(files)).toEqual(new Set(importable.map(({ kind }) => `${kind}.svg`)));
  });

  test('they use only the plain shapes that both phones draw', () => {
    const sources = files.map((file) => readFileSync(join(PICTURES_FOLDER, file), 'utf8'));
    const elements = new Set(sources.join('').match(/(?<=<)\w+/g));

    expect(elements).toEqual(new Set(['svg', 'g', 'path', 'rect', 'circle', 'ellipse']));
  });
});
