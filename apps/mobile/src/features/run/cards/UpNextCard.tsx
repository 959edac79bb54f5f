import { stepButtons } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { describeAction } from '../wording';
import type { CardProps } from './card-props';
import { CardBody } from './CardBody';
import { FactsLine, WaitLine } from './StepLines';

export function UpNextCard({ controls, onOpen, ...props }: CardProps): ReactNode {
  const { stepStatus } = props;
  const { step } = stepStatus;
  return (
    <Card className="flex-row items-center gap-sm py-sm pl-md pr-sm">
      <CardBody notes={step.notes} onOpen={onOpen} className="flex-1 py-xs">
        <Text variant="strong">{step.name}</Text>
        <WaitLine {...props} />
        <FactsLine {...props} />
      </CardBody>
      <View>
        {stepButtons(stepStatus).map((kind) => (
          <Button
            key={kind}
            size="large"
            variant={kind === 'start' ? 'secondary' : 'plain'}
            label={t(`run.action.${kind}`)}
            spokenLabel={describeAction(kind, step)}
            onPress={() => controls.tapStep(kind, stepStatus)}
          />
        ))}
      </View>
    </Card>
  );
}
