import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={cx('overflow-hidden rounded-card border border-line bg-card', className)}
      {...props}
    />
  );
}
