import { isCounted } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  GoneState,
  Screen,
  Skeleton,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList, useStore } from '@/store';
import { DayList } from '../components/DayList';
import { ReviewPrompt } from '../components/ReviewPrompt';
import { RowTotals } from '../components/RowTotals';
import { evidenceTest, isGross } from '../filters';
import { isUnsorted } from '../ledgerRows';

/** The transactions behind a figure. */
export function EvidenceScreen({
  route: { params },
}: ScreenProps<'Evidence'>): ReactNode {
  const { transactions } = useText();
  const format = useFormat();
  const rows = useList('transactions').filter(evidenceTest(params));
  const isLoading = useStore((state) => state.isLoadingRows);
  const isPartial = useStore((state) => state.missingThrough !== null);
  const filter = 'filter' in params ? params.filter : {};
  const { from, to } = filter;
  // A figure made of transfers or of what is set aside would otherwise total nothing.
  const showsUncounted = 'ids' in params && !rows.every(isCounted);

  if (rows.length === 0) {
    const { title, gone, offline } = transactions.noEvidence;
    return (
      <Screen>
        {isLoading ? (
          <Skeleton />
        ) : (
          <GoneState
            icon="receipt-outline"
            title={title}
            body={isPartial ? offline : (params.note ?? gone)}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <DayList
        rows={rows}
        header={
          <Stack gap={12}>
            {!!params.note && (
              <AppText color="secondary">{params.note}</AppText>
            )}
            {!!from && !!to && (
              <AppText variant="caption">{format.range({ from, to })}</AppText>
            )}
            <RowTotals rows={rows} gross={isGross(filter) || showsUncounted} />
            {!filter.merchantKey && rows.some(isUnsorted) && <ReviewPrompt />}
          </Stack>
        }
      />
    </Screen>
  );
}
