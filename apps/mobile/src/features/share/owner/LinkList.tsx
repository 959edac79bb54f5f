import type { ShareLink } from '@meanwhile/contracts';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatDayAndClock } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { ROLE_ICONS } from '../role-icons';
import type { SharingActions } from './use-sharing-actions';

type Props = { links: ShareLink[]; actions: SharingActions };

export function LinkList({ links, actions }: Props): ReactNode {
  const newestFirst = [...links].sort((a, b) => b.createdAt - a.createdAt);
  return (
    <Group title={t('share.links.title')} footnote={t('share.links.reach')}>
      {links.length === 0 && (
        <Row icon={Link} title={t('share.links.none')} detail={t('share.links.noneDetail')} />
      )}
      {newestFirst.map((link) => (
        <LinkRow key={link.id} link={link} actions={actions} />
      ))}
    </Group>
  );
}

function LinkRow({ link, actions }: { link: ShareLink; actions: SharingActions }): ReactNode {
  const now = useMinute();
  const name = t(`share.links.${link.role}`);
  const labelled = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: t('share.links.spoken', { action: label, link: name }),
  });

  return (
    <View className="gap-xs p-md">
      <View className="flex-row flex-wrap items-center gap-x-sm">
        <Icon icon={ROLE_ICONS[link.role]} tone="primary" />
        <Text variant="strong" className="grow">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDayAndClock(link.createdAt, now)}
        </Text>
      </View>
      <Text variant="detail" tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {link.url}
      </Text>
      <View className="flex-row flex-wrap gap-sm pt-sm">
        <Button
          {...labelled(t('share.links.copy'))}
          variant="secondary"
          onPress={() => void actions.copy(link)}
          className="grow"
        />
        <Button
          {...labelled(t('share.links.send'))}
          variant="secondary"
          onPress={() => void actions.send(link)}
          className="grow"
        />
        <Button
          {...labelled(t('share.revoke.label'))}
          variant="danger"
          onPress={() => void actions.askToRevoke(link)}
          className="grow"
        />
      </View>
    </View>
  );
}
