import type { Box } from '../canvas/camera';

/** A band across a time chart: a track's, or a resource's. */
export type Lane = {
  id: string;
  name: string;
  y: number;
  height: number;
  /** A track's stored colour. */
  color?: string;
  detail?: string;
};

/** The strip at the top of a lane that holds its name, at the usual text size. */
export const LANE_NAME_HEIGHT = 24;

export function lanesIn<Band extends Pick<Lane, 'y' | 'height'>>(area: Box, lanes: Band[]): Band[] {
  return lanes.filter(({ y, height }) => y < area.y + area.height && area.y < y + height);
}
