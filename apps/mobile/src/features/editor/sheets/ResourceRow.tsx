import { deleteResource, LIMITS, type Resource, setResource } from '@meanwhile/core';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { Stepper } from '../fields/Stepper';
import { useEditor } from '../state/use-editor';

type Props = { resource: Resource; error?: string };

export const ResourceRow = memo(function ResourceRow({ resource, error }: Props): ReactNode {
  const editor = useEditor();
  const name = nameOf(resource);

  function change(fields: Partial<Resource>): void {
    editor.edit((schedule) => setResource(schedule, { ...resource, ...fields }), resource.id);
  }

  function remove(): void {
    editor.edit((schedule) => deleteResource(schedule, resource.id));
    editor.offerUndo(t('editor.deleted', { name }));
  }

  return (
    <Field error={error} className="py-sm pl-md pr-xs">
      <View className="flex-row items-center gap-xs">
        <Input
          aria-label={t('editor.resources.name')}
          placeholder={t('editor.resources.name')}
          value={resource.name}
          onChangeText={(text) => change({ name: text })}
          maxLength={LIMITS.resourceNameChars}
          enterKeyHint="done"
          className="min-h-touch flex-1"
        />
        <Stepper
          label={t('editor.resources.capacityOf', { name })}
          value={resource.capacity}
          most={LIMITS.capacity}
          onChange={(capacity) => change({ capacity })}
        />
        <IconButton
          variant="plain"
          tone="muted"
          icon={Trash}
          label={t('editor.resources.delete', { name })}
          onPress={remove}
        />
      </View>
    </Field>
  );
});
