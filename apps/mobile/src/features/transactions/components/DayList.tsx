import type { TransactionRecord } from '@finance-habit/contract';
import { addDays, type Day } from '@finance-habit/core/calendar';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, TransactionRow, usePullToSync } from '@/shared/components';
import { useToday } from '@/store';
import { SPACE } from '@/theme';

type Item = Day | TransactionRecord;

// FlashList lays out every item that it is given, so it is given more only as the end comes near.
const FIRST_ROWS = 200;
const SCREENS_AHEAD = 8;
/** In points. Each key of a search draws these rows again, as well as those on show. */
const DRAWN_AHEAD = 200;

// The headings don't stick: FlashList throws from its sticky headers when the rows change during a scroll.
function byDay(rows: readonly TransactionRecord[]): Item[] {
  return rows.flatMap((row, index) =>
    row.date === rows[index - 1]?.date ? [row] : [row.date, row],
  );
}

function DayHeading({ day }: { day: Day }): ReactNode {
  const { common } = useText();
  const format = useFormat();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const near = { [today]: common.today, [yesterday]: common.yesterday };
  return (
    <AppText variant="caption" role="heading" style={styles.heading}>
      {near[day] ?? format.day(day, 'weekday')}
    </AppText>
  );
}

const kindOf = (item: Item): string => typeof item;
const keyOf = (item: Item): string =>
  typeof item === 'string' ? item : item.id;
const renderItem = ({ item }: { item: Item }): ReactElement =>
  typeof item === 'string' ? (
    <DayHeading day={item} />
  ) : (
    <TransactionRow row={item} />
  );

interface DayListProps {
  /** Newest first. */
  rows: readonly TransactionRecord[];
  header?: ReactElement;
  /** When it changes, the list returns to its top. */
  topKey?: string;
}

export function DayList({ rows, header, topKey }: DayListProps): ReactNode {
  const [reach, setReach] = useState(FIRST_ROWS);
  const items = byDay(rows.slice(0, reach));
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);
  return (
    <FlashList
      {...usePullToSync()}
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      drawDistance={DRAWN_AHEAD}
      onEndReached={() => reach < rows.length && setReach(reach * 2)}
      onEndReachedThreshold={SCREENS_AHEAD}
      ListHeaderComponent={header}
      // Rows that arrive at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      // Not `keyboardDismissMode`, which on the web also takes the focus when a search returns to the top.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: 6 },
  content: { paddingBottom: SPACE.lg },
});
