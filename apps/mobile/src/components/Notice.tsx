import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bullet } from './Bullet';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  primary: { icon: Info, fill: 'bg-primarySoft' },
  done: { icon: CircleCheck, fill: 'bg-doneSoft' },
  attention: { icon: TriangleAlert, fill: 'bg-attentionSoft' },
  danger: { icon: CircleAlert, fill: 'bg-dangerSoft' },
};

type Props = {
  tone?: keyof typeof LOOKS;
  icon?: LucideIcon;
  title?: string;
  /** A sentence or two, or the points of a list. */
  message: string | string[];
  /** Buttons that mend or dismiss it. */
  children?: ReactNode;
};

/** A message that stays in the page for as long as it is true. */
export function Notice({ tone = 'primary', icon, title, message, children }: Props): ReactNode {
  const look = LOOKS[tone];
  return (
    <View
      aria-live="polite"
      collapsable={false}
      className={cx('flex-row gap-3 rounded-field p-3', look.fill)}
    >
      <Icon icon={icon ?? look.icon} tone={tone} />
      <View className="flex-1 gap-xs">
        {title !== undefined && <Text variant="strong">{title}</Text>}
        {Array.isArray(message) ? (
          message.map((text, place) => <Bullet key={place} text={text} />)
        ) : (
          <Text variant="detail">{message}</Text>
        )}
        {children ? <View className="flex-row flex-wrap gap-sm pt-xs">{children}</View> : null}
      </View>
    </View>
  );
}
