import type { TransactionRecord } from '@finance-habit/contract';
import { categoryOf, nameOf, type Category } from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Button,
  CategoryPicker,
  ListRow,
  SwitchRow,
} from '@/shared/components';
import { isInflow } from '@/shared/transactions';
import { useRecord } from '@/store';
import { CATEGORY_LOOK } from '@/theme';
import { CATEGORIES_FOR } from '../categories';
import { markRow } from '../edits';

export function CategoryChooser({
  row,
}: {
  row: TransactionRecord;
}): ReactNode {
  const { transactions, categories, common } = useText();
  const { detail } = transactions;
  const [isOpen, setIsOpen] = useState(false);
  const direction = isInflow(row) ? 'in' : 'out';
  const rule = useRecord('merchantRules', row.merchantKey)?.[direction];
  const category = categoryOf(row);
  const isAlways = rule === category;

  function choose(userCategory: Category | null): void {
    markRow(row.id, { userCategory, alwaysForMerchant: isAlways });
    setIsOpen(false);
  }

  function switchAlways(isOn: boolean): void {
    const userCategory = isOn ? category : null;
    markRow(row.id, { userCategory, alwaysForMerchant: true });
    // The rule goes, and this row stays as it is shown.
    if (!isOn) markRow(row.id, { userCategory: category });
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
        categories={CATEGORIES_FOR[direction]}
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
                onChange={switchAlways}
              />
            )}
            {(row.userCategory !== null || isAlways) && (
              <Button
                kind="text"
                label={
                  rule && !isAlways
                    ? detail.likeTheRest(categories[rule])
                    : detail.automatic
                }
                onPress={() => choose(null)}
              />
            )}
          </>
        }
      />
    </>
  );
}
