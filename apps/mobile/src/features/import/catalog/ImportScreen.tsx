import { IMPORT_TABS, type ImportResult, type ImportTab } from '@meanwhile/contracts';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import { useTryDraft } from '../../editor/use-try-draft';
import { convertResult } from './convert-result';
import { ResultPreview } from './ResultPreview';
import { Results } from './Results';
import { useSettledText } from './use-settled-text';

const TABS = IMPORT_TABS.map((value) => ({ value, label: t(`import.tab.${value}`) }));

export function ImportScreen(): ReactNode {
  const [tab, setTab] = useState<ImportTab>('meals');
  const [typed, setTyped] = useState('');
  const [previewed, setPreviewed] = useState<ImportResult>();
  const query = useSettledText(typed.trim());
  const tryDraft = useTryDraft();

  function convert(result: ImportResult): void {
    setPreviewed(undefined);
    tryDraft(convertResult(result, tab, randomUUID));
  }

  const preview = previewed && (
    <ResultPreview
      result={previewed}
      onConvert={() => convert(previewed)}
      onClose={() => setPreviewed(undefined)}
    />
  );

  return (
    <Screen sheets={preview}>
      <Header title={t('import.title')} />
      <View className="gap-sm px-md pb-sm pt-xs">
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        <SearchField label={t(`import.search.${tab}`)} value={typed} onChange={setTyped} />
      </View>
      <View className="flex-1">
        <Results key={tab} tab={tab} query={query} onOpen={setPreviewed} onShowTab={setTab} />
      </View>
      <ActionBar>
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('import.paste.title')}
          onPress={() => router.navigate('/import/paste')}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
