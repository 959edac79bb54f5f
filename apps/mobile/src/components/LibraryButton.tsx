import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '../i18n';
import { Button, type ButtonVariant } from './Button';

/** The way out of a screen that has nothing to show. */
export function LibraryButton({ variant }: { variant?: ButtonVariant }): ReactNode {
  return (
    <Button variant={variant} label={t('common.toLibrary')} onPress={() => router.dismissTo('/')} />
  );
}
