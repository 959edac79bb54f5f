import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { statusOf } from '../../../runtime/runs';
import { Badge } from '../Badge';
import type { CardProps } from './card-props';
import { CardBody } from './CardBody';
import { FactsLine } from './FactsLine';
import { stateBadge } from './state-badge';
import { StepButtons } from './StepButtons';
import { StepProgress, StepTimer } from './StepClocks';

/** A step that is running or ready, below the top card. */
export function ActiveCard({ controls, onOpen, ...props }: CardProps): ReactNode {
  const { run, stepStatus } = props;
  const { step, state, overdue } = stepStatus;
  return (
    <Card className="gap-2.5 px-md py-3">
      <CardBody notes={step.notes} onOpen={onOpen}>
        {overdue && <Badge {...stateBadge(statusOf(run), stepStatus)} />}
        <View className="flex-row items-center gap-md">
          <Text variant="heading" className="flex-1">
            {step.name}
          </Text>
          <View className="max-w-[50%]">
            <StepTimer {...props} variant="title" />
          </View>
        </View>
        <FactsLine schedule={run.schedule} step={step} />
      </CardBody>
      {state === 'running' && <StepProgress {...props} />}
      <StepButtons stepStatus={stepStatus} calmVariant="secondary" onTap={controls.tapStep} />
    </Card>
  );
}
