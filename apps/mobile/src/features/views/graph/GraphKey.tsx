import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/use-theme';
import { Key, KeyEntry } from '../canvas/Key';
import type { ViewProps } from '../timetable';
import { EMPHASIS_LOOKS } from './emphasis-look';
import type { Emphasis, Trace } from './trace';

type Props = Pick<ViewProps, 'onOpenStep'> & { trace: Trace | undefined };

export function GraphKey({ trace, onOpenStep }: Props): ReactNode {
  if (!trace) {
    return (
      <Key>
        <LineEntry emphasis="chain" label={t('views.graph.longestChain')} />
        <KeyEntry label={t('views.graph.tapHint')} />
      </Key>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <Chip selected label={t('views.graph.open')} onPress={() => onOpenStep(trace.stepId)} />
      <View className="flex-1">
        <Key>
          <LineEntry
            emphasis="before"
            label={t('views.graph.before', { count: trace.before.size })}
          />
          <LineEntry emphasis="after" label={t('views.graph.after', { count: trace.after.size })} />
        </Key>
      </View>
    </View>
  );
}

function LineEntry({ emphasis, label }: { emphasis: Emphasis; label: string }): ReactNode {
  const color = useTheme().colors[EMPHASIS_LOOKS[emphasis].tone];
  return (
    <KeyEntry label={label}>
      <View className="h-0.5 w-md rounded-full" style={{ backgroundColor: color }} />
    </KeyEntry>
  );
}
