import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

type Props = {
  /** Only their start is shown. */
  notes?: string;
  onOpen: () => void;
  className?: string;
  children: ReactNode;
};

/** All of a card but its buttons. A tap opens the whole step. */
export function CardBody({ notes, onOpen, className, children }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityHint={t('run.step.openHint')}
      onPress={() => onOpen()}
      className={cx('gap-xs active:opacity-70', className)}
    >
      {children}
      {notes ? (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {notes}
        </Text>
      ) : null}
    </Pressable>
  );
}
