import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

type Props = {
  label?: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
};

/** Any control, under its label and above its error or hint. */
export function Field({ label, hint, error, className, children }: Props): ReactNode {
  useAnnouncement(error);

  return (
    <View className={cx('gap-xs', className)}>
      {label !== undefined && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
