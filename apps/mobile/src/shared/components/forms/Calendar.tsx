import {
  coversDay,
  dayOfMonth,
  laterDay,
  monthOf,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n';
import { useToday } from '@/store';
import { RADIUS, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { MonthGrid, MonthPager } from '../MonthGrid';
import { Tappable } from '../Tappable';

interface CalendarProps {
  /** It opens on their first month. */
  chosen: DayRange | null | undefined;
  earliest?: Day;
  role: 'radio' | 'checkbox';
  onPress: (day: Day) => void;
}

/** The body of a sheet for choosing days. */
export function Calendar({
  chosen,
  earliest,
  role,
  onPress,
}: CalendarProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { brand, inputBorder, tones } = usePalette();
  const opening = chosen?.from ?? today;
  const [month, setMonth] = useState(
    monthOf(laterDay(opening, earliest ?? opening)),
  );
  return (
    <>
      <MonthPager
        month={month}
        first={earliest && monthOf(earliest)}
        onChange={setMonth}
      />
      <MonthGrid month={month} style={styles.grid}>
        {(day) => {
          const isChosen = !!chosen && coversDay([chosen], day);
          const isEdge = day === chosen?.from || day === chosen?.to;
          return (
            <Tappable
              role={role}
              label={format.day(day, 'full')}
              aria-checked={isChosen}
              disabled={!!earliest && day < earliest}
              onPress={() => onPress(day)}
            >
              <View
                style={[
                  styles.day,
                  day === today && { borderColor: inputBorder },
                  isChosen && {
                    backgroundColor: isEdge ? brand : tones.green.wash,
                  },
                ]}
              >
                <AppText
                  variant="label"
                  color={isEdge ? 'onBrand' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {dayOfMonth(day)}
                </AppText>
              </View>
            </Tappable>
          );
        }}
      </MonthGrid>
    </>
  );
}

const styles = StyleSheet.create({
  // Into the sheet's padding, for small phones. As tall as six weeks, so that the arrows stay under the thumb.
  grid: { marginHorizontal: -16, minHeight: 284, alignContent: 'flex-start' },
  day: {
    height: 40,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
