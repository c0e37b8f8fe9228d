import type { ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { fixedStyle, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the spare room of the row that holds it, and lets its text wrap. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

const GROW = { flex: 1, minWidth: 0 };

/** Children one under another. */
export function Stack({
  gap = SPACE.sm,
  grow,
  align,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      style={[fixedStyle({ gap, alignItems: align, ...(grow && GROW) }), style]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children side by side. */
export function Row({
  spread,
  wrap,
  align = 'center',
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Stack
      align={align}
      style={[
        fixedStyle({
          flexDirection: 'row',
          ...(spread && { justifyContent: 'space-between' }),
          ...(wrap && { flexWrap: 'wrap' }),
        }),
        style,
      ]}
      {...rest}
    />
  );
}

const LONG_NAME = { letters: 16, width: 124 };

/** A name with its figure opposite. When one line can't hold both, the figure drops under it, so that neither is squeezed. */
export function NameAndFigure({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  // A long name wraps beside a short figure.
  const flexBasis =
    name.length > LONG_NAME.letters ? LONG_NAME.width * fontScale : 'auto';
  return (
    <Row wrap gap={0} align="flex-start" style={{ columnGap: SPACE.sm }}>
      <AppText
        variant="subheading"
        style={fixedStyle({ flexGrow: 1, flexShrink: 1, flexBasis })}
      >
        {name}
      </AppText>
      <View style={fixedStyle({ marginLeft: 'auto', flexShrink: 1 })}>
        {children}
      </View>
    </Row>
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { border } = usePalette();
  return (
    <View
      style={fixedStyle({
        height: 1,
        marginLeft: inset,
        backgroundColor: border,
        opacity: 0.6,
      })}
    />
  );
}
