import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Tappable } from '@/shared/components';
import { FONT, RADIUS, SPACE, usePalette } from '@/theme';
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
  across = badge.levels,
}: BadgeTileProps): ReactNode {
  const text = useText().achievements;
  const format = useFormat();
  const { border } = usePalette();
  const day = isEarned(badge) ? format.day(badge.earnedOn) : null;
  const share =
    !isEarned(badge) &&
    badge.share > 0 &&
    text.along(format.percent(badge.share));
  const spoken = day
    ? text.earnedOn(day)
    : [text.locked, share].filter(Boolean).join(', ');
  return (
    <Tappable
      label={`${fullName(badge)}, ${spoken}`}
      onPress={onPress}
      style={[
        styles.tile,
        { width: `${100 / across}%` },
        isCurrent && { borderColor: border },
      ]}
    >
      <Emblem badge={badge} size={across > 3 ? 60 : 72} />
      <AppText
        variant="tag"
        color={day ? 'text' : 'hint'}
        centered
        style={styles.name}
      >
        {badge.tierName ?? badge.title}
      </AppText>
      <AppText variant="tag" color="hint" centered style={styles.note}>
        {day ?? (share || text.locked)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  name: { marginTop: 6 },
  note: { fontFamily: FONT.regular },
});
