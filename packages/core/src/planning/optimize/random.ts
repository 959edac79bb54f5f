/** Gives a whole number from 0 up to, but not including, `count`. */
export type Random = (count: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Park and Miller's generator: one seed gives the same numbers on every device. */
export function seededRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  return (count) => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * count);
  };
}

export function pickFrom<Item>(items: readonly Item[], random: Random): Item {
  const item = items[random(items.length)];
  if (item === undefined) throw new RangeError('There is nothing to pick from');
  return item;
}
