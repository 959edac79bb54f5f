import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import type { SavedSchedule } from '../../storage/records';
import { compareVersions } from './compare-versions';
import { listConflicts } from './wording';

const MOST_COMPARED = 2;

type Props = { saved: SavedSchedule; namesSchedule?: boolean };

export function ConflictNotice({ saved, namesSchedule = false }: Props): ReactNode {
  const { library } = useRuntime();
  const { id, title } = saved.schedule;
  const names = listConflicts(saved.queued?.conflicts ?? []);
  const items = namesSchedule ? t('sync.conflict.within', { items: names, title }) : names;

  return (
    <Notice
      tone="attention"
      title={t('sync.state.conflict')}
      message={t('sync.conflict.message', { items })}
    >
      <BothVersions saved={saved} />
      <Button
        variant="secondary"
        className="flex-1"
        label={t('sync.conflict.reload')}
        onPress={() => void library.settleConflicts(id, 'theirs')}
      />
      <Button
        variant="secondary"
        className="flex-1"
        label={t('sync.conflict.keepMine')}
        onPress={() => void library.settleConflicts(id, 'mine')}
      />
    </Notice>
  );
}

/** The first few conflicts from both sides, so that the choice isn't blind. */
function BothVersions({ saved: { schedule, queued } }: { saved: SavedSchedule }): ReactNode {
  if (!queued?.base) return null;
  const { base, conflicts } = queued;
  const compared = conflicts
    .slice(0, MOST_COMPARED)
    .map((conflict) => compareVersions(conflict, schedule, base));

  return (
    <View className="w-full flex-row gap-sm">
      {(['theirs', 'mine'] as const).map((side) => (
        <View key={side} accessible className="flex-1 gap-0.5">
          <Text variant="caption" tone="muted">
            {t(`sync.conflict.${side}`)}
          </Text>
          {compared.map((versions, place) => (
            <Text key={place} variant="label" numberOfLines={2}>
              {versions[side]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
