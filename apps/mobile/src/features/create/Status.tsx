import { type ErrorReply, GENERATIONS_PER_DAY } from '@meanwhile/contracts';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/use-announcement';
import { t } from '../../i18n';
import { locateProblem } from '../../i18n/problems';
import { formatClock, formatOnDay } from '../../i18n/time';
import { useMinute } from '../../runtime/clock';
import { openSignIn } from '../account/open-sign-in';
import type { RestingState } from './use-generation';

const ICONS = {
  ready: Sparkles,
  signedOut: Sparkles,
  offline: WifiOff,
  notUnderstood: MessageCircleQuestionMark,
  dailyLimit: Hourglass,
  failed: CloudAlert,
};
const WORTH_RETRYING = new Set<RestingState>(['offline', 'notUnderstood', 'failed']);

type Props = { state: RestingState; refusal?: ErrorReply; canRetry: boolean; onRetry: () => void };

/** Invites a description, or says what stands in the way and what to do about it. */
export function Status({ state, refusal, canRetry, onRetry }: Props): ReactNode {
  const now = useMinute();
  const title = t(`create.${state}.title`, { limit: GENERATIONS_PER_DAY });
  const details = refusal?.code === state ? detailsOf(refusal, now) : undefined;
  useAnnouncement(title);

  return (
    <EmptyState icon={ICONS[state]} title={title} message={details ?? t(`create.${state}.message`)}>
      {state === 'signedOut' && (
        <Button label={t('account.signIn')} onPress={() => openSignIn('/create')} />
      )}
      {WORTH_RETRYING.has(state) && (
        <Button label={t('common.retry')} disabled={!canRetry} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

function detailsOf({ retryAt, problems = [] }: ErrorReply, now: number): string | undefined {
  if (retryAt === undefined) return problems[0] && locateProblem(problems[0]);
  const day = formatOnDay(retryAt, now);
  return t('create.dailyLimit.resets', { day, time: formatClock(retryAt) });
}
