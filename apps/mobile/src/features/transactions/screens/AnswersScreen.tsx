import type { MerchantRuleRecord } from '@finance-habit/contract';
import { isOneOff, nameOf } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Card,
  EmptyState,
  GroupTitle,
  ListRow,
  RowGroup,
  Screen,
  TransactionRow,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList } from '@/store';
import { CATEGORY_LOOK, SPACE } from '@/theme';

export function AnswersScreen({
  navigation,
}: ScreenProps<'Answers'>): ReactNode {
  const { checkUp, transactions, categories } = useText();
  const { merchant } = transactions;
  const rows = useList('transactions');
  const latest = new Map(
    [...rows].reverse().map((row) => [row.merchantKey, row]),
  );
  const payees = useList('merchantRules')
    .flatMap((rule) => {
      const row = latest.get(rule.id);
      return row ? { rule, name: nameOf(row), foundName: row.foundName } : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name));
  const single = rows.filter(
    (row) => isOneOff(row) || (row.merchantKey === '' && row.userCategory),
  );

  const said = (rule: MerchantRuleRecord, foundName?: string): string =>
    [
      ...(rule.in && rule.in === rule.out
        ? [categories[rule.in]]
        : [
            rule.out && `${merchant.out}: ${categories[rule.out]}`,
            rule.in && `${merchant.in}: ${categories[rule.in]}`,
          ]),
      foundName && merchant.renamedFrom(foundName),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen>
      {payees.length + single.length === 0 && (
        <EmptyState icon="pricetags-outline" {...checkUp.answers.none} />
      )}
      {payees.length > 0 && (
        <>
          <GroupTitle title={checkUp.answers.payees} />
          <RowGroup>
            {payees.map(({ rule, name, foundName }) => (
              <ListRow
                key={rule.id}
                {...CATEGORY_LOOK[rule.out ?? rule.in ?? 'other']}
                title={name}
                description={said(rule, foundName)}
                onPress={() =>
                  navigation.navigate('Merchant', { merchantKey: rule.id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {single.length > 0 && (
        <>
          <GroupTitle title={checkUp.answers.single} />
          <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>
            {single.map((row) => (
              <TransactionRow key={row.id} row={row} showDate />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
