import { LIMITS, resourceNamed, type Schedule, setResource } from '@meanwhile/core';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { describeLimit } from '../../../i18n/wording';
import { useEditor } from '../state/use-editor';

type Props = {
  count: number;
  /** What else to do with the named resource, in the same edit. */
  andThen?: (schedule: Schedule, resourceId: string) => Schedule;
};

/** Adds a resource by name, unless the schedule has it already. */
export function NewResourceField({ count, andThen = (schedule) => schedule }: Props): ReactNode {
  const editor = useEditor();
  const [text, setText] = useState('');
  const name = text.trim();

  function add(): void {
    if (name === '') return;
    setText('');
    editor.edit((schedule) => {
      const resource = resourceNamed(schedule, name) ?? { id: randomUUID(), name, capacity: 1 };
      return andThen(setResource(schedule, resource), resource.id);
    });
  }

  // Whoever types a name and closes the sheet means to add it.
  const addOnClose = useEffectEvent(add);
  useEffect(() => () => addOnClose(), []);

  if (count >= LIMITS.resources) return <Row tone="muted" title={describeLimit('resources')} />;
  return (
    <View className="flex-row items-center gap-md pl-md">
      <Icon icon={Plus} tone="primary" />
      <Input
        aria-label={t('editor.resources.new')}
        placeholder={t(count === 0 ? 'editor.resources.example' : 'editor.resources.new')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        enterKeyHint="done"
        maxLength={LIMITS.resourceNameChars}
        className="min-h-glove flex-1"
      />
      {name !== '' && (
        <Button
          variant="plain"
          label={t('editor.add')}
          spokenLabel={t('editor.resources.add')}
          onPress={add}
        />
      )}
    </View>
  );
}
