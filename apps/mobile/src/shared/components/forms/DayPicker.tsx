import {
  earlierDay,
  laterDay,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { Calendar } from './Calendar';

interface PickerProps<Value> extends SheetProps {
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

export function DayPicker({
  value,
  earliest,
  onSelect,
  ...sheet
}: PickerProps<Day> & { earliest?: Day }): ReactNode {
  return (
    <Sheet {...sheet}>
      <Calendar
        role="radio"
        chosen={value ? { from: value, to: value } : null}
        earliest={earliest}
        onPress={(day) => {
          onSelect(day);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}

export function DayRangePicker({
  value,
  onSelect,
  ...sheet
}: PickerProps<DayRange>): ReactNode {
  const { calendar } = useText().common;
  const format = useFormat();
  const [tapped, setTapped] = useState<Day[]>([]);
  const range = tapped.length
    ? { from: tapped.reduce(earlierDay), to: tapped.reduce(laterDay) }
    : value;
  const isHalfChosen = tapped.length === 1;
  return (
    <Sheet
      {...sheet}
      onClosed={() => setTapped([])}
      footer={
        range && (
          <Button
            label={calendar.show(format.range(range))}
            onPress={() => {
              onSelect(range);
              sheet.onClose();
            }}
          />
        )
      }
    >
      <AppText variant="small" aria-live="polite">
        {isHalfChosen ? calendar.chooseLast : calendar.chooseFirst}
      </AppText>
      <Calendar
        role="checkbox"
        chosen={range}
        onPress={(day) => setTapped(isHalfChosen ? [...tapped, day] : [day])}
      />
    </Sheet>
  );
}
