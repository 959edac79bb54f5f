import type { Role } from '@meanwhile/contracts';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { joinFacts } from '../../../i18n/wording';

export type Person = { userId: string; email: string; displayName: string; role: Role };

type Props = { person: Person; onRemove: () => void };

export function PersonRow({ person: { email, displayName, role }, onRemove }: Props): ReactNode {
  const isOwner = role === 'owner';
  // Someone who signed in by email has no name but the start of their address.
  const name = !email.startsWith(`${displayName}@`) && displayName;
  const removeButton = (
    <IconButton
      variant="plain"
      tone="danger"
      icon={UserMinus}
      label={t('share.remove.spoken', { email })}
      onPress={onRemove}
    />
  );
  return (
    <Card className="mb-sm">
      {/* The address comes first: it is proven, and a name is whatever its bearer chose. */}
      <Row
        leading={<Avatar name={email} />}
        title={email}
        detail={joinFacts([t(`share.role.${role}`), isOwner ? t('share.people.you') : name])}
        trailing={!isOwner && removeButton}
      />
    </Card>
  );
}
