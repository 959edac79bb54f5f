import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Header } from '../../../components/Header';
import { Input } from '../../../components/Input';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import type { Draft } from '../../../storage/records';
import { useTryDraft } from '../../editor/use-try-draft';
import { PastePreview } from './PastePreview';
import { type Naming, type Reading, readPasted } from './read-pasted';

const WIDE = { size: 'large', className: 'flex-1' } as const;

export function PasteScreen(): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [reading, setReading] = useState<Reading>();
  // Held here, so that it outlasts closing the preview to mend the text.
  const [chosen, setChosen] = useState<Partial<Naming>>({});
  const tryDraft = useTryDraft(text.trim() ? t('import.paste.discard') : undefined);

  function changeText(next: string): void {
    setText(next);
    setError(undefined);
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied) changeText(copied);
    else setError(t('import.paste.emptyClipboard'));
  }

  function showPreview(): void {
    Keyboard.dismiss();
    const read = readPasted(text);
    if ('reading' in read) setReading(read.reading);
    else setError(t(`import.paste.refusal.${read.refusal.code}`, read.refusal));
  }

  function open(draft: Draft): void {
    setReading(undefined);
    tryDraft(draft);
  }

  const preview = reading && (
    <PastePreview
      reading={reading}
      naming={{ ...reading.guessed, ...chosen }}
      onChoose={(choice) => setChosen({ ...chosen, ...choice })}
      onConverted={open}
      onClose={() => setReading(undefined)}
    />
  );

  return (
    <Screen sheets={preview}>
      <Header title={t('import.paste.title')} />
      <Field
        label={t('import.paste.label')}
        error={error}
        className="w-full max-w-page flex-1 self-center px-md py-xs"
      >
        {/* No maxLength, which would cut a long paste short without a word. */}
        <Input
          multiline
          aria-label={t('import.paste.label')}
          placeholder={t('import.paste.example')}
          value={text}
          onChangeText={changeText}
          className="flex-1 rounded-card border border-line bg-card p-md focus:border-primary"
        />
      </Field>
      <ActionBar>
        {text === '' ? (
          <Button
            {...WIDE}
            icon={ClipboardPaste}
            label={t('import.paste.fromClipboard')}
            onPress={() => void paste()}
          />
        ) : (
          <Button {...WIDE} label={t('import.paste.preview')} onPress={showPreview} />
        )}
      </ActionBar>
    </Screen>
  );
}
