import { formatLength, type StartOffer, type TargetTime } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { Group } from '../../../components/Group';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoment } from '../../../i18n/time';

type Props = { offer: StartOffer; target?: TargetTime; totalSec: number; now: number };

/** When the run would start and be ready, and whether that is too late. */
export function StartOutlook({ offer, target, totalSec, now }: Props): ReactNode {
  const length = formatLength(totalSec);
  const moment = (at: number): ReactNode => (
    <Text variant="heading" tabular>
      {formatMoment(at, now)}
    </Text>
  );
  return (
    <>
      {target && !offer.meetsTarget && (
        <Notice
          tone="attention"
          message={t(`run.start.tooLate.${target.kind}`, {
            length,
            time: formatMoment(target.at, now),
          })}
        />
      )}
      <Group>
        <Row title={t('run.start.starts')} trailing={moment(offer.at)} />
        <Row
          title={t('run.start.ready')}
          detail={t('run.start.takes', { length })}
          trailing={moment(offer.endAt)}
        />
      </Group>
    </>
  );
}
