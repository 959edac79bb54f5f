import { canSplitIntoTracks } from '@meanwhile/core';
import Eye from 'lucide-react-native/icons/eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { formatList } from '../../../i18n/list';
import { quoted } from '../../../i18n/names';
import { isGone } from '../state/content';
import { splitTracks } from '../state/split-tracks';
import { useContent, useEditor } from '../state/use-editor';

/** What to know about where this schedule came from, and what the user may do with it. */
export function DraftNotices(): ReactNode {
  const editor = useEditor();
  const { schedule, draft, saved, canEdit } = useContent();
  const gone = isGone({ draft, saved });
  const { assumptions = [], unrecognised = [] } = draft?.generated ?? {};
  const words = formatList(unrecognised.map(quoted));

  return (
    <>
      {!canEdit && !gone && <Notice icon={Eye} message={t('editor.readOnly.viewer')} />}
      {gone && <Notice tone="attention" message={t('editor.readOnly.gone')} />}
      {assumptions.length > 0 && (
        <Notice icon={Sparkles} title={t('editor.generated.assumed')} message={assumptions} />
      )}
      {unrecognised.length > 0 && (
        <Notice
          tone="attention"
          title={t('editor.generated.unrecognisedTitle')}
          message={t('editor.generated.unrecognised', { words })}
        />
      )}
      {draft?.converted && canSplitIntoTracks(schedule) && (
        <Notice icon={Split} message={t('editor.split.offer')}>
          <Button label={t('editor.split.action')} onPress={() => splitTracks(editor)} />
        </Notice>
      )}
    </>
  );
}
