import { CATEGORIES } from '@meanwhile/core';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { t } from '../../i18n';
import type { Filter } from './filter';

const OWNERSHIPS = [
  { ownership: 'mine', icon: User },
  { ownership: 'shared', icon: Users },
] as const;

type OnChange = (change: (filter: Filter) => Filter) => void;

export function FilterBar({ filter, onChange }: { filter: Filter; onChange: OnChange }): ReactNode {
  return (
    <View className="gap-sm">
      <SearchField
        label={t('library.search')}
        value={filter.query}
        onChange={(query) => onChange((current) => ({ ...current, query }))}
      />
      <Chips category={filter.category} ownership={filter.ownership} onChange={onChange} />
    </View>
  );
}

type ChipsProps = Omit<Filter, 'query'> & { onChange: OnChange };

const Chips = memo(function Chips({ onChange, ...chosen }: ChipsProps): ReactNode {
  function toggle<Key extends keyof typeof chosen>(key: Key, value: Filter[Key]): void {
    onChange((filter) => ({ ...filter, [key]: filter[key] === value ? undefined : value }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-md"
      contentContainerClassName="gap-sm px-md"
    >
      <Chip
        label={t('library.all')}
        selected={!chosen.category && !chosen.ownership}
        onPress={() => onChange(({ query }) => ({ query }))}
      />
      {OWNERSHIPS.map(({ ownership, icon }) => (
        <Chip
          key={ownership}
          icon={icon}
          label={t(`library.ownership.${ownership}`)}
          selected={chosen.ownership === ownership}
          onPress={() => toggle('ownership', ownership)}
        />
      ))}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common.category.${category}`)}
          selected={chosen.category === category}
          onPress={() => toggle('category', category)}
        />
      ))}
    </ScrollView>
  );
});
