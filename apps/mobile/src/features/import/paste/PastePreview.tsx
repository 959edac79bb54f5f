import { scheduleFromText } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { TitleAndCategory } from '../../../components/TitleAndCategory';
import { t } from '../../../i18n';
import type { Draft } from '../../../storage/records';
import { Materials } from '../preview/Materials';
import { PreviewSheet } from '../preview/PreviewSheet';
import type { Naming, Reading } from './read-pasted';

type Props = {
  reading: Reading;
  naming: Naming;
  onChoose: (choice: Partial<Naming>) => void;
  onConverted: (draft: Draft) => void;
  onClose: () => void;
};

export function PastePreview({
  reading,
  naming,
  onChoose,
  onConverted,
  onClose,
}: Props): ReactNode {
  const { instructions, steps, notes } = reading;
  const { category } = naming;
  const usualTitle = t(`import.paste.untitled.${category}`);

  function convert(): void {
    const title = naming.title.trim() || usualTitle;
    const schedule = scheduleFromText({ title, category, instructions }, randomUUID);
    onConverted({ schedule, converted: {} });
  }

  return (
    <PreviewSheet
      title={t('import.paste.previewTitle')}
      steps={steps}
      onConvert={convert}
      onClose={onClose}
    >
      <TitleAndCategory
        {...naming}
        placeholder={usualTitle}
        onChangeTitle={(title) => onChoose({ title })}
        onChangeCategory={(picked) => onChoose({ category: picked })}
      />
      {notes !== undefined && <Materials notes={notes} />}
    </PreviewSheet>
  );
}
