import { isOneOff, nameOf } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { AddToPlan } from '@/features/planning';
import { useText } from '@/i18n';
import {
  Banner,
  GoneState,
  ListRow,
  RowGroup,
  Screen,
  Skeleton,
  SwitchRow,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { accountName } from '@/shared/transactions';
import { useRecord, useStore } from '@/store';
import { CategoryChooser } from '../components/CategoryChooser';
import { OtherLeg, RefundPair } from '../components/RelatedRows';
import { RowSummary } from '../components/RowSummary';
import { markRow } from '../edits';

export function TransactionScreen({
  route,
  navigation,
}: ScreenProps<'Transaction'>): ReactNode {
  const { transactions, common } = useText();
  const { detail } = transactions;
  const row = useRecord('transactions', route.params.id);
  const account = useRecord('accounts', row?.accountId);
  const isLoading = useStore((state) => state.isLoadingRows);

  if (!row) {
    return (
      <Screen>
        {isLoading ? (
          <Skeleton />
        ) : (
          <GoneState icon="receipt-outline" {...detail.gone} />
        )}
      </Screen>
    );
  }
  const { id, merchantKey } = row;
  return (
    <Screen>
      <RowSummary row={row} />
      {row.unusual && (
        <Banner
          tone="amber"
          title={common.row.unusual}
          body={detail.unusual[row.unusual]}
        />
      )}
      <RowGroup>
        <CategoryChooser row={row} />
        <SwitchRow
          icon="swap-horizontal"
          tone="blue"
          title={detail.transfer}
          description={detail.transferHint}
          value={row.isTransfer}
          onChange={(isTransfer) => markRow(id, { isTransfer })}
        />
        {!row.isTransfer && row.excludedAs !== 'returned' && (
          <SwitchRow
            icon="flash-outline"
            tone="violet"
            title={detail.oneOff}
            description={detail.oneOffHint}
            value={isOneOff(row)}
            onChange={(oneOff) => markRow(id, { oneOff })}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          tone="neutral"
          title={detail.exclude}
          description={detail.excludeHint}
          value={row.excluded && !isOneOff(row)}
          onChange={(excluded) => markRow(id, { excluded })}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="create-outline"
          tone="amber"
          title={row.note ? detail.note : detail.addNote}
          description={row.note}
          onPress={() => navigation.navigate('TransactionNote', { id })}
        />
        {merchantKey !== '' && (
          <ListRow
            icon="storefront-outline"
            tone="teal"
            title={transactions.merchant.rename}
            onPress={() =>
              navigation.navigate('RenameMerchant', { merchantKey })
            }
          />
        )}
      </RowGroup>
      <RefundPair row={row} />
      <OtherLeg row={row} />
      <AddToPlan row={row} />
      <RowGroup>
        {account && (
          <ListRow title={detail.account} description={accountName(account)} />
        )}
        <ListRow title={detail.bankText} description={row.description} />
        {merchantKey !== '' && (
          <ListRow
            title={detail.allAt(nameOf(row))}
            onPress={() =>
              navigation.push('Evidence', {
                title: nameOf(row),
                filter: { merchantKey },
              })
            }
          />
        )}
      </RowGroup>
    </Screen>
  );
}
