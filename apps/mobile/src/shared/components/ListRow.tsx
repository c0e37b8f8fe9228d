import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  pickStyles,
  RADIUS,
  SPACE,
  useIsCramped,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';
import { AppText, type TextColor } from './AppText';
import { Card } from './Card';
import { Icon, RowIcon } from './Icon';
import { Divider, NameAndFigure, Stack } from './Layout';
import { Tappable } from './Tappable';

interface RowContent {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Without side padding, inside a card that has its own. */
  bare?: boolean;
  disabled?: boolean;
}

function Content({
  title,
  description,
  icon,
  tone,
  children,
  below,
}: RowContent & { children?: ReactNode; below?: ReactNode }): ReactNode {
  return (
    <>
      {icon && <RowIcon icon={icon} tone={tone} />}
      <Stack grow gap={2}>
        {children ? (
          <NameAndFigure name={title}>{children}</NameAndFigure>
        ) : (
          <AppText variant="subheading">{title}</AppText>
        )}
        {!!description && <AppText variant="small">{description}</AppText>}
        {below}
      </Stack>
    </>
  );
}

interface ListRowProps extends RowContent {
  /** A setting's current value, or a figure. */
  value?: string;
  /** Sets the value as a transaction's amount, in this colour. */
  amountColor?: TextColor;
  /** Anything else for the right side. */
  trailing?: ReactNode;
  /** Adds a chevron. */
  onPress?: () => void;
}

export function ListRow({
  value,
  amountColor,
  trailing,
  onPress,
  ...row
}: ListRowProps): ReactNode {
  const isCramped = useIsCramped();
  const style = pickStyles(styles, { row: true, padded: !row.bare });
  const content = (
    <>
      <Content {...row} below={isCramped && trailing}>
        {!!value && (
          <AppText
            variant={amountColor ? 'amount' : 'label'}
            color={amountColor ?? 'secondary'}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </Content>
      {!isCramped && trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} disabled={row.disabled} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its target is large and it is spoken once. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  const { brand, onBrand, muted, inputBorder } = usePalette();
  return (
    <Tappable
      role="switch"
      label={row.title}
      accessibilityHint={row.description}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      style={pickStyles(styles, { row: true, padded: !row.bare })}
    >
      <Content {...row} />
      <View
        style={[
          styles.track,
          value
            ? { backgroundColor: brand, borderColor: brand }
            : { backgroundColor: muted, borderColor: inputBorder },
          { alignItems: value ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? onBrand : inputBorder },
          ]}
        />
      </View>
    </Tappable>
  );
}

/** Heads the cards under it. Inside a card, use `SectionTitle`. */
export function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="caption" role="heading" style={styles.aside}>
      {title}
    </AppText>
  );
}

interface RowGroupProps {
  caption?: string;
  /** A note under the group. */
  footer?: string;
  children: ReactNode;
}

/** A captioned, bordered group of divided rows. */
export function RowGroup({
  caption,
  footer,
  children,
}: RowGroupProps): ReactNode {
  return (
    <Stack>
      {!!caption && <GroupTitle title={caption} />}
      <Card flush style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as { key?: string }).key ?? index}>
            {index > 0 && <Divider inset={SPACE.md} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <AppText variant="small" style={styles.aside}>
          {footer}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: SPACE.md },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
  group: { borderRadius: RADIUS.button },
  aside: { marginHorizontal: SPACE.xs },
});
