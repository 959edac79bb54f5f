import type { ReactNode } from 'react';
import { Group } from './Group';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export type MenuItem = RowProps & { onPress: () => void };

type Props = { title: string; items: MenuItem[]; onClose: () => void };

/** A choice of actions. It closes as one is chosen. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  function choose(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {items.map((item) => (
          <Row key={item.title} {...item} onPress={() => choose(item)} />
        ))}
      </Group>
    </Sheet>
  );
}
