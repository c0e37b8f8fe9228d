import type { TransactionRecord } from '@finance-habit/contract';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useText } from '@/i18n';
import {
  EmptyState,
  FirstSync,
  LinkPrompt,
  Row,
  Screen,
  SearchField,
  Stack,
} from '@/shared/components';
import { useIsLoaded, useList, useToday } from '@/store';
import { SPACE } from '@/theme';
import { DayList } from '../components/DayList';
import { Filters } from '../components/Filters';
import { ReviewPrompt } from '../components/ReviewPrompt';
import { RowCount, RowTotals } from '../components/RowTotals';
import {
  isFiltered,
  listTest,
  NO_FILTERS,
  searchTest,
  type ListFilters,
} from '../filters';

export function TransactionsScreen(): ReactNode {
  const { transactions } = useText();
  const isLoaded = useIsLoaded();
  const [search, setSearch] = useState('');
  const [chosen, setFilters] = useState(NO_FILTERS);
  const accounts = useList('accounts');
  const filters = {
    ...chosen,
    accountIds: chosen.accountIds.filter((id) =>
      accounts.some((account) => account.id === id),
    ),
  };
  // Typing and editing stay instant while the list catches up.
  const rows = useDeferredValue(useList('transactions'));
  const settledSearch = useDeferredValue(search);

  if (rows.length === 0) {
    return <Screen>{isLoaded ? <LinkPrompt /> : <FirstSync />}</Screen>;
  }
  return (
    <Screen scroll={false} gap={SPACE.sm}>
      <SearchField
        label={transactions.search}
        value={search}
        onChange={setSearch}
      />
      <Stack gap={0}>
        <Filters filters={filters} onChange={setFilters} />
      </Stack>
      <Results
        rows={rows}
        search={settledSearch}
        filters={filters}
        onClear={() => {
          setSearch('');
          setFilters(NO_FILTERS);
        }}
      />
    </Screen>
  );
}

interface ResultsProps {
  rows: readonly TransactionRecord[];
  search: string;
  filters: ListFilters;
  onClear: () => void;
}

function Results({ rows, search, filters, onClear }: ResultsProps): ReactNode {
  const { transactions, categories } = useText();
  const today = useToday();
  const filtered = isFiltered(filters)
    ? rows.filter(listTest(filters, today))
    : rows;
  const found = search.trim()
    ? filtered.filter(searchTest(search, categories))
    : filtered;

  if (found.length === 0) {
    const { title, body, clear } = transactions.noResults;
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon="search-outline"
          title={title}
          body={body}
          action={{ label: clear, onPress: onClear }}
        />
      </ScrollView>
    );
  }
  const header =
    found !== rows ? (
      <RowTotals rows={found} />
    ) : (
      <Row spread wrap>
        <RowCount rows={rows} />
        <ReviewPrompt />
      </Row>
    );
  return (
    <DayList
      topKey={JSON.stringify([search, filters])}
      rows={found}
      header={header}
    />
  );
}
