import type { Schedule } from '@meanwhile/core';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

const FOLDED_LINES = 5;
/** The button takes the room of two lines, so it never hides fewer. */
const MOST_UNFOLDED_LINES = FOLDED_LINES + 2;

type Props = { category: Schedule['category']; notes: string };

/** What to have at hand. A long list is folded, so that the steps begin in view. */
export function Materials({ category, notes }: Props): ReactNode {
  const lines = notes.split('\n');
  const [isFolded, setIsFolded] = useState(lines.length > MOST_UNFOLDED_LINES);
  return (
    <Group
      title={t(category === 'cooking' ? 'import.preview.ingredients' : 'import.preview.materials')}
    >
      <Text variant="detail" className="px-md py-3 leading-6">
        {isFolded ? lines.slice(0, FOLDED_LINES).join('\n') : notes}
      </Text>
      {isFolded && (
        <Button
          variant="plain"
          label={t('import.preview.showAll')}
          onPress={() => setIsFolded(false)}
        />
      )}
    </Group>
  );
}
