import { configureFonts, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, translucent, type Palette } from './palette';
import { FONT } from './typography';

// Each weight is its own family, so none may be thickened again.
const fonts = configureFonts({
  config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 },
});

/** Sets every role, so that none of Paper's purple shows through. */
function paperThemeOf(
  palette: Palette,
  inverse: Palette,
): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { green, blue, red } = palette.tones;
  const { card } = palette;
  return {
    dark: palette.isDark,
    fonts,
    colors: {
      // Paper also writes text in `primary`, which the brand fill is too light for.
      primary: green.ink,
      onPrimary: palette.page,
      primaryContainer: green.wash,
      onPrimaryContainer: green.ink,
      secondary: green.ink,
      onSecondary: palette.page,
      secondaryContainer: green.wash,
      onSecondaryContainer: green.ink,
      tertiary: blue.ink,
      onTertiary: palette.page,
      tertiaryContainer: green.wash,
      onTertiaryContainer: green.ink,
      error: red.ink,
      onError: palette.page,
      errorContainer: red.wash,
      onErrorContainer: red.ink,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.muted,
      onSurfaceVariant: palette.hint,
      surfaceDisabled: translucent(palette.text, 0.12),
      onSurfaceDisabled: translucent(palette.text, 0.38),
      outline: palette.inputBorder,
      outlineVariant: palette.border,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      inversePrimary: inverse.tones.green.ink,
      shadow: palette.backdrop,
      scrim: palette.backdrop,
      backdrop: translucent(palette.backdrop, 0.4),
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const PAPER_LIGHT = paperThemeOf(LIGHT, DARK);
export const PAPER_DARK = paperThemeOf(DARK, LIGHT);

export function usePalette(): Palette {
  return useTheme().dark ? DARK : LIGHT;
}
