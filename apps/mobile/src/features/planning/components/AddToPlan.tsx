import type { TransactionRecord } from '@finance-habit/contract';
import { isCounted } from '@finance-habit/core/ledger';
import { ADDED_CADENCES } from '@finance-habit/core/recurring';
import { useState, type ReactNode } from 'react';
import { errorText, useText } from '@/i18n';
import {
  choicesOf,
  ListRow,
  OptionSheet,
  RowGroup,
  showToast,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { isInflow } from '@/shared/transactions';
import {
  callAndSync,
  useCurrency,
  useIsOffline,
  useIsPremium,
  useList,
} from '@/store';

/** On a payment's own screen, for a bill that detection has not found. */
export function AddToPlan({ row }: { row: TransactionRecord }): ReactNode {
  const text = useText().planning;
  const navigator = useNavigator();
  const isPremium = useIsPremium();
  const isOffline = useIsOffline();
  const currency = useCurrency();
  const series = useList('series').find(({ transactionIds }) =>
    transactionIds.includes(row.id),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const isSpending = !isInflow(row) && isCounted(row);
  if (!isPremium || !isSpending || row.pending || row.currency !== currency)
    return null;

  function add(cadence: (typeof ADDED_CADENCES)[number]): void {
    callAndSync('POST /series', {
      body: { transactionId: row.id, cadence },
    }).then(
      ({ merchantName }) => showToast(text.add.done(merchantName)),
      (error: unknown) => showToast(errorText(error)),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          tone="indigo"
          {...(series
            ? {
                title: text.add.see,
                description: text.cadence(series),
                onPress: () => navigator.navigate('Planning'),
              }
            : {
                title: text.add.title,
                description: text.add.hint,
                disabled: isOffline,
                onPress: () => setIsChoosing(true),
              })}
        />
      </RowGroup>
      <OptionSheet
        visible={isChoosing}
        title={text.add.question}
        options={choicesOf(ADDED_CADENCES, text.cadences)}
        selected={null}
        onSelect={add}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
