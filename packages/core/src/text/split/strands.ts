import { BURNER, FIRST_TRACK, OVEN } from '../../outline';
import { LIMITS, lookUp } from '../../schedule';
import { carriesOn, partHeaded, partOpenedBy, startsAfresh } from './cues';
import type { Direction } from './directions';
import { runningBeside } from './meanwhile';
import { GENERAL_NAMES, thingsIn } from './things';
import type { Workplace } from './workplace';

export type Place = {
  track: string;
  after: Direction[];
  opensStrand?: true;
  /** Another step is to be done while this one runs. */
  isLeftRunning?: true;
};

const SIDE_TRACK = 'Meanwhile';
const A_PAN = /\b(?:pan|pot|saucepan|skillet|wok)\b/;
const THE_PAN = /\bthe (?:hot )?(?:pan|pot|saucepan|skillet|wok)\b/;

/**
 * Sorts steps into strands. A cue opens a new strand and leaves the last one waiting; the first
 * step that may need a waiting strand joins them all. Steps that are `aside` hold up nothing.
 */
export function sortIntoStrands(
  directions: Direction[],
  aside: Set<Direction>,
  workplace: Workplace
): Map<Direction, Place> {
  const strands = new Strands(workplace);
  for (const [index, direction] of directions.entries()) {
    if (direction.heading) strands.passHeading(direction.heading);
    if (aside.has(direction)) strands.setAside(direction);
    // A full schedule has no room for a closing milestone, so its last step has to be the end.
    else if (index === LIMITS.steps - 1) strands.join(direction);
    else strands.add(direction);
  }
  return strands.places;
}

class Strands {
  readonly places = new Map<Direction, Place>();
  private readonly tracks = new Set([FIRST_TRACK, OVEN]);
  /** The track of the heading above, to which joined strands return. */
  private homeTrack = FIRST_TRACK;
  private isAfterHeading = false;
  /** The steps since strands last joined. The last of them ends the current strand. */
  private recent: Direction[] = [];
  /** The last step of each waiting strand. */
  private waiting: Direction[] = [];
  /** What the current strand works on, and what all steps before it did. */
  private ownThings = new Set<string>();
  private readonly otherThings = new Set<string>();
  /** Until the current strand has a pan, "the pan" is another's. */
  private hasOwnPan = false;
  private readonly workplace: Workplace;

  constructor(workplace: Workplace) {
    this.workplace = workplace;
  }

  passHeading(heading: string): void {
    this.homeTrack = this.claimTrack(partHeaded(heading)) ?? FIRST_TRACK;
    this.isAfterHeading = true;
  }

  setAside(direction: Direction): void {
    const running = runningBeside(direction, this.recent);
    const after = running ? this.leaveRunning(running) : this.recent.slice(-1);
    this.places.set(direction, { track: OVEN, after });
  }

  add(direction: Direction): void {
    const last = this.recent.at(-1);
    const part = this.claimTrack(partOpenedBy(direction.sentence)) ?? this.partJustHeaded();
    if (!last) return this.place(direction, { track: part ?? FIRST_TRACK, after: [] });

    const running = runningBeside(direction, this.recent);
    const sideTrack = running && (part ?? this.claimTrack(this.freeSideTrack()));
    if (running && sideTrack) return this.open(direction, sideTrack, this.leaveRunning(running));
    if (part && this.needsNothingSoFar(direction, part)) return this.open(direction, part, []);

    const stays = !part && !this.isAfterHeading && this.staysInStrand(direction, last);
    if (!stays) return this.join(direction);
    this.place(direction, { track: lookUp(this.places, last).track, after: [last] });
  }

  join(direction: Direction): void {
    const after = [...this.waiting, ...this.recent.slice(-1)];
    if (this.waiting.length > 0) this.recent = [];
    this.waiting = [];
    this.place(direction, { track: this.homeTrack, after });
  }

  private open(direction: Direction, track: string, after: Direction[]): void {
    this.waiting.push(...this.recent.slice(-1));
    for (const thing of this.ownThings) this.otherThings.add(thing);
    this.ownThings = new Set();
    this.hasOwnPan = false;
    this.place(direction, { track, after, opensStrand: true });
  }

  private place(direction: Direction, place: Place): void {
    this.places.set(direction, place);
    this.recent.push(direction);
    this.isAfterHeading = false;
    this.hasOwnPan ||= direction.equipment?.resource === BURNER || A_PAN.test(direction.sentence);
    const things = [...direction.things, ...thingsIn(`the ${place.track}`)];
    for (const thing of things) this.ownThings.add(thing);
  }

  /** Returns what the running step follows, which is what a step beside it follows too. */
  private leaveRunning(running: Direction): Direction[] {
    const place = lookUp(this.places, running);
    place.isLeftRunning = true;
    return place.after;
  }

  private needsNothingSoFar({ sentence, things }: Direction, part: string): boolean {
    // A mix that a protocol asks for on its second day may not keep from the first.
    if (this.workplace === 'lab') return false;
    const needed = things.filter((thing) => !part.toLowerCase().includes(thing));
    const isEarlier = (thing: string): boolean =>
      this.ownThings.has(thing) || this.isOutside(thing);
    return startsAfresh(sentence) && !needed.some(isEarlier) && !this.isUnderWay(part);
  }

  /** "For the chicken", when the chicken is already in its marinade. */
  private isUnderWay(part: string): boolean {
    const things = thingsIn(`the ${part}`);
    return things.some((thing) => this.ownThings.has(thing) || this.otherThings.has(thing));
  }

  private staysInStrand({ sentence, things, equipment }: Direction, last: Direction): boolean {
    if (equipment?.resource === OVEN || things.some((thing) => this.isOutside(thing))) return false;
    if (THE_PAN.test(sentence) && !this.hasOwnPan) return false;
    const [object = ''] = things;
    return carriesOn(sentence, last.sentence, this.ownThings.has(object));
  }

  /** Whether a thing may come from outside the current strand. */
  private isOutside(thing: string): boolean {
    return this.otherThings.has(thing) || (GENERAL_NAMES.has(thing) && !this.ownThings.has(thing));
  }

  private partJustHeaded(): string | undefined {
    return this.isAfterHeading && this.homeTrack !== FIRST_TRACK ? this.homeTrack : undefined;
  }

  private freeSideTrack(): string {
    const inUse = [...this.waiting, ...this.recent.slice(-1)].filter((end) =>
      lookUp(this.places, end).track.startsWith(SIDE_TRACK)
    );
    return inUse.length === 0 ? SIDE_TRACK : `${SIDE_TRACK} ${inUse.length + 1}`;
  }

  /** Gives nothing once a schedule has all the tracks that it may. */
  private claimTrack(name: string | undefined): string | undefined {
    if (name && this.tracks.size < LIMITS.tracks) this.tracks.add(name);
    return name && this.tracks.has(name) ? name : undefined;
  }
}
