import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** While there is a question, asks it before the screen is left by a button or by a swipe. */
export function useDiscardGuard(question = ''): void {
  const { overlays } = useRuntime();
  const navigation = useNavigation();

  usePreventRemove(question !== '', ({ data }) => {
    void overlays
      .confirm({ title: question, confirmLabel: t('common.discard'), destructive: true })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
