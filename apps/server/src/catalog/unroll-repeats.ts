import type { Entry, EntryStep } from './entry';

type Block = Entry['repeat'][number];

/** The entry's steps, with each repeated block written out round by round. */
export function unrollRepeats({ steps, repeat }: Entry): EntryStep[] {
  return repeat.reduce(unrollBlock, steps);
}

function unrollBlock(steps: EntryStep[], block: Block): EntryStep[] {
  const isRepeated = (id: string): boolean => block.steps.includes(id);
  const body = steps.filter((step) => isRepeated(step.id));
  const rounds = roundsOf(body, block);
  const lastId = rounds.at(-1)?.id;

  return steps.flatMap((step) => {
    if (isRepeated(step.id)) return step === body[0] ? rounds : [];
    const after = step.after.map((id) => (lastId && isRepeated(id) ? lastId : id));
    return [{ ...step, after: [...new Set(after)] }];
  });
}

function roundsOf(body: EntryStep[], { times, lastRest }: Block): EntryStep[] {
  const rounds: EntryStep[] = [];
  for (let round = 1; round <= times; round += 1) {
    for (const step of body) {
      const previous = rounds.at(-1);
      rounds.push({
        ...step,
        id: `${step.id}#${round}`,
        name: times > 1 ? `${step.name} (${round} of ${times})` : step.name,
        after: previous ? [previous.id] : step.after,
      });
    }
  }
  return lastRest ? rounds : rounds.slice(0, -1);
}
