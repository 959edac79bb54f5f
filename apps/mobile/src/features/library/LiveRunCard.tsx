import { type Run, runCards, runClock, type RunStatus } from '@meanwhile/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatMoment, formatTimer } from '../../i18n/time';
import { useMinute, useSecond } from '../../runtime/clock';
import { statusOf } from '../../runtime/runs';
import type { Tone } from '../../theme/use-theme';

export function LiveRunCard({ run }: { run: Run }): ReactNode {
  const status = statusOf(run);
  const { words, tone } = describe(status, useMinute());

  return (
    <Pressable
      role="button"
      aria-label={t('library.live.open', { title: run.schedule.title, state: words })}
      onPress={() => router.navigate(`/run/${run.id}`)}
      className="gap-3 rounded-card border border-primary bg-primarySoft p-md active:opacity-70"
    >
      <View className="flex-row items-center gap-sm">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {run.schedule.title}
          </Text>
          <Text variant="detail" tone={tone} numberOfLines={1}>
            {words}
          </Text>
        </View>
        <Countdown status={status} />
        <Icon icon={ChevronRight} tone="muted" />
      </View>
      <Progress status={status} />
    </Pressable>
  );
}

function Countdown({ status }: { status: RunStatus }): ReactNode {
  const { startsInSec, remainingSec } = runClock(status, useSecond());
  return (
    <Text variant="heading" tabular>
      {formatTimer(status.state === 'scheduled' ? startsInSec : remainingSec)}
    </Text>
  );
}

function Progress({ status }: { status: RunStatus }): ReactNode {
  const { progress } = runClock(status, useSecond());
  return <ProgressBar label={t('library.live.progress')} share={progress} />;
}

function describe(status: RunStatus, now: number): { words: string; tone: Tone } {
  if (status.state === 'paused') return { words: t('library.live.paused'), tone: 'attention' };
  if (status.state === 'scheduled') {
    const time = formatMoment(status.startedAt, now);
    return { words: t('library.live.starts', { time }), tone: 'muted' };
  }
  const { top, upNext } = runCards(status);
  if (!top) return { words: t('library.live.next', { step: upNext[0]?.step.name }), tone: 'muted' };
  const step = top.step.name;
  if (top.mayStart) return { words: t('library.live.ready', { step }), tone: 'attention' };
  if (top.overdue) return { words: t('library.live.check', { step }), tone: 'attention' };
  return { words: t('library.live.now', { step }), tone: 'muted' };
}
