import {
  clockOf,
  timeOfDay,
  type TimeOfDay,
} from '@finance-habit/core/notices';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TimePicker as Clock } from 'react-native-paper-dates';
import { useFormat, useText } from '@/i18n';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { Row } from '../Layout';
import { Sheet, type SheetProps } from '../Sheet';
import { usePickerLocale } from './pickerLanguage';

const HOURS_A_DAY = 24;

interface TimePickerProps extends SheetProps {
  value: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
}

export function TimePicker({
  value,
  onSelect,
  ...sheet
}: TimePickerProps): ReactNode {
  const { calendar, save } = useText().common;
  const format = useFormat();
  const [tapped, setTapped] = useState<TimeOfDay | null>(null);
  const locale = usePickerLocale();
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  const time = tapped ?? value;
  const { hours, minutes } = clockOf(time);
  const shift = (by: number): void =>
    setTapped(timeOfDay((hours + by + HOURS_A_DAY) % HOURS_A_DAY, minutes));
  return (
    <Sheet
      {...sheet}
      onClosed={() => {
        setTapped(null);
        setFocused('hours');
      }}
      footer={
        <Button
          label={save}
          onPress={() => {
            onSelect(time);
            sheet.onClose();
          }}
        />
      }
    >
      {/* The clock can't be worked by a screen reader, and its AM and PM are small. */}
      <Row gap={0}>
        <IconButton
          icon="remove-circle-outline"
          tone="green"
          label={calendar.earlierHour}
          onPress={() => shift(-1)}
        />
        <AppText
          variant="title"
          centered
          aria-live="polite"
          style={styles.time}
        >
          {format.time(time)}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          tone="green"
          label={calendar.laterHour}
          onPress={() => shift(1)}
        />
      </Row>
      <Row style={styles.clock}>
        <Clock
          // It reads AM or PM only as it mounts.
          key={String(hours < HOURS_A_DAY / 2)}
          locale={locale}
          inputType="picker"
          use24HourClock={format.time('13:00').includes('13')}
          {...{ hours, minutes, focused }}
          onFocusInput={setFocused}
          onChange={(clock) => {
            setTapped(timeOfDay(clock.hours % HOURS_A_DAY, clock.minutes));
            if (clock.focused) setFocused(clock.focused);
          }}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
  clock: { justifyContent: 'center' },
});
