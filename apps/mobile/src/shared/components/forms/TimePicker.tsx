import {
  clockOf,
  timeOfDay,
  type TimeOfDay,
} from '@finance-habit/core/notices';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { Row } from '../Layout';
import { Segmented } from '../Segmented';
import { Sheet, type SheetProps } from '../Sheet';

const HOURS_A_DAY = 24;
const QUARTERS = [0, 15, 30, 45].map((value) => ({
  value,
  label: timeOfDay(0, value).slice(2),
}));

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
  const time = tapped ?? value;
  const { hours, minutes } = clockOf(time);
  const shift = (by: number): void =>
    setTapped(timeOfDay((hours + by + HOURS_A_DAY) % HOURS_A_DAY, minutes));
  return (
    <Sheet
      {...sheet}
      onClosed={() => setTapped(null)}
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
      <Row gap={0}>
        <IconButton
          icon="remove-circle-outline"
          tone="green"
          label={calendar.earlierHour}
          onPress={() => shift(-1)}
        />
        <AppText
          variant="display"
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
      <Segmented
        options={QUARTERS}
        value={minutes}
        onChange={(chosen) => setTapped(timeOfDay(hours, chosen))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
