import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  Row,
  SectionTitle,
  Tappable,
} from '@/shared/components';
import { useNavigator, type RouteName } from '@/shared/routes';
import { useIsPremium } from '@/store';
import { RADIUS, SPACE, useIsLargeText, usePalette, type Look } from '@/theme';

const PLACES = [
  { route: 'CashFlow', icon: 'swap-vertical-outline', tone: 'teal' },
  { route: 'Analysis', icon: 'stats-chart-outline', tone: 'blue' },
  { route: 'Planning', icon: 'calendar-outline', tone: 'indigo' },
  { route: 'WhatIf', icon: 'options-outline', tone: 'cyan' },
  { route: 'Games', icon: 'game-controller-outline', tone: 'pink' },
  { route: 'Personality', icon: 'sparkles-outline', tone: 'violet' },
] as const satisfies (Look & { route: RouteName })[];

const PREMIUM: RouteName[] = ['Analysis', 'Planning', 'WhatIf', 'Personality'];

/** A way into the features that have no tab. */
export function Explore(): ReactNode {
  const { home, common } = useText();
  const { card, border } = usePalette();
  const navigator = useNavigator();
  const isLargeText = useIsLargeText();
  const isPremium = useIsPremium();
  return (
    <Card>
      <SectionTitle title={home.explore} />
      <Row wrap gap={0} align="stretch" style={styles.grid}>
        {PLACES.map(({ route, ...look }) => {
          const name = home.places[route];
          const isLocked = !isPremium && PREMIUM.includes(route);
          return (
            <Tappable
              key={route}
              label={name}
              accessibilityHint={isLocked ? common.premium : undefined}
              onPress={() => navigator.navigate(route)}
              style={[styles.place, { width: isLargeText ? '50%' : '33.33%' }]}
            >
              <View>
                <IconTile {...look} size={44} />
                {isLocked && (
                  <View
                    style={[
                      styles.lock,
                      { backgroundColor: card, borderColor: border },
                    ]}
                  >
                    <Icon name="lock-closed" size={10} />
                  </View>
                )}
              </View>
              <AppText variant="tag" centered maxFontSizeMultiplier={1.7}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.sm },
  place: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: SPACE.sm,
  },
  lock: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
