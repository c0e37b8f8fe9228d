import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Tappable } from '@/shared/components';
import { FONT, RADIUS, SPACE, useIsLargeText, usePalette } from '@/theme';
import { Emblem } from '../emblems/Emblem';
import { fullName, isEarned, type AnyBadge } from '../useBadges';

interface BadgeTileProps {
  badge: AnyBadge;
  onPress: () => void;
  isCurrent?: boolean;
  /** How many tiles share a row. */
  across?: number;
}

export function BadgeTile({
  badge,
  onPress,
  isCurrent,
  across,
}: BadgeTileProps): ReactNode {
  const text = useText().achievements;
  const format = useFormat();
  const { border } = usePalette();
  const columns = useIsLargeText() ? 2 : (across ?? badge.levels);
  const day = isEarned(badge) ? format.day(badge.earnedOn) : null;
  const share =
    !isEarned(badge) &&
    badge.share > 0 &&
    text.along(format.percent(badge.share));
  const spoken = day
    ? text.earnedOn(day)
    : [text.locked, share].filter(Boolean).join(', ');
  return (
    <View
      style={[
        styles.tile,
        { width: `${100 / columns}%` },
        isCurrent && { borderColor: border },
      ]}
    >
      <Tappable
        label={`${fullName(badge)}, ${spoken}`}
        onPress={onPress}
        style={styles.target}
      >
        <Emblem badge={badge} size={columns > 3 ? 60 : 72} />
        <AppText variant="tag" color={day ? 'text' : 'hint'} centered>
          {badge.tierName ?? badge.title}
        </AppText>
      </Tappable>
      <AppText
        variant="tag"
        color="hint"
        centered
        aria-hidden
        style={styles.note}
      >
        {day ?? (share || text.locked)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  target: { alignItems: 'center', gap: 6 },
  note: { fontFamily: FONT.regular, fontSize: 11, paddingHorizontal: SPACE.xs },
});
