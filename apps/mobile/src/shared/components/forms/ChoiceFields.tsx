import type { Day } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { CATEGORY_LOOK } from '@/theme';
import { CategoryPicker } from '../CategoryPicker';
import type { Choice } from '../Chip';
import { OptionSheet, type Option } from '../OptionSheet';
import { Segmented } from '../Segmented';
import { DayPicker } from './DayPicker';
import { FieldFrame, PickerField, type FieldProps } from './FieldFrame';

interface Picking<Value> {
  value: Value | null;
  opener: { placeholder: string; onPress: () => void };
  sheet: {
    visible: boolean;
    title: string;
    onSelect: (value: Value) => void;
    onClose: () => void;
  };
}

function usePicking<Value>({ name, label }: FieldProps): Picking<Value> {
  const { common } = useText();
  const [{ value }, , { setValue }] = useField<Value>(name);
  const [visible, setVisible] = useState(false);
  return {
    value: value === '' ? null : value,
    opener: { placeholder: common.choose, onPress: () => setVisible(true) },
    sheet: {
      visible,
      title: label,
      onSelect: (chosen) => void setValue(chosen),
      onClose: () => setVisible(false),
    },
  };
}

export function DayField({
  earliest,
  ...field
}: FieldProps & { earliest?: Day }): ReactNode {
  const format = useFormat();
  const { value, opener, sheet } = usePicking<Day>(field);
  return (
    <>
      <PickerField
        {...field}
        {...opener}
        icon="calendar-outline"
        shown={value && format.day(value, 'long')}
      />
      <DayPicker {...sheet} value={value} earliest={earliest} />
    </>
  );
}

export function CategoryField({
  categories,
  ...field
}: FieldProps & { categories?: readonly Category[] }): ReactNode {
  const text = useText();
  const { value, opener, sheet } = usePicking<Category>(field);
  return (
    <>
      <PickerField
        {...field}
        {...opener}
        {...(value && CATEGORY_LOOK[value])}
        shown={value && text.categories[value]}
      />
      <CategoryPicker {...sheet} categories={categories} selected={value} />
    </>
  );
}

export function OptionField<Value extends string | number>({
  options,
  ...field
}: FieldProps & { options: readonly Option<Value>[] }): ReactNode {
  const { value, opener, sheet } = usePicking<Value>(field);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        {...opener}
        icon={chosen?.icon}
        tone={chosen?.tone}
        shown={chosen?.label}
      />
      <OptionSheet {...sheet} options={options} selected={value} />
    </>
  );
}

export function SegmentedField<Value>({
  options,
  ...field
}: FieldProps & { options: readonly Choice<Value>[] }): ReactNode {
  const [{ value }, , { setValue }] = useField<Value>(field.name);
  return (
    <FieldFrame {...field}>
      <Segmented
        options={options}
        value={value}
        onChange={(chosen) => void setValue(chosen)}
      />
    </FieldFrame>
  );
}
