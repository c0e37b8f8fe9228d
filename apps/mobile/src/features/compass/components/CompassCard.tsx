import { monthOf } from '@finance-habit/core/calendar';
import { LEARNING_DAYS } from '@finance-habit/core/compass';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Icon, Row, Tappable } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';
import { SPACE, translucent, usePalette } from '@/theme';
import { smallPrint, verdictLook } from '../look';
import { Dial } from './Dial';
import { Freshness } from './Freshness';
import { Verdict } from './Verdict';

export function CompassCard(): ReactNode {
  const compass = useView('compass');
  const catalogue = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { tones, isDark } = usePalette();
  if (!compass) return null;

  const text = catalogue.compass;
  const { headline, reason, advice, daily, learnedDays, daysLeft, today } =
    compass;
  const { mark, wash } = tones[verdictLook(compass).tone];
  const caption =
    daysLeft === null
      ? text.title
      : text.daysLeft(format.month(monthOf(today)), daysLeft);
  // In the order shown, so that voice control finds the card by what it says.
  const spoken = [
    text.title,
    daysLeft !== null && caption,
    daily && advice,
    learnedDays !== null && `${learnedDays} ${text.ofDays(LEARNING_DAYS)}`,
    headline,
    reason,
    !daily && advice,
    ...smallPrint(compass, catalogue, format),
  ]
    .filter(Boolean)
    .join('. ')
    .replace(/\.\./g, '.');

  return (
    <Card flush style={{ borderColor: translucent(mark, 0.3) }}>
      <LinearGradient
        colors={
          isDark
            ? [translucent(mark, 0.16), translucent(mark, 0.02)]
            : [wash, translucent(wash, 0.1)]
        }
        style={StyleSheet.absoluteFill}
      />
      <Tappable
        label={spoken}
        accessibilityHint={text.openHint}
        onPress={() => navigator.navigate('Compass')}
        style={styles.body}
      >
        <Row spread>
          <AppText variant="caption" style={styles.caption}>
            {caption}
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </Row>
        <Dial compass={compass} />
        <Verdict compass={compass} isUnderDial />
      </Tappable>
      <Freshness compass={compass} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md, paddingBottom: 12, gap: SPACE.xs },
  caption: { flexShrink: 1 },
});
