import { type Dependency, removeDependency, setDependency } from '@meanwhile/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { describeLongestWait, describeWaits } from '../../../i18n/wording';
import { LengthField } from '../fields/LengthField';
import { useEditor } from '../state/use-editor';

type Props = { stepId: string; link: Dependency; name: string };

/** One step that this one waits for. Its waits stay folded away until it is tapped. */
export const DependencyRow = memo(function DependencyRow({ stepId, link, name }: Props): ReactNode {
  const editor = useEditor();
  const [isOpen, setIsOpen] = useState(false);
  const { fromStepId, lagSec, maxWaitSec } = link;

  function change(fields: Partial<Dependency>): void {
    editor.edit((schedule) => setDependency(schedule, stepId, { ...link, ...fields }), fromStepId);
  }

  return (
    <>
      <Row
        icon={CornerDownRight}
        title={name}
        detail={describeWaits(link)}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View className="gap-sm px-md pb-md">
          <LengthField
            label={t('editor.dependencies.lag')}
            hint={t('editor.dependencies.lagHint')}
            lengthSec={lagSec}
            onChange={(lengthSec) => change({ lagSec: lengthSec })}
          />
          <Checkbox
            label={t('timing.longestWait.limit')}
            detail={t('timing.longestWait.limitHint')}
            checked={maxWaitSec !== undefined}
            onChange={(isLimited) => change({ maxWaitSec: isLimited ? 0 : undefined })}
          />
          {maxWaitSec !== undefined && (
            <LengthField
              label={t('timing.longestWait.label')}
              hint={describeLongestWait(maxWaitSec)}
              lengthSec={maxWaitSec}
              onChange={(lengthSec) => change({ maxWaitSec: lengthSec })}
            />
          )}
          <Button
            variant="danger"
            label={t('editor.dependencies.remove')}
            onPress={() =>
              editor.edit((schedule) => removeDependency(schedule, stepId, fromStepId))
            }
          />
        </View>
      )}
    </>
  );
});
