import { Linking } from 'react-native';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/use-runtime';

/** Opens the server's page on what is stored, in the browser. */
export function useOpenPrivacy(): () => void {
  const { services, overlays } = useRuntime();
  const url = `${services.apiUrl}/privacy`;
  return () => {
    Linking.openURL(url).catch(() =>
      overlays.showToast({ message: t('account.privacyFailed', { url }) })
    );
  };
}
