import { cx } from 'class-variance-authority';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Entry } from './entries';
import { EntrySummary } from './EntrySummary';

type Props = { entry: Entry; chosen: boolean; onToggle: (scheduleId: string) => void };

export function ChoiceRow({ entry, chosen, onToggle }: Props): ReactNode {
  return (
    <Card className="grow">
      <Pressable
        role="checkbox"
        aria-checked={chosen}
        onPress={() => onToggle(entry.schedule.id)}
        className={cx(
          'grow flex-row items-center gap-sm p-3 pr-md active:opacity-70',
          chosen ? 'bg-primarySoft' : 'bg-transparent'
        )}
      >
        <EntrySummary entry={entry} />
        <Icon icon={chosen ? CircleCheck : Circle} tone={chosen ? 'primary' : 'muted'} size={24} />
      </Pressable>
    </Card>
  );
}
