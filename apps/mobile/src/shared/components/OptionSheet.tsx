import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import {
  RADIUS,
  SPACE,
  tinted,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Choice } from './Chip';
import { Icon, RowIcon } from './Icon';
import { Stack } from './Layout';
import { searchable, SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Tappable } from './Tappable';

/** A longer list gets a search field, and shows this many matches. */
const MOST_SHOWN = 30;

export interface Option<Value> extends Choice<Value> {
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  selected: boolean;
  selectedTone?: Tone;
  multiple?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  tone,
  selected,
  selectedTone = 'green',
  multiple,
  onPress,
}: OptionRowProps): ReactNode {
  const { border, tones } = usePalette();
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Tappable
      role={multiple ? 'checkbox' : 'radio'}
      label={label}
      accessibilityHint={description}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[
        styles.option,
        selected ? tinted(tones[selectedTone]) : { borderColor: border },
      ]}
    >
      {icon && <RowIcon icon={icon} tone={tone} size={36} />}
      <Stack grow gap={2}>
        <AppText variant="subheading">{label}</AppText>
        {!!description && <AppText variant="small">{description}</AppText>}
      </Stack>
      <Icon
        name={selected ? on : off}
        size={22}
        tone={selected ? selectedTone : 'neutral'}
      />
    </Tappable>
  );
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  selected: Value | readonly Value[] | null | undefined;
  /** With `multiple`, it toggles the value and the sheet stays open. */
  onSelect: (value: Value) => void;
  multiple?: boolean;
  /** A line above the options. */
  note?: string;
}

export function OptionSheet<Value extends string | number>({
  options,
  selected,
  onSelect,
  multiple,
  note,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const { common } = useText();
  const [search, setSearch] = useState('');
  const chosen: readonly unknown[] = [selected].flat();
  const wanted = searchable(search.trim());
  const matches = sheet.visible
    ? options.filter(({ label, description = '' }) =>
        searchable(`${label} ${description}`).includes(wanted),
      )
    : options;
  return (
    <Sheet
      {...sheet}
      header={
        options.length > MOST_SHOWN && (
          <SearchField
            label={common.search}
            value={search}
            onChange={setSearch}
          />
        )
      }
      footer={
        multiple && <Button label={common.done} onPress={sheet.onClose} />
      }
    >
      {!!note && <AppText variant="small">{note}</AppText>}
      {matches.slice(0, MOST_SHOWN).map(({ value, ...option }) => (
        <OptionRow
          key={value}
          {...option}
          multiple={multiple}
          selected={chosen.includes(value)}
          onPress={() => {
            onSelect(value);
            if (!multiple) sheet.onClose();
          }}
        />
      ))}
      {matches.length === 0 && (
        <AppText color="hint">{common.noMatches}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
