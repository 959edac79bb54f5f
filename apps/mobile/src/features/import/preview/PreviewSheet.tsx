import type { ReadStep } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { describeSize, totalSecOf } from './lengths';
import { PreviewStep } from './PreviewStep';

type Props = {
  title: string;
  steps: ReadStep[];
  onConvert: () => void;
  onClose: () => void;
  /** What comes above the steps. */
  children: ReactNode;
};

export function PreviewSheet({ title, steps, onConvert, onClose, children }: Props): ReactNode {
  const guesses = steps.filter(({ length }) => length.guessed).length;
  const header = (
    <View className="gap-md py-sm">
      {children}
      {guesses > 0 && <Notice message={t('import.preview.guesses', { count: guesses })} />}
      <SectionTitle>{describeSize(steps.length, totalSecOf(steps))}</SectionTitle>
    </View>
  );
  const convert = (
    <Button
      size="large"
      label={t('import.preview.convert')}
      onPress={onConvert}
      className="flex-1"
    />
  );

  return (
    <Sheet fill title={title} footer={convert} onClose={onClose}>
      <FlashList
        data={steps}
        renderItem={({ item, index }) => <PreviewStep step={item} number={index + 1} />}
        ListHeaderComponent={header}
        // Otherwise the steps hold still, and whatever unfolds above them is pushed out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
      />
    </Sheet>
  );
}
