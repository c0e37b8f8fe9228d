import {
  fromLocalDate,
  toLocalDate,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import {
  DatePickerModal,
  en,
  es,
  registerTranslation,
} from 'react-native-paper-dates';
import { useLanguage } from '@/i18n';

registerTranslation('en', en);
registerTranslation('es', es);

// The picker speaks in local instants, which become days at once.
const dateOf = (day?: Day | null): Date | undefined =>
  day ? toLocalDate(day) : undefined;

interface PickerProps<Value> {
  visible: boolean;
  title: string;
  value: Value | null | undefined;
  earliest?: Day;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function useModalProps<Value>(props: PickerProps<Value>): {
  locale: string;
  visible: boolean;
  label: string;
  onDismiss: () => void;
  validRange: { startDate?: Date };
  startWeekOnMonday: boolean;
} {
  return {
    locale: useLanguage(),
    visible: props.visible,
    label: props.title,
    onDismiss: props.onClose,
    validRange: { startDate: dateOf(props.earliest) },
    startWeekOnMonday: true,
  };
}

export function DayPicker(props: PickerProps<Day>): ReactNode {
  return (
    <DatePickerModal
      {...useModalProps(props)}
      mode="single"
      date={dateOf(props.value)}
      onConfirm={({ date }) => {
        if (date) props.onSelect(fromLocalDate(date));
        props.onClose();
      }}
    />
  );
}

export function DayRangePicker(props: PickerProps<DayRange>): ReactNode {
  return (
    <DatePickerModal
      {...useModalProps(props)}
      mode="range"
      startDate={dateOf(props.value?.from)}
      endDate={dateOf(props.value?.to)}
      onConfirm={({ startDate, endDate = startDate }) => {
        if (startDate && endDate) {
          props.onSelect({
            from: fromLocalDate(startDate),
            to: fromLocalDate(endDate),
          });
        }
        props.onClose();
      }}
    />
  );
}
