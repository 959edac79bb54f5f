import Bell from 'lucide-react-native/icons/bell';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

export function HandsFreeSettings(): ReactNode {
  const { preferences } = useRuntime();
  const chosen = useStore(preferences);
  return (
    <Group title={t('handsFree.settings.title')} footnote={t('handsFree.settings.footnote')}>
      <SwitchRow
        icon={Bell}
        title={t('handsFree.settings.notifications')}
        detail={t('handsFree.settings.notificationsDetail')}
        value={chosen.notifyEnabled}
        onChange={(notifyEnabled) => void preferences.change({ notifyEnabled })}
      />
      <SwitchRow
        icon={Mic}
        title={t('handsFree.settings.voice')}
        detail={t('handsFree.settings.voiceDetail')}
        value={chosen.voiceEnabled}
        onChange={(voiceEnabled) => void preferences.change({ voiceEnabled })}
      />
      <SwitchRow
        icon={Volume2}
        title={t('handsFree.settings.cues')}
        detail={t('handsFree.settings.cuesDetail')}
        value={chosen.spokenCuesEnabled}
        onChange={(spokenCuesEnabled) => void preferences.change({ spokenCuesEnabled })}
      />
    </Group>
  );
}
