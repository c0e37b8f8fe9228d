import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  label,
  role = 'button',
  disabled,
  style,
  ...rest
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
