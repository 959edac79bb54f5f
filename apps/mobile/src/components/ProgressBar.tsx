import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/use-theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: string;
};

export const ProgressBar = memo(function ProgressBar({ label, share, color }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = 100 * Math.min(1, Math.max(0, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color ?? colors.primary }}
      />
    </View>
  );
});
