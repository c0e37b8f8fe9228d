import {
  addMonths,
  eachDay,
  monthRange,
  weekdayOf,
  type Day,
  type Month,
} from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, IconButton, Row } from '@/shared/components';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const STEPS = [
  { by: -12, name: 'earlierYear', icon: 'mc:chevron-double-left' },
  { by: -1, name: 'earlierMonth', icon: 'mc:chevron-left' },
  { by: 1, name: 'laterMonth', icon: 'mc:chevron-right' },
  { by: 12, name: 'laterYear', icon: 'mc:chevron-double-right' },
] as const;

interface MonthPagerProps {
  month: Month;
  first?: Month;
  last?: Month;
  onChange: (month: Month) => void;
}

/** Moves by a month or a year, and stops at `first` and `last`. */
export function MonthPager({
  month,
  first,
  last,
  onChange,
}: MonthPagerProps): ReactNode {
  const { calendar } = useText().common;
  const format = useFormat();
  const buttons = STEPS.map(({ by, name, icon }) => {
    let target = addMonths(month, by);
    if (first && target < first) target = first;
    if (last && target > last) target = last;
    return (
      <IconButton
        key={name}
        icon={icon}
        label={calendar[name]}
        disabled={target === month}
        onPress={() => onChange(target)}
      />
    );
  });
  return (
    <Row gap={0} style={styles.pager}>
      {buttons.slice(0, 2)}
      <AppText
        variant="label"
        centered
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.month}
      >
        {format.month(month, 'full')}
      </AppText>
      {buttons.slice(2)}
    </Row>
  );
}

interface MonthGridProps {
  month: Month;
  style?: StyleProp<ViewStyle>;
  children: (day: Day) => ReactNode;
}

/** A month's days under their weekdays, from Monday. Thumb-sized days need it 308 wide. */
export function MonthGrid({
  month,
  style,
  children,
}: MonthGridProps): ReactNode {
  const format = useFormat();
  const range = monthRange(month);
  return (
    <View style={[styles.grid, style]}>
      {WEEKDAYS.map((index) => (
        <AppText
          key={index}
          variant="tag"
          color="hint"
          centered
          aria-hidden
          style={[styles.cell, styles.weekday]}
        >
          {format.weekday(index, 'narrow')}
        </AppText>
      ))}
      {WEEKDAYS.slice(0, weekdayOf(range.from)).map((index) => (
        <View key={index} style={styles.cell} />
      ))}
      {eachDay(range).map((day) => (
        <View key={day} style={styles.cell}>
          {children(day)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -12 },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  weekday: { paddingVertical: 2 },
});
