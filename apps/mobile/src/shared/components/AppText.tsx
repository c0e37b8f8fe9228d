import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  fixedStyle,
  TYPE,
  usePalette,
  type TextVariant,
  type Tone,
} from '@/theme';

export type TextColor = 'text' | 'secondary' | 'hint' | 'onBrand' | Tone;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
}

const MOST_FONT_SCALE = 2;
/** Type that is already large grows less, as the system's own does. */
const MOST_HEADLINE_SCALE = 1.5;
const HEADLINES: TextVariant[] = ['display', 'headline', 'figure'];

export function useTextColor(color: TextColor): string {
  const palette = usePalette();
  switch (color) {
    case 'text':
    case 'secondary':
    case 'hint':
    case 'onBrand':
      return palette[color];
    default:
      return palette.tones[color].ink;
  }
}

export function AppText({
  variant = 'body',
  color,
  centered,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const isQuiet = variant === 'caption' || variant === 'small';
  const ink = useTextColor(color ?? (isQuiet ? 'hint' : 'text'));
  return (
    <Text
      maxFontSizeMultiplier={
        HEADLINES.includes(variant) ? MOST_HEADLINE_SCALE : MOST_FONT_SCALE
      }
      style={[
        fixedStyle({
          ...TYPE[variant],
          color: ink,
          ...(centered && { textAlign: 'center' }),
        }),
        style,
      ]}
      {...rest}
    />
  );
}
