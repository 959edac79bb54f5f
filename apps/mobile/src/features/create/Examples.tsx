import { EXAMPLE_PROMPTS } from '@meanwhile/contracts';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function Examples({ onChoose }: { onChoose: (example: string) => void }): ReactNode {
  return (
    <Group title={t('create.examples')}>
      {EXAMPLE_PROMPTS.map((example) => (
        <Pressable
          key={example}
          role="button"
          onPress={() => onChoose(example)}
          className="min-h-touch flex-row items-center gap-3 px-md py-2.5 active:bg-well"
        >
          <Text variant="detail" className="flex-1">
            {example}
          </Text>
          <Icon icon={ArrowDownLeft} tone="muted" size={16} />
        </Pressable>
      ))}
    </Group>
  );
}
