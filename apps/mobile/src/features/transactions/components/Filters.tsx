import { monthToDate } from '@finance-habit/core/calendar';
import { CATEGORIES } from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  CategoryPicker,
  Chip,
  ChipRow,
  DayRangePicker,
  OptionSheet,
} from '@/shared/components';
import { accountName } from '@/shared/transactions';
import { useList } from '@/store';
import { ACCOUNT_LOOK } from '@/theme';
import { isFiltered, NO_FILTERS, PERIODS, type ListFilters } from '../filters';

type Picker = 'days' | 'accounts' | 'categories';

interface FiltersProps {
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item)
    ? list.filter((other) => other !== item)
    : [...list, item];
}

/** "Dining +2", or `none` when nothing is chosen. */
function summary([first, ...rest]: readonly string[], none: string): string {
  if (!first) return none;
  return rest.length > 0 ? `${first} +${rest.length}` : first;
}

export function Filters({ filters, onChange }: FiltersProps): ReactNode {
  const text = useText();
  const labels = text.transactions.filters;
  const format = useFormat();
  const accounts = useList('accounts');
  const [newest] = useList('transactions');
  const [picker, setPicker] = useState<Picker | null>(null);
  const { period, accountIds, categories } = filters;
  const days = typeof period === 'string' ? null : period;
  const change = (part: Partial<ListFilters>): void =>
    onChange({ ...filters, ...part });
  const close = (): void => setPicker(null);
  const chosenAccounts = accounts.filter(({ id }) => accountIds.includes(id));

  return (
    <>
      <ChipRow>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            label={labels.periods[option]}
            selected={period === option}
            onPress={() => change({ period: option })}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={days ? format.range(days) : labels.dates}
          selected={days !== null}
          onPress={() => setPicker('days')}
        />
      </ChipRow>
      <ChipRow>
        <Chip
          dropdown
          label={summary(
            chosenAccounts.map(({ name }) => name),
            labels.account,
          )}
          tone={accountIds.length > 0 ? 'green' : undefined}
          onPress={() => setPicker('accounts')}
        />
        <Chip
          dropdown
          label={summary(
            categories.map((category) => text.categories[category]),
            text.common.category,
          )}
          tone={categories.length > 0 ? 'green' : undefined}
          onPress={() => setPicker('categories')}
        />
        {isFiltered(filters) && (
          <Chip
            icon="close"
            tone="neutral"
            label={labels.clear}
            onPress={() => onChange(NO_FILTERS)}
          />
        )}
      </ChipRow>
      <DayRangePicker
        visible={picker === 'days'}
        title={labels.dates}
        // Opens where the transactions are, which for an old statement is years back.
        value={days ?? (newest && monthToDate(newest.date))}
        onSelect={(range) => change({ period: range })}
        onClose={close}
      />
      <OptionSheet
        multiple
        visible={picker === 'accounts'}
        title={labels.account}
        options={accounts.map((account) => ({
          value: account.id,
          label: accountName(account),
          ...ACCOUNT_LOOK[account.type],
        }))}
        selected={accountIds}
        onSelect={(id) => change({ accountIds: toggled(accountIds, id) })}
        onClose={close}
      />
      <CategoryPicker
        multiple
        visible={picker === 'categories'}
        categories={CATEGORIES}
        selected={categories}
        onSelect={(category) =>
          change({ categories: toggled(categories, category) })
        }
        onClose={close}
      />
    </>
  );
}
