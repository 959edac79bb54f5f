import { type Anchor, anchorTarget } from '@meanwhile/core';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { Group } from '../../../components/Group';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { t } from '../../../i18n';
import { formatClock } from '../../../i18n/time';
import { useMinute } from '../../../runtime/clock';
import { useRuntime } from '../../../runtime/use-runtime';
import { usualStartAt } from '../../views/timetable';
import { EditSheet } from '../sheets/EditSheet';
import { useContent, useEditor } from '../state/use-editor';
import { describeUsualTime } from './wording';

const KINDS = (['none', 'start', 'finish'] as const).map((value) => ({
  value,
  label: t(`timing.anchor.${value}`),
}));
const FIRST_TIMES = { start: '09:00', finish: '19:00' };

export function TimingSheet({ totalSec = 0 }: { totalSec?: number }): ReactNode {
  const editor = useEditor();
  const { TimePicker } = useRuntime().services;
  const { schedule } = useContent();
  const { anchor, timing } = schedule;
  const now = useMinute();

  function setAnchor(next: Anchor | undefined): void {
    editor.edit((current) => ({ ...current, anchor: next }), 'anchor');
  }

  return (
    <EditSheet title={t('timing.title')}>
      <Field
        label={t('timing.anchor.label')}
        hint={describeSpan(usualStartAt({ schedule, totalSec }, now), totalSec)}
      >
        <View className="gap-sm pb-xs">
          <SegmentedControl
            options={KINDS}
            value={anchor?.kind ?? 'none'}
            onChange={(kind) =>
              setAnchor(
                kind === 'none' ? undefined : { kind, time: anchor?.time ?? FIRST_TIMES[kind] }
              )
            }
          />
          {anchor && (
            <TimePicker
              label={t('timing.anchor.label')}
              mode="time"
              at={anchorTarget(anchor, 0, now).at}
              onChange={(at) => setAnchor({ kind: anchor.kind, time: format(at, 'HH:mm') })}
            />
          )}
        </View>
      </Field>
      <Group>
        <SwitchRow
          title={t('timing.together')}
          detail={t('timing.togetherHint')}
          value={timing === 'together'}
          onChange={(isOn) =>
            editor.edit((current) => ({ ...current, timing: isOn ? 'together' : 'asap' }))
          }
        />
      </Group>
    </EditSheet>
  );
}

function describeSpan(startAt: number | undefined, totalSec: number): string {
  if (startAt === undefined) return t('timing.anchor.noneHint');
  const end = describeUsualTime(startAt, totalSec);
  return t('timing.anchor.span', { start: formatClock(startAt), end });
}
