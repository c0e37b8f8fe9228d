import type { SnapshotRecord } from '@finance-habit/contract';
import { dayOfMonth, type Day, type Month } from '@finance-habit/core/calendar';
import { COMPASS_STATES } from '@finance-habit/core/compass';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Icon,
  Pill,
  Row,
  SectionTitle,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';
import { pickStyles, RADIUS, SPACE, usePalette } from '@/theme';
import { CALM_LOOK, lookOf, spokenRating, STATE_LOOK } from '../look';
import { MonthGrid, MonthPager } from './MonthGrid';

/** On a narrower phone, seven thumb-sized days need the gutters too. */
const WEEK_FITS_FROM = 360;

export function StateCalendar({ opening }: { opening: Month }): ReactNode {
  const { compass: words } = useText();
  const months = useList('compassMonths');
  const isNarrow = useWindowDimensions().width < WEEK_FITS_FROM;
  const [month, setMonth] = useState(opening);
  if (!months.some(({ snapshots }) => snapshots.some((day) => day.state))) {
    return null;
  }
  const ids = months.map(({ id }) => id).sort();
  const snapshots = months.find(({ id }) => id === month)?.snapshots ?? [];

  return (
    <Card style={pickStyles(styles, { edgeToEdge: isNarrow })}>
      <SectionTitle title={words.calendar.title} />
      <MonthPager
        month={month}
        first={ids[0]}
        last={ids.at(-1)}
        onChange={setMonth}
      />
      <MonthGrid
        month={month}
        style={pickStyles(styles, { grid: true, fullGrid: isNarrow })}
      >
        {(day) => (
          <DayCell
            day={day}
            snapshot={snapshots.find(({ date }) => date === day)}
          />
        )}
      </MonthGrid>
      <Row wrap gap={6} aria-hidden>
        {COMPASS_STATES.map((state) => (
          <Pill
            key={state}
            label={words.states[state]}
            {...STATE_LOOK[state]}
          />
        ))}
        <Pill label={words.calm} {...CALM_LOOK} />
      </Row>
    </Card>
  );
}

interface DayCellProps {
  day: Day;
  snapshot: SnapshotRecord | undefined;
}

function DayCell({ day, snapshot }: DayCellProps): ReactNode {
  const text = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { tones } = usePalette();
  const look = snapshot?.state ? lookOf(snapshot) : null;
  const number = (
    <AppText
      variant="tag"
      color={look?.tone ?? 'hint'}
      maxFontSizeMultiplier={1.4}
    >
      {dayOfMonth(day)}
    </AppText>
  );
  if (!snapshot || !look) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.day}>{number}</View>
      </View>
    );
  }
  const { wash, ink } = tones[look.tone];
  return (
    <Tappable
      label={[
        format.day(day, 'long'),
        ...spokenRating(snapshot, text, format),
      ].join('. ')}
      onPress={() => navigator.push('CompassDay', { day })}
      style={styles.cell}
    >
      <View style={[styles.day, { backgroundColor: wash }]}>
        {number}
        <Icon name={look.icon} size={13} color={ink} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.sm },
  edgeToEdge: {
    marginHorizontal: -SPACE.md,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  fullGrid: { marginHorizontal: -10 },
  cell: { minWidth: 0, padding: 2 },
  day: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
