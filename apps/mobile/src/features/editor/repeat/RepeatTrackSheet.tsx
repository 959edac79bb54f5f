import { LIMITS, repeatTrack, type Track } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/wording';
import { Stepper } from '../fields/Stepper';
import { useEditor } from '../state/use-editor';
import { FEWEST_TIMES, useRepeat } from './use-repeat';

export function RepeatTrackSheet({ track }: { track: Track }): ReactNode {
  const { closeSheet } = useEditor();
  const repeat = useRepeat((schedule, times) =>
    repeatTrack(schedule, { trackId: track.id, times }, randomUUID)
  );
  const stepper = (
    <Stepper
      label={t('timing.repeat.copies')}
      value={repeat.times}
      least={FEWEST_TIMES}
      most={LIMITS.tracks}
      onChange={repeat.setTimes}
    />
  );

  return (
    <Sheet
      title={t('timing.repeat.track')}
      onClose={closeSheet}
      footer={
        <Button className="flex-1" label={t('timing.repeat.action')} onPress={repeat.apply} />
      }
    >
      <Field error={repeat.error} hint={t('timing.repeat.copiesHint')}>
        <Group>
          <Row title={nameOf(track)} detail={t('timing.repeat.copies')} trailing={stepper} />
        </Group>
      </Field>
    </Sheet>
  );
}
