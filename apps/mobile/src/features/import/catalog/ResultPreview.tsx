import type { ImportResult } from '@meanwhile/contracts';
import { formatEstimate, type OutlineStep, type ReadStep } from '@meanwhile/core';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { totalSecOf } from '../preview/lengths';
import { Materials } from '../preview/Materials';
import { PreviewSheet } from '../preview/PreviewSheet';
import { Picture } from './Picture';

type Props = { result: ImportResult; onConvert: () => void; onClose: () => void };

export function ResultPreview({ result, ...actions }: Props): ReactNode {
  const { title, image, source, category, notes, outline, totalSec } = result;
  const steps = outline.steps.map(previewStep);

  return (
    <PreviewSheet title={title} steps={steps} {...actions}>
      <View className="flex-row items-center gap-3">
        <Picture path={image} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{formatEstimate(totalSec)}</Text>
          {totalSec < totalSecOf(steps) && (
            <Text variant="detail" tone="muted">
              {t('import.preview.inParallel')}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {source}
          </Text>
        </View>
      </View>
      {category === 'lab' && (
        <Notice tone="attention" icon={FlaskConical} message={t('import.preview.checkProtocol')} />
      )}
      <Materials notes={notes} />
    </PreviewSheet>
  );
}

function previewStep({ name, notes, ...timing }: OutlineStep): ReadStep {
  return { name, notes, length: { ...timing, guessed: false } };
}
