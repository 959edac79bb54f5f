import { formatLength } from '@meanwhile/core';
import { spacing } from '@meanwhile/design-tokens';
import { FlashList } from '@shopify/flash-list';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useMinute } from '../../../runtime/clock';
import { useRuntime } from '../../../runtime/use-runtime';
import { formatSpan } from '../slot-words';
import { isCurrent, type ViewProps } from '../timetable';
import { ViewCard } from '../ViewCard';
import { type ItineraryRow, itineraryRows } from './itinerary-rows';
import { itineraryText } from './itinerary-text';
import { ItineraryEntry } from './ItineraryEntry';

export function Itinerary({ timetable, onOpenStep }: ViewProps): ReactNode {
  const { services, overlays } = useRuntime();
  const { schedule, totalSec, originAt } = timetable;
  const now = useMinute();
  const rows = useMemo(() => itineraryRows(timetable, now), [timetable, now]);
  const [openingRow] = useState(() => rows.findIndex(isPresent));
  const length = formatLength(totalSec);

  function share(): void {
    services.files
      .shareText(itineraryText(timetable, now))
      .catch(() => overlays.showToast({ message: t('views.itinerary.shareFailed') }));
  }

  return (
    <ViewCard>
      <View className="flex-row items-center border-b border-line py-sm pl-md pr-xs">
        <View className="flex-1">
          <Text variant="strong" tabular>
            {formatSpan({ startSec: 0, endSec: totalSec }, originAt ?? now)}
          </Text>
          <Text variant="detail" tone="muted">
            {originAt === undefined ? t('views.itinerary.ifStartedNow', { length }) : length}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon={Share}
          label={t('views.itinerary.share')}
          onPress={share}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        initialScrollIndex={openingRow > 1 ? openingRow : undefined}
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: spacing.sm }}
        renderItem={({ item }) => (
          <ItineraryEntry row={item} schedule={schedule} now={now} onOpenStep={onOpenStep} />
        )}
      />
    </ViewCard>
  );
}

function isPresent(row: ItineraryRow): boolean {
  return row.kind === 'now' || (row.kind === 'step' && isCurrent(row.slot));
}
