import { useState, type ReactNode } from 'react';
import { ListRow, OptionSheet, type Option } from '@/shared/components';
import type { Look } from '@/theme';

interface ChoiceRowProps<Value> extends Look {
  title: string;
  note?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  note,
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={row.title}
        note={note}
        options={options}
        selected={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
