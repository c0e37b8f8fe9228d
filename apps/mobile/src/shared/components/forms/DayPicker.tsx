import {
  earlierDay,
  laterDay,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { DayScroller } from './DayScroller';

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
  const { choose } = useText().common;
  const format = useFormat();
  return (
    <Sheet {...sheet} scroll={false}>
      <DayScroller
        chosen={value ? { from: value, to: value } : null}
        earliest={earliest}
        summary={value ? format.day(value, 'long') : choose}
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
      scroll={false}
    >
      <DayScroller
        chosen={range}
        summary={isHalfChosen ? calendar.chooseLast : calendar.chooseFirst}
        onPress={(day) => setTapped(isHalfChosen ? [...tapped, day] : [day])}
      />
    </Sheet>
  );
}
