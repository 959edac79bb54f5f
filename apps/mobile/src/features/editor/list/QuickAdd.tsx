import { LIMITS, readQuickStep, type Track } from '@meanwhile/core';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { nameOf } from '../../../i18n/names';
import { describeLengthOrRange, describeLimit } from '../../../i18n/wording';
import { addTypedStep, typeStep } from '../state/typed-steps';
import { useEditor, useEditorState } from '../state/use-editor';

type Props = {
  track: Track;
  isFull: boolean;
  showsExample: boolean;
  onTyping: (isTyping: boolean) => void;
};

/** The field at a track's end. Return adds the step and keeps the keyboard up for the next. */
export function QuickAdd({ track, isFull, showsExample, onTyping }: Props): ReactNode {
  const editor = useEditor();
  const text = useEditorState(({ typedSteps }) => typedSteps[track.id] ?? '');
  const add = (): void => addTypedStep(editor, track.id);

  const input = useRef<TextInput>(null);
  const isWanted = useEditorState(({ trackToFill, sheet }) => trackToFill === track.id && !sheet);
  useEffect(() => {
    if (!isWanted) return;
    input.current?.focus();
    editor.setState({ trackToFill: undefined });
  }, [editor, isWanted]);

  if (isFull && text === '') {
    return (
      <Text variant="detail" tone="muted" className="px-md py-3">
        {describeLimit('steps')}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-sm pb-xs pl-3">
      <Icon icon={Plus} tone="primary" size={18} />
      <Input
        ref={input}
        aria-label={t('editor.quickAdd.label', { track: nameOf(track) })}
        placeholder={t(showsExample ? 'editor.quickAdd.example' : 'editor.quickAdd.placeholder')}
        value={text}
        onChangeText={(typed) => typeStep(editor, track.id, typed)}
        onSubmitEditing={add}
        onFocus={() => onTyping(true)}
        onBlur={() => onTyping(false)}
        blurOnSubmit={false}
        enterKeyHint="next"
        maxLength={LIMITS.stepNameChars}
        className="min-h-touch flex-1"
      />
      {text.trim() !== '' && (
        <Button
          variant="plain"
          icon={CornerDownLeft}
          label={describeLengthOrRange(readQuickStep(text))}
          spokenLabel={t('editor.quickAdd.submit')}
          onPress={add}
        />
      )}
    </View>
  );
}
