import type { CompassRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UpdateButton } from '@/features/updates';
import { useFormat, useText } from '@/i18n';
import { AppText, Row } from '@/shared/components';
import { useList } from '@/store';
import { SPACE, usePalette } from '@/theme';

/** Where the data ends and what is estimated since, beside the way to update it. */
export function Freshness({ compass }: { compass: CompassRecord }): ReactNode {
  const text = useText().compass.freshness;
  const format = useFormat();
  const { border } = usePalette();
  const takesStatements = useList('links').some(
    ({ source }) => source === 'statement',
  );
  const accounts = useList('accounts').filter(({ closed }) => !closed);
  const { date, today, estimate, stale, unrated } = compass;
  if (date === today && !takesStatements) return null;

  function words(): string {
    const day = format.day(date);
    if (stale) {
      const behind = accounts.filter(
        ({ coverage }) => coverage.at(-1)?.to === date,
      );
      const name =
        behind.length < accounts.length ? behind[0]?.name : undefined;
      return text.stale(format.day(date, 'long'), name);
    }
    if (unrated === 'learning') return text.addHistory;
    if (!estimate) return date === today ? text.current : text.asOf(day);
    const amount = format.roundedMoney(estimate.amount);
    return monthOf(date) === monthOf(today)
      ? text.since(day, amount)
      : text.newMonth(day, format.month(monthOf(today)), amount);
  }

  return (
    <Row wrap style={[styles.strip, { borderColor: border }]}>
      <AppText
        variant="small"
        color={stale ? 'amber' : 'hint'}
        style={styles.words}
      >
        {words()}
      </AppText>
      <UpdateButton
        kind={stale || unrated ? 'tinted' : 'text'}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    minHeight: 44,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, minWidth: 140 },
  button: { marginVertical: 2 },
});
