import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useWindowDimensions, type TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

function figures(style: TextStyle): TextStyle {
  return { ...style, fontVariant: ['tabular-nums'] };
}

export const TYPE = {
  display: figures(face(FONT.semibold, 34, 40, -0.5)),
  headline: face(FONT.semibold, 24, 30, -0.3),
  figure: figures(face(FONT.semibold, 22, 28, -0.3)),
  title: face(FONT.semibold, 18, 24),
  heading: face(FONT.medium, 16, 22),
  subheading: face(FONT.medium, 15, 20),
  amount: figures(face(FONT.semibold, 15, 20)),
  body: face(FONT.regular, 15, 22),
  label: face(FONT.medium, 14, 20),
  small: face(FONT.regular, 13, 18),
  tag: face(FONT.medium, 12, 16),
  caption: { ...face(FONT.medium, 12, 16, 0.8), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

const LARGE_TEXT_FROM = 1.4;

/** True when the member's text size leaves room for fewer things side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FROM;
}

/** The window's width in points of unscaled text, as on a 390-point phone from 190%. */
const CRAMPED_BELOW = 210;

/** True when a line holds only a word or two, so that nothing may stand beside the text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}
