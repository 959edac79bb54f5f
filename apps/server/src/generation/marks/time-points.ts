import { anyOf, everywhere, pattern } from '../words/pattern';
import { secondsIn } from './lengths';
import { LENGTH, mark, unmark } from './marks';

const POINT = pattern`${LENGTH}|\d+`;
const SAMPLING = pattern`(?<=^|[,.:;\n] ?|then )(?<action>(?=[a-z])(?:(?!then )[^,.:;\n{]){1,60}) at (?:t ?= ?)?
  (?<points>(?:${POINT}(?:,? and |, ?)){0,30}${LENGTH})(?! each)`;
const EACH_TAKES = pattern`[,.] (?:each [a-z ]*${LENGTH}|${LENGTH} ${anyOf('each per-\\w+')})`;

/** "Collect at 15, 30 and 60 min" gives times since the start, so it is written out as waits. */
export function withTimePoints(text: string): string {
  const sampling = SAMPLING.exec(text);
  if (!sampling) return text;
  const { action = '', points = '' } = sampling.groups ?? {};
  const [before, after] = [
    text.slice(0, sampling.index),
    text.slice(sampling.index + sampling[0].length),
  ];
  const eachSec = secondsIn(EACH_TAKES.exec(after)?.[0] ?? '');
  const times = withUnits(points);

  // A lone point counts from the start of everything before it.
  let reachedSec = times.length === 1 ? statedSec(before) : 0;
  if (reachedSec > secondsIn(times[0] ?? '')) return text;
  const steps = times.flatMap((time) => {
    const waitSec = secondsIn(time) - reachedSec;
    reachedSec = secondsIn(time) + eachSec;
    const step = `${action} (${unmark(time)}) ${mark('length', `${eachSec} sec`)}`;
    return waitSec > 0 ? [`wait ${mark('length', `${waitSec} sec`)}`, step] : step;
  });
  return before + steps.join(', then ') + after.replace(EACH_TAKES, '');
}

/** A bare number takes the unit of the next that has one. */
function withUnits(points: string): string[] {
  const written = points.match(everywhere(POINT)) ?? [];
  return written.map((point, index) => {
    const next = written.slice(index).find((other) => LENGTH.test(other)) ?? '';
    return next === point ? point : next.replace(/[\d.]+/, point);
  });
}

function statedSec(text: string): number {
  return [...text.matchAll(everywhere(LENGTH))].reduce(
    (sum, [length]) => sum + secondsIn(length),
    0
  );
}
