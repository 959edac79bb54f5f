import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { errorCodeOf } from '../api/api-error';
import { describeFailure } from '../i18n/failures';
import { Notice } from './Notice';

/** Says why a call to the server failed, if it did. */
export function FailureNotice({ error }: { error: Error | null }): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeFailure(error));
  }, [error]);

  if (!error) return null;
  const icon = errorCodeOf(error) === 'offline' ? WifiOff : undefined;
  return <Notice tone="danger" icon={icon} message={describeFailure(error)} />;
}
