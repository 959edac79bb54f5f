import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/use-theme';

const ALIGNMENTS = ['items-start', 'items-center', 'items-end'];

type Figure = { label: string; value: string; tone?: Tone };

/** Three labelled times or lengths in a row. */
export function Figures({ figures }: { figures: [Figure, Figure, Figure] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-md gap-y-xs">
      {figures.map(({ label, value, tone }, place) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          className={cx('shrink', ALIGNMENTS[place])}
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="heading" tone={tone} tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
