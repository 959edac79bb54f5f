import { lookUp } from '@meanwhile/core';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { AreaSvg } from '../canvas/AreaSvg';
import { overlaps, scaleBox } from '../canvas/camera';
import { Canvas } from '../canvas/Canvas';
import { Drawing, FROM_CORNER } from '../canvas/Drawing';
import { isCurrent } from '../timetable';
import { awaitedBy, describeNode } from './dependency-words';
import type { DependenciesProps } from './DependencyList';
import { graphLayoutOf } from './graph-layout';
import { GraphEdges } from './GraphEdges';
import { GraphKey } from './GraphKey';
import { StepNode } from './StepNode';
import { nodeEmphasis, traceStep } from './trace';
import { useGraphViewport } from './use-graph-viewport';

const LEAST_READABLE_MAGNIFICATION = 0.4;

export function GraphCanvas({ timetable, slots, chain, onOpenStep }: DependenciesProps): ReactNode {
  const { steps } = timetable.schedule;
  const layout = useMemo(() => graphLayoutOf(steps), [steps]);
  const openingId = timetable.slots.find(isCurrent)?.stepId ?? chain[0];
  const { frame, viewport, magnification } = useGraphViewport(layout, openingId);
  const area = scaleBox(viewport.area, 1 / magnification);

  const [selectedId, setSelectedId] = useState<string>();
  const toggle = useCallback(
    (stepId: string) => setSelectedId((selected) => (selected === stepId ? undefined : stepId)),
    []
  );
  const trace = selectedId && slots.has(selectedId) ? traceStep(steps, selectedId) : undefined;
  const highlight = { chain, trace };

  return (
    <Canvas
      summary={t('views.graph.summary', { steps: t('common.steps', { count: steps.length }) })}
      frame={frame}
      viewport={viewport}
      footer={<GraphKey trace={trace} onOpenStep={onOpenStep} />}
    >
      <Drawing viewport={viewport}>
        <AreaSvg area={viewport.area}>
          <GraphEdges
            edges={layout.edges.filter((edge) => overlaps(edge, area))}
            highlight={highlight}
            magnification={magnification}
          />
        </AreaSvg>
        <View style={[FROM_CORNER, layout.size, { transform: [{ scale: magnification }] }]}>
          {layout.nodes
            .filter((node) => overlaps(node, area))
            .map((node) => {
              const slot = lookUp(slots, node.stepId);
              const awaited = awaitedBy(slot.step, slots);
              return (
                <StepNode
                  key={node.stepId}
                  node={node}
                  slot={slot}
                  description={describeNode(slot, awaited, chain.includes(node.stepId))}
                  emphasis={nodeEmphasis(highlight, node.stepId)}
                  hasText={magnification >= LEAST_READABLE_MAGNIFICATION}
                  onPress={toggle}
                />
              );
            })}
        </View>
      </Drawing>
    </Canvas>
  );
}
