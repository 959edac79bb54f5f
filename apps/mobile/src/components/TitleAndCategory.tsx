import { CATEGORIES, LIMITS, type Schedule } from '@meanwhile/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Dropdown } from './Dropdown';
import { NameField } from './NameField';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: t(`common.category.${value}`),
}));

type Props = Pick<Schedule, 'title' | 'category'> & {
  placeholder: string;
  error?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  onChangeTitle: (title: string) => void;
  onChangeCategory: (category: Schedule['category']) => void;
};

export function TitleAndCategory({
  title,
  category,
  onChangeTitle,
  onChangeCategory,
  ...titleField
}: Props): ReactNode {
  return (
    <View className="gap-sm">
      <NameField
        inline
        label={t('editor.title')}
        value={title}
        onChangeText={onChangeTitle}
        maxLength={LIMITS.titleChars}
        {...titleField}
      />
      <Dropdown
        inline
        label={t('editor.category')}
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={onChangeCategory}
      />
    </View>
  );
}
