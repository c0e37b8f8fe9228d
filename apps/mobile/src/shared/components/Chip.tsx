import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  RADIUS,
  SPACE,
  tinted,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';
import { AppText, useTextColor } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Tints the chip. */
  tone?: Tone;
  /** Makes it one of a set of choices, solid when chosen. */
  selected?: boolean;
  /** Shows that it opens a sheet. */
  dropdown?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  tone,
  selected,
  dropdown,
}: ChipProps): ReactNode {
  const { brand, border, tones } = usePalette();
  const color = selected ? 'onBrand' : (tone ?? 'secondary');
  const ink = useTextColor(color);
  return (
    <Tappable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
    >
      <Row
        gap={6}
        style={[
          styles.chip,
          tone ? tinted(tones[tone]) : { borderColor: border },
          selected && { backgroundColor: brand, borderColor: brand },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {dropdown && <Icon name="chevron-down" size={14} color={ink} />}
      </Row>
    </Tappable>
  );
}

/** A line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export interface ChoiceProps<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PeriodPills<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
