import type { LinkRole } from '@meanwhile/contracts';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';

const ROLE_OPTIONS = (['view', 'edit'] as const).map((value) => ({
  value,
  label: t(`share.role.${value}`),
}));

type Props = { busy: boolean; onCreate: (role: LinkRole) => void };

export function CreateLinkBar({ busy, onCreate }: Props): ReactNode {
  const [role, setRole] = useState<LinkRole>('view');
  return (
    <View className="flex-row flex-wrap items-center gap-sm px-md pb-3 pt-sm">
      <View className="grow">
        <SegmentedControl options={ROLE_OPTIONS} value={role} onChange={setRole} />
      </View>
      <Button
        icon={Link}
        label={t('share.create.label')}
        busy={busy}
        onPress={() => onCreate(role)}
        className="grow"
      />
    </View>
  );
}
