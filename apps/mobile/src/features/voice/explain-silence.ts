import { Linking } from 'react-native';
import type { Overlays } from '../../components/overlays/overlay-store';
import { t } from '../../i18n';
import type { VoiceRefusal } from '../../services/speech';

/** Says why the microphone has gone off, and how to get it back. */
export async function explainSilence(overlays: Overlays, refusal?: VoiceRefusal): Promise<void> {
  if (!refusal) return overlays.showToast({ message: t('handsFree.voice.stopped') });

  const words = {
    title: t(`handsFree.voice.${refusal}.title`),
    message: t(`handsFree.voice.${refusal}.message`),
  };
  if (refusal === 'unavailable') return overlays.inform(words);
  const confirmLabel = t('handsFree.voice.denied.mend');
  if (await overlays.confirm({ ...words, confirmLabel })) await Linking.openSettings();
}
