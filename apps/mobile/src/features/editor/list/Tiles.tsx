import type { Schedule } from '@meanwhile/core';
import { cx } from 'class-variance-authority';
import Box from 'lucide-react-native/icons/box';
import Clock from 'lucide-react-native/icons/clock';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { useEditor } from '../state/use-editor';
import { describeTiming } from '../timing/wording';

const SHAPES = { timing: 'flex-[6]', resources: 'flex-[5] border-l', notes: 'flex-[4] border-l' };

/** The schedule's timing, resources and notes at a glance. Each opens its sheet. */
export function Tiles({ schedule, canEdit }: { schedule: Schedule; canEdit: boolean }): ReactNode {
  const editor = useEditor();
  const resources = schedule.resources.map(nameOf).join(', ');
  const [notes] = (schedule.notes ?? '').trim().split(/:?\n/, 1);
  const tiles = [
    { kind: 'timing', icon: Clock, label: t('timing.title'), value: describeTiming(schedule) },
    { kind: 'resources', icon: Box, label: t('editor.resources.title'), value: resources },
    { kind: 'notes', icon: NotepadText, label: t('editor.notes.title'), value: notes },
  ] as const;

  return (
    <Card className="flex-row">
      {tiles.map(({ kind, icon, label, value }) => (
        <Pressable
          key={kind}
          role="button"
          disabled={!canEdit && (kind === 'timing' || !value)}
          onPress={() => editor.openSheet({ kind })}
          className={cx('gap-xs border-line py-3 pl-3 pr-xs active:bg-well', SHAPES[kind])}
        >
          <View className="flex-row items-center gap-xs">
            <Icon icon={icon} tone="muted" size={14} />
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {label}
            </Text>
          </View>
          <Text variant="label" tone={canEdit && !value ? 'primary' : 'ink'} numberOfLines={2}>
            {value || t(canEdit ? 'editor.add' : 'editor.none')}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
