export type ProblemCode =
  | 'empty'
  | 'tooLong'
  | 'tooMany'
  | 'tooLarge'
  | 'tooSmall'
  | 'malformed'
  | 'oversized'
  | 'repeated'
  | 'brokenLink'
  | 'cycle'
  | 'overCapacity'
  | 'belowMinimum'
  | 'aboveMaximum';

export type NamedItem = { id: string; name: string };

/** One reason why a schedule can't be saved. The app and the server each put it in words. */
export type Problem = {
  code: ProblemCode;
  /** The field at fault, such as `title` or `durationSec`; empty for the input as a whole. */
  field: string;
  /** The tracks, steps and resources concerned; none when the field is the schedule's own. */
  items: NamedItem[];
  limit?: number;
};
