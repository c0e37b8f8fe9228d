import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import {
  Card,
  choicesOf,
  SectionTitle,
  Segmented,
  Stack,
} from '@/shared/components';
import { FirstFew } from '@/shared/figures';
import { accountName } from '@/shared/transactions';
import { useList } from '@/store';
import { ACCOUNT_LOOK, CATEGORY_LOOK, SPACE, usePalette } from '@/theme';
import { useSpending, type SectionProps } from '../useSpending';
import { PortionRow } from './PortionRow';

const VIEWS = ['merchant', 'account'] as const;
const MERCHANTS_PER_ACCOUNT = 3;

interface MerchantsProps extends SectionProps {
  merchants: SectionProps['analysis']['merchants'];
  accountId?: string;
  count?: number;
}

function Merchants({
  analysis,
  merchants,
  accountId,
  count,
}: MerchantsProps): ReactNode {
  const text = useText().analysis;
  const open = useSpending(analysis);
  return (
    <FirstFew items={merchants} keyOf={({ key }) => key} count={count}>
      {(merchant) => {
        const name = merchant.name ?? text.noMerchant;
        return (
          <PortionRow
            {...(!accountId && CATEGORY_LOOK[merchant.category])}
            name={name}
            amount={merchant.amount}
            share={merchant.share}
            detail={text.payments(merchant.count)}
            onPress={() => open(name, { merchantKey: merchant.key, accountId })}
          />
        );
      }}
    </FirstFew>
  );
}

function Accounts({ analysis }: SectionProps): ReactNode {
  const text = useText().analysis;
  const open = useSpending(analysis);
  const linked = useList('accounts');
  const { border } = usePalette();
  return analysis.accounts.map(({ key: accountId, merchants, ...portion }) => {
    const account = linked.find(({ id }) => id === accountId);
    if (!account) return null;
    const name = accountName(account);
    return (
      <Stack key={accountId} gap={0}>
        <PortionRow
          {...ACCOUNT_LOOK[account.type]}
          name={name}
          amount={portion.amount}
          share={portion.share}
          detail={text.payments(portion.count)}
          onPress={() => open(name, { accountId })}
        />
        <Stack style={[styles.nested, { borderColor: border }]}>
          <Merchants
            {...{ analysis, merchants, accountId }}
            count={MERCHANTS_PER_ACCOUNT}
          />
        </Stack>
      </Stack>
    );
  });
}

export function MoneyFlow({ analysis }: SectionProps): ReactNode {
  const text = useText().analysis;
  const [view, setView] = useState<(typeof VIEWS)[number]>('merchant');
  if (analysis.merchants.length === 0) return null;
  return (
    <Card>
      <SectionTitle title={text.moneyFlow} />
      <Segmented
        options={choicesOf(VIEWS, text.views)}
        value={view}
        onChange={setView}
      />
      {view === 'merchant' ? (
        <Merchants analysis={analysis} merchants={analysis.merchants} />
      ) : (
        <Accounts analysis={analysis} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  nested: { marginLeft: SPACE.md, paddingLeft: 25, borderLeftWidth: 1 },
});
