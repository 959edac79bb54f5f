import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useAlertProblem } from './use-alert-problem';

export function AlertsNotice(): ReactNode {
  const { problem, mend } = useAlertProblem();
  if (!problem) return null;
  return (
    <View className="pb-sm">
      <Notice tone="attention" icon={BellOff} message={t(`handsFree.problem.${problem}.message`)}>
        <Button
          variant="secondary"
          label={t(`handsFree.problem.${problem}.mend`)}
          onPress={() => void mend()}
        />
      </Notice>
    </View>
  );
}
