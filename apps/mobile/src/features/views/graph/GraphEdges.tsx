import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/use-theme';
import { edgePath } from './edge-path';
import { EMPHASIS_LOOKS } from './emphasis-look';
import type { GraphEdge } from './graph-layout';
import { edgeEmphasis, type Highlight } from './trace';

const BACK_TO_FRONT = ['dimmed', 'plain', 'chain', 'before', 'after'] as const;

type Props = { edges: GraphEdge[]; highlight: Highlight; magnification: number };

export function GraphEdges({ edges, highlight, magnification }: Props): ReactNode {
  const { colors } = useTheme();
  const emphases = edges.map((edge) => edgeEmphasis(highlight, edge.fromId, edge.toId));
  return (
    <G
      transform={`scale(${magnification})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {BACK_TO_FRONT.map((emphasis) => {
        const { tone, width, opacity } = EMPHASIS_LOOKS[emphasis];
        const alike = edges.filter((_, index) => emphases[index] === emphasis);
        return (
          <Path
            key={emphasis}
            d={alike.map((edge) => edgePath(edge.points)).join('')}
            stroke={colors[tone]}
            strokeWidth={width / Math.min(1, magnification)}
            strokeOpacity={opacity}
          />
        );
      })}
    </G>
  );
}
