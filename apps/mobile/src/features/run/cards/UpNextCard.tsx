import { stepButtons } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { CardProps } from './card-props';
import { CardBody } from './CardBody';
import { FactsLine } from './FactsLine';
import { StepButton } from './StepButton';
import { WaitLine } from './WaitLine';

export function UpNextCard({ controls, onOpen, ...props }: CardProps): ReactNode {
  const { run, stepStatus } = props;
  const { step } = stepStatus;
  return (
    <Card>
      <View className="border-b border-line px-md py-1.5">
        <WaitLine {...props} />
      </View>
      <View className="flex-row items-center py-xs pl-md pr-sm">
        <CardBody notes={step.notes} onOpen={onOpen} className="flex-1 py-sm pr-sm">
          <Text variant="strong">{step.name}</Text>
          <FactsLine schedule={run.schedule} step={step} />
        </CardBody>
        <View>
          {stepButtons(stepStatus).map((kind) => (
            <StepButton
              key={kind}
              kind={kind}
              step={step}
              variant={kind === 'start' ? 'secondary' : 'plain'}
              onTap={controls.tapStep}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
