import type { Tone } from '../../../theme/use-theme';
import type { Emphasis } from './trace';

/** The line of an edge, and the border of a node. */
export const EMPHASIS_LOOKS: Record<Emphasis, { tone: Tone; width: number; opacity: number }> = {
  selected: { tone: 'ink', width: 2, opacity: 1 },
  before: { tone: 'primary', width: 2, opacity: 1 },
  after: { tone: 'done', width: 2, opacity: 1 },
  chain: { tone: 'ink', width: 2, opacity: 1 },
  plain: { tone: 'muted', width: 1, opacity: 0.7 },
  dimmed: { tone: 'muted', width: 1, opacity: 0.2 },
};
