import { useId, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pickStyles, TOUCH_TARGET } from '@/theme';
import { isStrayTap } from './strayTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

const TOGGLES = ['radio', 'checkbox', 'switch'];

/** In a browser, Space works a toggle. The web's `Pressable` gives that key only to buttons. */
function spaceKey({ role, onPress }: TappableProps): object | undefined {
  if (Platform.OS !== 'web' || !TOGGLES.includes(role ?? '')) return undefined;
  return {
    onKeyDown(
      event: GestureResponderEvent & { key: string; repeat: boolean },
    ): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  label,
  role = 'button',
  disabled,
  style,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pickStyles(styles, { pressed, disabled }),
      ]}
      onPress={(event) => !isStrayTap(id, event) && onPress?.(event)}
      {...(!disabled && spaceKey({ role, onPress }))}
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
