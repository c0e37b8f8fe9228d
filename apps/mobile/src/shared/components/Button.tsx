import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import {
  FONT,
  pickStyles,
  RADIUS,
  SPACE,
  tinted,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';
import { AppText, useTextColor } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'tinted' | 'outline' | 'text' | 'danger';
  /** For `tinted` and `text`. */
  tone?: Tone;
  icon?: IconName;
  loading?: boolean;
  /** 44 high in place of 52. */
  compact?: boolean;
  /** When `label` alone wouldn't tell a screen reader enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  tone = 'green',
  icon,
  loading,
  disabled,
  compact,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const { brand, inputBorder, tones } = usePalette();
  const { color, surface } = (
    {
      primary: { color: 'onBrand', surface: { backgroundColor: brand } },
      tinted: { color: tone, surface: tinted(tones[tone]) },
      outline: { color: 'text', surface: { borderColor: inputBorder } },
      text: { color: tone, surface: styles.bare },
      danger: { color: 'red', surface: tinted(tones.red) },
    } as const
  )[kind];
  const ink = useTextColor(color);
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        pickStyles(styles, { button: true, tall: !compact && kind !== 'text' }),
        surface,
        style,
      ]}
    >
      {loading && <ActivityIndicator size={16} color={ink} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={ink} />}
      <AppText
        variant={compact || kind === 'text' ? 'label' : 'heading'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({
  icon,
  tone,
  onPress,
  ...action
}: IconButtonProps): ReactNode {
  const color = useTextColor(tone ?? 'text');
  return (
    <Tappable {...action} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tall: { minHeight: 52 },
  bare: { paddingHorizontal: SPACE.sm },
  label: { fontFamily: FONT.semibold, flexShrink: 1 },
  icon: { alignItems: 'center' },
});
