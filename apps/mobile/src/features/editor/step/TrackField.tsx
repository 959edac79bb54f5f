import { inOrder, type Track } from '@meanwhile/core';
import { memo, type ReactNode } from 'react';
import { Dropdown } from '../../../components/Dropdown';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { useChangeStep } from './use-change-step';

type Props = { stepId: string; trackId: string; tracks: Track[] };

export const TrackField = memo(function TrackField({ stepId, trackId, tracks }: Props): ReactNode {
  const change = useChangeStep(stepId);
  return (
    <Dropdown
      label={t('editor.step.track')}
      options={inOrder(tracks).map((track) => ({ value: track.id, label: nameOf(track) }))}
      value={trackId}
      onChange={(chosenId) => change({ trackId: chosenId })}
    />
  );
});
