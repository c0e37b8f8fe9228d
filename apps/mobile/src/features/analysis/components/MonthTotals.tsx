import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Banner } from '@/shared/components';
import { FigureTiles, MONEY_IN, MONEY_OUT } from '@/shared/figures';
import { accountName } from '@/shared/transactions';
import { useList } from '@/store';
import { useSpending, type SectionProps } from '../useSpending';

/** The month's two totals, and what the analysis leaves out. */
export function MonthTotals({ analysis }: SectionProps): ReactNode {
  const { analysis: text, home } = useText();
  const format = useFormat();
  const open = useSpending(analysis);
  const accounts = useList('accounts');
  const { currency, omitted } = analysis;
  const { income, spending } = home.month;
  const tooNew = accounts.filter(({ id }) => omitted.accountIds.includes(id));
  return (
    <>
      <AppText variant="caption">{format.range(analysis)}</AppText>
      <FigureTiles
        tiles={[
          {
            ...MONEY_IN,
            label: income,
            amount: format.money(analysis.income),
            onPress: () => open(income, { flow: 'income' }),
          },
          {
            ...MONEY_OUT,
            label: spending,
            amount: format.money(analysis.spend),
            onPress: () => open(spending, {}),
          },
        ]}
      />
      {analysis.coverage !== 'whole' && (
        <Banner tone="amber" title={text.missingDays} />
      )}
      {tooNew.length > 0 && (
        <AppText variant="small">
          {text.tooNew(tooNew.map(accountName).join(', '))}
        </AppText>
      )}
      {accounts.some((account) => account.currency !== currency) && (
        <AppText variant="small">{home.month.omitted(currency)}</AppText>
      )}
    </>
  );
}
