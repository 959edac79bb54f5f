import {
  LIMITS,
  removeResourceUse,
  type Resource,
  type ResourceUse,
  setResourceUse,
} from '@meanwhile/core';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { Stepper } from '../fields/Stepper';
import { useEditor } from '../state/use-editor';

type Props = { stepId: string; resource: Resource; use?: ResourceUse };

/** Whether a step uses a resource, how much of it, and, when asked for, at what setting. */
export const ResourceUseRow = memo(function ResourceUseRow({
  stepId,
  resource,
  use,
}: Props): ReactNode {
  const editor = useEditor();
  const [showsSetting, setShowsSetting] = useState(use?.setting !== undefined);
  const name = nameOf(resource);

  function change(fields: Partial<ResourceUse>): void {
    const next = { resourceId: resource.id, amount: 1, ...use, ...fields };
    editor.edit((schedule) => setResourceUse(schedule, stepId, next), resource.id);
  }

  function toggle(isUsed: boolean): void {
    if (isUsed) change({});
    else editor.edit((schedule) => removeResourceUse(schedule, stepId, resource.id));
    setShowsSetting(false);
  }

  return (
    <View className="pl-md pr-sm">
      <View className="min-h-glove flex-row items-center">
        <View className="flex-1">
          <Checkbox label={name} checked={use !== undefined} onChange={toggle} />
        </View>
        {use && !showsSetting && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={Thermometer}
            label={t('timing.setting.add', { name })}
            onPress={() => setShowsSetting(true)}
          />
        )}
        {use && (
          <Stepper
            label={t('editor.resources.amountOf', { name })}
            value={use.amount}
            most={LIMITS.capacity}
            onChange={(amount) => change({ amount })}
          />
        )}
      </View>
      {use && showsSetting && (
        <TextField
          label={t('timing.setting.label', { name })}
          hint={t('timing.setting.hint')}
          placeholder={t('timing.setting.example')}
          value={use.setting ?? ''}
          onChangeText={(text) => change({ setting: text.trimStart() || undefined })}
          autoFocus={use.setting === undefined}
          maxLength={LIMITS.settingChars}
          enterKeyHint="done"
          className="pb-3 pr-sm"
        />
      )}
    </View>
  );
});
