import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** Rows in one card, with a hairline between them. */
export function Group({ title, footnote, children }: Props): ReactNode {
  return (
    <View className="gap-sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-line' : ''}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="detail" tone="muted" className="px-xs">
          {footnote}
        </Text>
      )}
    </View>
  );
}
