import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { ChoiceRow } from './ChoiceRow';
import { CreateMenu } from './CreateMenu';
import { EmptyLibrary } from './EmptyLibrary';
import { type Entry, isValid } from './entries';
import { EntryList } from './EntryList';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { applyFilter, NO_FILTER } from './filter';
import { FilterBar } from './FilterBar';
import { LibraryActions } from './LibraryActions';
import { LibraryHeader } from './LibraryHeader';
import { ListHeading } from './ListHeading';
import { Pinned } from './Pinned';
import { useCombine } from './use-combine';
import { useLibraryContents } from './use-library-contents';

export function LibraryScreen(): ReactNode {
  const { entries, liveRuns } = useLibraryContents();
  const [filter, setFilter] = useState(NO_FILTER);
  const [creating, setCreating] = useState(false);
  const [menuEntry, setMenuEntry] = useState<Entry>();

  const combinable = useMemo(() => entries.filter(isValid), [entries]);
  const combine = useCombine(combinable);
  const offered = combine.chosen ? combinable : entries;
  const shown = useMemo(() => applyFilter(offered, filter), [offered, filter]);

  const renderRow = useCallback(
    (entry: Entry) => <EntryRow entry={entry} onMore={setMenuEntry} />,
    []
  );
  function renderChoice(entry: Entry): ReactNode {
    const chosen = combine.chosen?.includes(entry.schedule) ?? false;
    return <ChoiceRow entry={entry} chosen={chosen} onToggle={combine.toggle} />;
  }

  const header = (
    <>
      <Pinned liveRuns={liveRuns} />
      {entries.length > 0 && <FilterBar filter={filter} onChange={setFilter} />}
      {shown.length > 0 && (
        <ListHeading count={shown.length} combine={combine} canCombine={combinable.length > 1} />
      )}
    </>
  );
  const empty =
    entries.length === 0 ? (
      <EmptyLibrary />
    ) : (
      <EmptyState icon={SearchX} title={t('library.noMatch')}>
        <Button variant="plain" label={t('library.showAll')} onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );
  const sheets = (
    <>
      {creating && <CreateMenu onClose={() => setCreating(false)} />}
      {menuEntry && <EntryMenu entry={menuEntry} onClose={() => setMenuEntry(undefined)} />}
    </>
  );

  return (
    <Screen sheets={sheets}>
      <LibraryHeader />
      <EntryList
        entries={shown}
        header={header}
        empty={empty}
        renderEntry={combine.chosen ? renderChoice : renderRow}
      />
      <LibraryActions combine={combine} onCreate={() => setCreating(true)} />
    </Screen>
  );
}
