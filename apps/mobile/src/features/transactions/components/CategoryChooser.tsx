import type { TransactionRecord } from '@finance-habit/contract';
import {
  categoryOf,
  SPENDING_CATEGORIES,
  type Category,
  nameOf,
} from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Button,
  CategoryPicker,
  ListRow,
  SwitchRow,
} from '@/shared/components';
import { isInflow } from '@/shared/transactions';
import { CATEGORY_LOOK } from '@/theme';
import { recategorise } from '../edits';

const FOR_INFLOWS: readonly Category[] = ['income', 'refund', 'transfer'];
export const FOR_OUTFLOWS: readonly Category[] = [
  ...SPENDING_CATEGORIES,
  'transfer',
];

export function CategoryChooser({
  row,
}: {
  row: TransactionRecord;
}): ReactNode {
  const { transactions, categories, common } = useText();
  const { detail } = transactions;
  const [isOpen, setIsOpen] = useState(false);
  const [isAlways, setIsAlways] = useState(false);
  const category = categoryOf(row);

  function choose(chosen: Category | null): void {
    recategorise(row, chosen, isAlways);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        {...CATEGORY_LOOK[category]}
        title={common.category}
        value={categories[category]}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPicker
        visible={isOpen}
        categories={isInflow(row) ? FOR_INFLOWS : FOR_OUTFLOWS}
        selected={category}
        onSelect={choose}
        onClose={() => setIsOpen(false)}
        header={
          <>
            {row.merchantKey !== '' && (
              <SwitchRow
                bare
                title={detail.always}
                description={detail.alwaysHint(nameOf(row))}
                value={isAlways}
                onChange={setIsAlways}
              />
            )}
            {(row.userCategory !== null || isAlways) && (
              <Button
                kind="text"
                label={detail.automatic}
                onPress={() => choose(null)}
              />
            )}
          </>
        }
      />
    </>
  );
}
