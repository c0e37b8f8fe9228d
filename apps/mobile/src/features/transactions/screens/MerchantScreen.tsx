import type { Direction } from '@finance-habit/core/checkUp';
import { nameOf, type Category } from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  CategoryPicker,
  GoneState,
  ListRow,
  RowGroup,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList, useRecord } from '@/store';
import { CATEGORIES_FOR } from '../categories';
import { editLedger } from '../edits';

/** What the member has said about one payee, to change or take back. */
export function MerchantScreen({
  route,
  navigation,
}: ScreenProps<'Merchant'>): ReactNode {
  const { merchant, detail, noEvidence } = useText().transactions;
  const { merchantKey } = route.params;
  const row = useList('transactions').find(
    (one) => one.merchantKey === merchantKey,
  );
  if (!row) {
    return (
      <Screen>
        <GoneState
          icon="storefront-outline"
          title={noEvidence.title}
          body={noEvidence.gone}
        />
      </Screen>
    );
  }
  const name = nameOf(row);
  return (
    <Screen>
      <AppText variant="title" role="heading">
        {name}
      </AppText>
      <AppText color="secondary">{merchant.covers}</AppText>
      <RowGroup>
        <RuleRow merchantKey={merchantKey} direction="out" />
        <RuleRow merchantKey={merchantKey} direction="in" />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={merchant.rename}
          onPress={() => navigation.navigate('RenameMerchant', { merchantKey })}
        />
        <ListRow
          title={detail.allAt(name)}
          onPress={() =>
            navigation.push('Evidence', {
              title: name,
              filter: { merchantKey },
            })
          }
        />
      </RowGroup>
    </Screen>
  );
}

interface RuleRowProps {
  merchantKey: string;
  direction: Direction;
}

function RuleRow({ merchantKey, direction }: RuleRowProps): ReactNode {
  const { transactions, categories } = useText();
  const { merchant, detail } = transactions;
  const rule = useRecord('merchantRules', merchantKey)?.[direction];
  const [isOpen, setIsOpen] = useState(false);

  function choose(category: Category | null): void {
    editLedger({ merchantKey, edit: { [direction]: category } });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={merchant[direction]}
        value={rule ? categories[rule] : merchant.automatic}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPicker
        visible={isOpen}
        title={merchant[direction]}
        categories={CATEGORIES_FOR[direction]}
        selected={rule}
        onSelect={choose}
        onClose={() => setIsOpen(false)}
        header={
          rule && (
            <Button
              kind="text"
              label={detail.automatic}
              onPress={() => choose(null)}
            />
          )
        }
      />
    </>
  );
}
