import type { Category } from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  CategoryPicker,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  Screen,
  showToast,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList } from '@/store';
import { SPACE } from '@/theme';
import { FOR_OUTFLOWS } from '../components/CategoryChooser';
import { recategorise, undoMerchantCategory } from '../edits';
import { unsortedMerchants, type UnsortedMerchant } from '../ledgerRows';
import { likelyCategories } from '../likelyCategories';

/** The next ones move up as these are sorted. */
const MERCHANTS_SHOWN = 8;

export function ReviewScreen({
  navigation,
}: ScreenProps<'ReviewMerchants'>): ReactNode {
  const { transactions, categories, common } = useText();
  const { review } = transactions;
  const format = useFormat();
  const records = useList('transactions');
  const merchants = unsortedMerchants(records);
  const [picking, setPicking] = useState<UnsortedMerchant | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [shown, setShown] = useState(MERCHANTS_SHOWN);

  function sort({ name, latest }: UnsortedMerchant, category: Category): void {
    recategorise(latest, category, true);
    showToast(review.sorted(name, categories[category]), {
      label: common.undo,
      onPress: () => undoMerchantCategory(latest, category),
    });
  }

  return (
    <Screen>
      {merchants.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          {...review.finished}
          action={{ label: common.done, onPress: navigation.goBack }}
        />
      ) : (
        <AppText color="secondary">{review.intro(merchants.length)}</AppText>
      )}
      {merchants.slice(0, shown).map((merchant) => {
        const { name, count, spent } = merchant;
        const { merchantKey, currency, date } = merchant.latest;
        const rows = records.filter((row) => row.merchantKey === merchantKey);
        return (
          <Card key={merchantKey} style={{ gap: 0, paddingVertical: SPACE.sm }}>
            <ListRow
              bare
              title={name}
              description={
                count > 1
                  ? transactions.count(count, format.number(count))
                  : format.day(date)
              }
              value={format.money(spent, { currency })}
              onPress={() =>
                navigation.push('Evidence', {
                  title: name,
                  filter: { merchantKey },
                })
              }
            />
            <ChipRow>
              <Chip
                dropdown
                tone="green"
                label={common.choose}
                onPress={() => {
                  setPicking(merchant);
                  setIsOpen(true);
                }}
              />
              {likelyCategories(rows).map((category) => (
                <Chip
                  key={category}
                  label={categories[category]}
                  onPress={() => sort(merchant, category)}
                />
              ))}
            </ChipRow>
          </Card>
        );
      })}
      {merchants.length > shown && (
        <Button
          kind="text"
          label={review.more}
          onPress={() => setShown(shown + MERCHANTS_SHOWN)}
        />
      )}
      <CategoryPicker
        visible={isOpen}
        title={picking?.name}
        categories={FOR_OUTFLOWS.filter((category) => category !== 'other')}
        selected={null}
        onSelect={(category) => picking && sort(picking, category)}
        onClose={() => setIsOpen(false)}
      />
    </Screen>
  );
}
