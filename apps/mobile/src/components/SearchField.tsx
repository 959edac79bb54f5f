import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_CHARS = 100;

type Props = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-sm rounded-full border border-line bg-card pl-md">
      <Icon icon={Search} tone="muted" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_CHARS}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-touch flex-1"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          tone="muted"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
