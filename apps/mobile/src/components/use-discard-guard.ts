import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from '../i18n';
import { useRuntime } from '../runtime/use-runtime';

/** Asks before a screen is left with typed text on it, whether by a button or by a swipe. */
export function useDiscardGuard(hasText: boolean, title: string): void {
  const { overlays } = useRuntime();
  const navigation = useNavigation();

  usePreventRemove(hasText, ({ data }) => {
    void overlays
      .confirm({ title, confirmLabel: t('common.discard'), destructive: true })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
