import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Bullet } from '../../../components/Bullet';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

const BULLET = '• ';
const FOLDED_LINES = 5;
/** The button takes the room of two lines, so it never hides fewer. */
const MOST_UNFOLDED_LINES = FOLDED_LINES + 2;

/** The ingredients or materials. A long list is folded, so that the steps begin in view. */
export function Materials({ notes }: { notes: string }): ReactNode {
  const lines = notes.split('\n');
  const [isFolded, setIsFolded] = useState(lines.length > MOST_UNFOLDED_LINES);
  return (
    <Group title={t('import.preview.materials')}>
      <View className="gap-1.5 px-md py-3">
        {(isFolded ? lines.slice(0, FOLDED_LINES) : lines).map((line, place) => (
          <Line key={place} text={line} />
        ))}
      </View>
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

function Line({ text }: { text: string }): ReactNode {
  if (!text.startsWith(BULLET)) return <Text variant="label">{text}</Text>;
  return <Bullet text={text.slice(BULLET.length)} />;
}
