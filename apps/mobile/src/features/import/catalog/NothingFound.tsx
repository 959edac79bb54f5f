import { IMPORT_TABS, type ImportTab } from '@meanwhile/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { t } from '../../../i18n';
import { useSearch } from './use-search';

type Props = { query: string; onShowTab: (tab: ImportTab) => void };

/** Nobody can know which tab brownies are under, so this points to any that has a match. */
export function NothingFound(props: Props): ReactNode {
  return (
    <Page>
      <EmptyState
        icon={SearchX}
        title={t('import.nothingFound')}
        message={t('import.nothingFoundHint')}
      >
        {IMPORT_TABS.map((tab) => (
          <MatchesButton key={tab} tab={tab} {...props} />
        ))}
      </EmptyState>
    </Page>
  );
}

function MatchesButton({ tab, query, onShowTab }: Props & { tab: ImportTab }): ReactNode {
  const count = useSearch(tab, query).data?.results.length;
  if (!count) return null;
  return (
    <Button
      label={t('import.foundElsewhere', { count, tab: t(`import.tab.${tab}`) })}
      onPress={() => onShowTab(tab)}
    />
  );
}
