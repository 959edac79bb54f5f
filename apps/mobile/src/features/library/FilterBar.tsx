import { CATEGORIES } from '@meanwhile/core';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { t } from '../../i18n';
import type { Filter } from './filter';

const OWNERSHIPS = [
  { ownership: 'mine', icon: User },
  { ownership: 'shared', icon: Users },
] as const;

type Props = { filter: Filter; onChange: (filter: Filter) => void };

export function FilterBar({ filter, onChange }: Props): ReactNode {
  function toggle<Key extends 'category' | 'ownership'>(key: Key, value: Filter[Key]): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <View className="gap-sm">
      <SearchField
        label={t('library.search')}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-md"
        contentContainerClassName="gap-sm px-md"
      >
        <Chip
          label={t('library.all')}
          selected={!filter.category && !filter.ownership}
          onPress={() => onChange({ query: filter.query })}
        />
        {OWNERSHIPS.map(({ ownership, icon }) => (
          <Chip
            key={ownership}
            icon={icon}
            label={t(`library.ownership.${ownership}`)}
            selected={filter.ownership === ownership}
            onPress={() => toggle('ownership', ownership)}
          />
        ))}
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.category.${category}`)}
            selected={filter.category === category}
            onPress={() => toggle('category', category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
