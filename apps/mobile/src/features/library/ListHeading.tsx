import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { t } from '../../i18n';
import type { Combine } from './use-combine';

type Props = { count: number; combine: Combine; canCombine: boolean };

export function ListHeading({ count, combine, canCombine }: Props): ReactNode {
  const title = combine.chosen
    ? t('library.combine.chosen', { count: combine.chosen.length })
    : t('library.count', { count });
  return (
    <View className="min-h-touch flex-row items-center">
      <View className="flex-1">
        <SectionTitle>{title}</SectionTitle>
      </View>
      {canCombine && !combine.chosen && (
        <Button
          variant="plain"
          icon={Merge}
          label={t('library.combine.label')}
          onPress={combine.begin}
          className="-mr-3"
        />
      )}
    </View>
  );
}
