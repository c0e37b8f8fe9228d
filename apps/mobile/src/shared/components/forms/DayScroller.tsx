import {
  eachDay,
  fromLocalDate,
  laterDay,
  shiftMonths,
  toLocalDate,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { useText } from '@/i18n';
import { useToday } from '@/store';
import { SPACE } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { usePickerLocale } from './pickerLanguage';

/** Six weeks and their titles. */
const MOST_HEIGHT = 460;

interface DayScrollerProps {
  /** It opens on their first month. */
  chosen: DayRange | null | undefined;
  earliest?: Day;
  /** Shown and spoken above the days, which don't say that they are chosen. */
  summary: string;
  onPress: (day: Day) => void;
}

/** It scrolls by itself, so its sheet must not. */
export function DayScroller({
  chosen,
  earliest,
  summary,
  onPress,
}: DayScrollerProps): ReactNode {
  const { calendar } = useText().common;
  const locale = usePickerLocale();
  const today = useToday();
  const [wanted, setWanted] = useState(chosen?.from ?? today);
  const opening = laterDay(wanted, earliest ?? wanted);
  return (
    <>
      <Row gap={0} style={styles.years}>
        <IconButton
          icon="mc:chevron-double-left"
          label={calendar.earlierYear}
          disabled={opening === earliest}
          onPress={() => setWanted(shiftMonths(opening, -12))}
        />
        <AppText
          variant="label"
          centered
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <IconButton
          icon="mc:chevron-double-right"
          label={calendar.laterYear}
          onPress={() => setWanted(shiftMonths(opening, 12))}
        />
      </Row>
      <View testID="day-scroller" style={styles.days}>
        <Calendar
          key={opening}
          locale={locale}
          // The only mode that has no 40-point arrows and opens where it is told.
          mode="multiple"
          date={toLocalDate(opening)}
          dates={chosen ? eachDay(chosen).map(toLocalDate) : []}
          validRange={
            earliest ? { startDate: toLocalDate(earliest) } : undefined
          }
          startWeekOnMonday
          onChange={({ datePressed }) => onPress(fromLocalDate(datePressed))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  years: { marginHorizontal: SPACE.sm },
  summary: { flex: 1 },
  days: { height: MOST_HEIGHT, flexShrink: 1 },
});
