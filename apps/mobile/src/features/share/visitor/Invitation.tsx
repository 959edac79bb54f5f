import type { ReactNode } from 'react';
import { useUser } from '../../../account/use-user';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { useItem } from '../../../storage/use-collection';
import { ROLE_ICONS } from '../role-icons';
import type { ActiveLink } from './WithLink';

/** What the link lets this visitor do, and what opening it would mean. */
export function Invitation({ schedule, role }: ActiveLink): ReactNode {
  const user = useUser();
  const saved = useItem(useRuntime().local.schedules, schedule.id);

  const isPromotion = saved?.role === 'view' && role === 'edit';
  if (saved && !saved.gone && !isPromotion) {
    return <Notice tone="done" message={t('share.landing.joined')} />;
  }
  return (
    <Notice
      icon={ROLE_ICONS[role]}
      title={t(`share.landing.invitation.${role}`)}
      message={t(user ? 'share.landing.joining' : `share.landing.asGuest.${role}`)}
    />
  );
}
