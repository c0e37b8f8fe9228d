import type { TransactionRecord } from '@finance-habit/contract';
import { categoryOf, isCounted, nameOf } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { CATEGORY_LOOK, pickStyles, SPACE, useIsLargeText } from '@/theme';
import { useNavigator } from '../routes';
import { isInflow, rowAmount } from '../transactions';
import { AppText } from './AppText';
import { RowIcon } from './Icon';
import { NameAndFigure, Row, Stack } from './Layout';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

interface TransactionRowProps {
  row: TransactionRecord;
  /** For lists that aren't grouped by day. */
  showDate?: boolean;
}

function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Opens the transaction's detail. It has no side padding of its own. */
export function TransactionRow({
  row,
  showDate,
}: TransactionRowProps): ReactNode {
  const { categories, common, transactions } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const isLargeText = useIsLargeText();
  const category = categoryOf(row);
  const amount = rowAmount(row, format);
  const ink = isInflow(row) ? 'green' : 'text';
  const details = dotted(
    categories[category],
    showDate && format.day(row.date),
    row.pending && common.row.pending,
    row.excluded &&
      (row.excludedAs
        ? transactions.aside[row.excludedAs]
        : common.row.excluded),
    row.note && transactions.detail.note,
  );
  const isUnusual = !!row.unusual && isCounted(row);
  const figure = (
    <AppText
      variant="amount"
      color={isCounted(row) ? ink : 'hint'}
      style={pickStyles(styles, { struck: row.excluded })}
    >
      {amount}
    </AppText>
  );
  return (
    <Tappable
      label={dotted(
        `${nameOf(row)}, ${amount}, ${details}`,
        isUnusual && common.row.unusual,
      )}
      onPress={() => navigator.push('Transaction', { id: row.id })}
      style={styles.row}
    >
      <RowIcon {...CATEGORY_LOOK[category]} />
      <Stack grow gap={2}>
        {isLargeText ? (
          <NameAndFigure name={nameOf(row)}>{figure}</NameAndFigure>
        ) : (
          <Row>
            <AppText variant="subheading" numberOfLines={1} style={styles.name}>
              {nameOf(row)}
            </AppText>
            {figure}
          </Row>
        )}
        <Row spread wrap gap={2}>
          <AppText variant="small" style={styles.details}>
            {details}
          </AppText>
          {isUnusual && <Pill tone="amber" label={common.row.unusual} />}
        </Row>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingVertical: SPACE.sm,
  },
  name: { flex: 1 },
  details: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
