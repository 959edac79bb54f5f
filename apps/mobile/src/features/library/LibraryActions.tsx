import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import type { Combine } from './use-combine';

const WIDE = { size: 'large', className: 'flex-1' } as const;

type Props = { combine: Combine; onCreate: () => void };

export function LibraryActions({ combine, onCreate }: Props): ReactNode {
  if (combine.chosen) {
    return (
      <ActionBar>
        <Button {...WIDE} variant="secondary" label={t('common.cancel')} onPress={combine.cancel} />
        <Button
          {...WIDE}
          icon={Merge}
          label={t('library.combine.label')}
          disabled={combine.chosen.length < 2}
          onPress={combine.finish}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Button
        {...WIDE}
        variant="secondary"
        icon={BookOpen}
        label={t('library.import')}
        onPress={() => router.navigate('/import')}
      />
      <Button {...WIDE} icon={Plus} label={t('library.create')} onPress={onCreate} />
    </ActionBar>
  );
}
