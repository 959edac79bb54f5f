import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Option } from './option';
import { Text } from './Text';

type Props<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Fills its width, and scrolls where large text or a small phone leaves too little. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="overflow-hidden rounded-full border border-line bg-card">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-xs"
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className="min-h-touch grow py-xs active:opacity-70"
            >
              <View
                className={cx(
                  'grow items-center justify-center rounded-full px-sm',
                  selected ? 'bg-primary' : 'bg-transparent'
                )}
              >
                <Text variant="label" tone={selected ? 'onAccent' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
