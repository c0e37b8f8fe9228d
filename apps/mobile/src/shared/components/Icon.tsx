import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  fixedStyle,
  glyphOf,
  mixed,
  TINT_OPACITY,
  tinted,
  useIsCramped,
  usePalette,
  type IconName,
  type SubjectIcon,
  type Tone,
} from '@/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour from the palette, in place of `tone`. */
  color?: string;
}

/** Decorative: whatever holds it carries the spoken label. */
export function Icon({
  name,
  size = 20,
  tone = 'neutral',
  color,
}: IconProps): ReactNode {
  const { tones } = usePalette();
  // Not the icon library's components, which look up their font each time that one mounts.
  const { fontFamily, glyph } = glyphOf(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={fixedStyle({
        fontFamily,
        fontSize: size,
        color: color ?? tones[tone].mark,
      })}
    >
      {glyph}
    </Text>
  );
}

/** Paper's own icons are pictures without a name. Ours leave the naming to the button around them. */
export const PAPER_SETTINGS = {
  icon: ({
    name,
    size,
    color,
  }: {
    name: string;
    size: number;
    color?: string;
  }): ReactNode => (
    <Icon name={`mc:${name as SubjectIcon}`} size={size} color={color} />
  ),
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'green',
  size = 40,
  round,
}: IconTileProps): ReactNode {
  const { tones, card } = usePalette();
  // Solid, so that its hue stays clear on a tinted card.
  const backgroundColor = mixed(tones[tone].accent, TINT_OPACITY, card);
  const borderRadius = round ? size / 2 : Math.round(size * 0.3);
  return (
    <View
      style={[
        styles.tile,
        fixedStyle({
          ...tinted(tones[tone]),
          width: size,
          height: size,
          borderRadius,
          backgroundColor,
        }),
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.max(16, size / 2)} />
    </View>
  );
}

/** The tile that leads a row. It gives its room to very large text. */
export function RowIcon(tile: IconTileProps): ReactNode {
  return !useIsCramped() && <IconTile {...tile} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
