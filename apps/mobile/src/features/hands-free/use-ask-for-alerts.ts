import { useEffect } from 'react';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';
import { useAlertProblem } from './use-alert-problem';

/** Gives the reason for alerts before the system asks, since iOS asks only once. */
export function useAskForAlerts(): void {
  const { overlays, handsFree } = useRuntime();
  const { problem, mend } = useAlertProblem();

  useEffect(() => {
    if (problem !== 'unasked' || handsFree.alerts.getState().explained) return;
    handsFree.alerts.setState({ explained: true });
    void overlays
      .ask({
        title: t('handsFree.ask.title'),
        message: t('handsFree.ask.message'),
        choices: [
          { answer: true, label: t('handsFree.ask.allow') },
          { answer: false, label: t('handsFree.ask.later'), variant: 'secondary' },
        ],
      })
      .then((agreed) => (agreed ? mend() : undefined));
  }, [problem, mend, overlays, handsFree]);
}
