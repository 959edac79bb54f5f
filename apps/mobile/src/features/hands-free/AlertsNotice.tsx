import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAlertProblem } from './use-alert-problem';

/** One row, unlike `Notice`, so that the top card's buttons stay in view on a small phone. */
export function AlertsNotice(): ReactNode {
  const { problem, mend } = useAlertProblem();
  if (!problem) return null;
  return (
    <View
      aria-live="polite"
      className="mb-sm flex-row items-center rounded-field bg-attentionSoft pl-3"
    >
      <Icon icon={BellOff} tone="attention" />
      <Text variant="detail" className="flex-1 py-xs pl-3">
        {t(`handsFree.problem.${problem}.message`)}
      </Text>
      <Button
        variant="plain"
        label={t(`handsFree.problem.${problem}.mend`)}
        onPress={() => void mend()}
      />
    </View>
  );
}
