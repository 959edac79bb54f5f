import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

type Props = {
  label?: string;
  /** Puts the label beside the control, where height is short. */
  inline?: boolean;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
};

/** Any control, under its label and above its error or hint. */
export function Field({ label, inline, hint, error, className, children }: Props): ReactNode {
  useAnnouncement(error);

  const caption = label !== undefined && (
    <Text variant="label" tone="muted">
      {label}
    </Text>
  );

  return (
    <View className={cx('gap-xs', className)}>
      {inline ? (
        <View className="flex-row items-start gap-sm">
          <View className="min-h-touch min-w-16 justify-center">{caption}</View>
          <View className="flex-1">{children}</View>
        </View>
      ) : (
        <>
          {caption}
          {children}
        </>
      )}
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
