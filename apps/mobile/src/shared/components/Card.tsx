import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  fixedStyle,
  RADIUS,
  SPACE,
  tinted,
  useIsCramped,
  usePalette,
  type Tone,
} from '@/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  /** Tints the card. */
  tone?: Tone;
  /** Makes the whole card one button, so put no other inside. */
  onPress?: () => void;
  /** What a screen reader says for a card that can be tapped. */
  label?: string;
  /** No padding, for rows and pictures that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  tone,
  onPress,
  label,
  flush,
  style,
  ...rest
}: CardProps): ReactNode {
  const { card, border, tones } = usePalette();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    fixedStyle(
      tone
        ? tinted(tones[tone])
        : { backgroundColor: card, borderColor: border },
    ),
    style,
  ];
  return onPress ? (
    <Tappable label={label} onPress={() => onPress()} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

interface SectionTitleProps {
  title: string;
  /** A link opposite the title. */
  action?: Action;
}

/** Heads a card or a part of a screen. */
export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Row spread wrap={isCramped}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Button
          kind="text"
          spokenLabel={`${action.label}: ${title}`}
          style={styles.link}
          {...action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    justifyContent: 'flex-start',
  },
  padded: { padding: SPACE.md, gap: 12 },
  flush: { overflow: 'hidden' },
  title: { flexShrink: 1 },
  // The target keeps its size without making the heading taller.
  link: { marginVertical: -11, marginRight: -SPACE.sm },
});
