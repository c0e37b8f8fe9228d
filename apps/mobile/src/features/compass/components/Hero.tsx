import type { CompassRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText, type Catalogue, type Format } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  Divider,
  Icon,
  Pill,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList, useToday } from '@/store';
import { SPACE, translucent, usePalette } from '@/theme';
import { dialWords, lookOf } from '../look';
import { Dial } from './Dial';
import { Figures, type Figure } from './Figures';

interface HeroProps {
  compass: CompassRecord;
  /** An earlier day being looked back on, which asks for no action. */
  isPast?: boolean;
  /** Another sentence after the reason. */
  note?: string;
  onPress?: () => void;
}

export function Hero({ compass, isPast, note, onPress }: HeroProps): ReactNode {
  const catalogue = useText();
  const { compass: text } = catalogue;
  const format = useFormat();
  const navigator = useNavigator();
  const { tone, icon } = lookOf(compass);
  const today = useToday();
  const { tones, isDark } = usePalette();
  const { mark, wash } = tones[tone];
  const { state, unrated, stale, calm, early, reason } = compass;

  // The sample bank has no earlier statements, and takes none.
  const isSample = useList('links').some(({ source }) => source === 'sandbox');
  const day = format.day(compass.date, 'long');
  const dated = stale
    ? text.stale(day)
    : compass.date !== today && text.asOf(day);
  const heading = state ? text.states[state] : unrated && text.unrated[unrated];
  const figures = figuresOf(compass, catalogue, format);
  const month = format.month(monthOf(compass.date));
  const caption = onPress ? `${text.title} · ${month}` : text.caption(month);
  // In the order shown, so that voice control finds the card by what it says.
  const spoken = [
    text.title,
    month,
    dialWords(compass, catalogue, format).join(' '),
    heading,
    calm && text.calm,
    early && text.early,
    reason,
    note,
    dated,
    ...figures.map(({ label, value }) => `${label}: ${value}`),
  ]
    .filter(Boolean)
    .join('. ')
    .replace(/\.\./g, '.');

  const content = (
    <>
      <Row spread>
        <AppText variant="caption" style={styles.shrink}>
          {caption}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </Row>
      <Dial compass={compass} />
      <Stack align="center" gap={6} style={styles.verdict}>
        <Row gap={6}>
          {state && <Icon name={icon} size={22} tone={tone} />}
          <AppText
            variant={state ? 'headline' : 'title'}
            color={tone}
            centered
            style={styles.shrink}
          >
            {heading}
          </AppText>
        </Row>
        {(calm || early) && (
          <Row wrap gap={6} style={styles.pills}>
            {calm && (
              <Pill label={text.calm} tone={stale ? 'neutral' : 'green'} />
            )}
            {early && <Pill label={text.early} tone="blue" />}
          </Row>
        )}
        <AppText centered>{note ? `${reason} ${note}` : reason}</AppText>
        {!!dated && (
          <AppText
            variant={stale ? 'label' : 'small'}
            color={stale ? 'amber' : 'hint'}
            centered
          >
            {dated}
          </AppText>
        )}
      </Stack>
      <Divider />
      <Figures figures={figures} centered />
    </>
  );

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
      {onPress ? (
        <Tappable
          label={spoken}
          accessibilityHint={text.openHint}
          onPress={onPress}
          style={styles.body}
        >
          {content}
        </Tappable>
      ) : (
        <View accessible role="group" aria-label={spoken} style={styles.body}>
          {content}
        </View>
      )}
      {/* On Home, the link's own banner already offers to update stale data. */}
      {(stale ? !onPress : unrated && !isSample) && !isPast && (
        <Button
          kind="tinted"
          compact
          tone="blue"
          label={
            stale || unrated === 'missingDays' ? text.update : text.addHistory
          }
          onPress={() => navigator.navigate('LinkAccounts')}
          style={styles.action}
        />
      )}
    </Card>
  );
}

function figuresOf(
  { spent, expected, roughForecast }: CompassRecord,
  { compass: text }: Catalogue,
  format: Format,
): Figure[] {
  const money = format.roundedMoney;
  const soFar = { label: text.spent, value: money(spent) };
  if (expected === null || roughForecast === null) return [soFar];
  const about = roughForecast === spent ? '' : '≈ ';
  return [
    soFar,
    { label: text.expected, value: money(expected) },
    {
      label: text.monthEnd,
      value: about + money(roughForecast),
      icon: 'caret-down',
    },
  ];
}

const styles = StyleSheet.create({
  body: { padding: SPACE.md, gap: 12 },
  verdict: { marginTop: -SPACE.sm },
  pills: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  action: { marginHorizontal: SPACE.md, marginBottom: SPACE.md },
});
