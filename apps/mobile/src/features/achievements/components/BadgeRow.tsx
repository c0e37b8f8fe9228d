import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Icon, Pill, Stack, Tappable } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { SPACE, useIsCramped } from '@/theme';
import { Emblem } from '../emblems/Emblem';
import { fullName, isEarned, type AnyBadge } from '../useBadges';

interface BadgeRowProps {
  badge: AnyBadge;
  /** Without padding, inside a card that has its own. */
  bare?: boolean;
}

/** An earned badge with its day, or a locked one with the next thing to do. It opens the detail. */
export function BadgeRow({ badge, bare }: BadgeRowProps): ReactNode {
  const text = useText().achievements;
  const format = useFormat();
  const navigator = useNavigator();
  const isCramped = useIsCramped();
  const emblem = <Emblem badge={badge} size={56} />;
  const [summary, detail] = isEarned(badge)
    ? [badge.claim, text.earnedOn(format.day(badge.earnedOn, 'long'))]
    : [badge.missing, badge.status];
  return (
    <Tappable
      onPress={() => navigator.navigate('Achievement', { code: badge.code })}
      style={[styles.row, !bare && styles.padded]}
    >
      {!isCramped && emblem}
      <Stack grow gap={2}>
        {isCramped && emblem}
        <AppText variant="subheading">{fullName(badge)}</AppText>
        <AppText variant="small" color="secondary">
          {summary}
        </AppText>
        {!isEarned(badge) && badge.waiting ? (
          <Pill icon="time-outline" tone="amber" label={text.waiting} />
        ) : (
          !!detail && <AppText variant="small">{detail}</AppText>
        )}
      </Stack>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
