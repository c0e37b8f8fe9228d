import type { InsightRecord } from '@finance-habit/contract';
import { addDays, weekOf, type Day } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import { AppText, Card, Icon, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList, useToday } from '@/store';
import { RADIUS, SPACE } from '@/theme';
import { lookOf } from '../look';

const SIGNALS = ['win', 'watch', 'move'] as const;

/** Last week's stay through Monday, until the new ones are made. */
function signalsOf(
  cards: readonly InsightRecord[],
  today: Day,
): InsightRecord[] {
  const since = (day: Day): InsightRecord[] =>
    SIGNALS.flatMap((kind) =>
      cards.filter(
        (card) => card.kind === kind && card.date >= weekOf(day).from,
      ),
    );
  const thisWeek = since(today);
  return (thisWeek.length > 0 ? thisWeek : since(addDays(today, -1))).filter(
    (card) => card.state !== 'dismissed',
  );
}

export function SignalChips(): ReactNode {
  const { kinds } = useText().insights;
  const navigator = useNavigator();
  const signals = signalsOf(useList('insights'), useToday());
  if (signals.length === 0) return null;
  return (
    <Stack>
      {signals.map((card) => {
        const { icon, tone } = lookOf(card);
        return (
          <Card
            key={card.id}
            tone={tone}
            label={`${kinds[card.kind]}: ${card.title}`}
            onPress={() => navigator.navigate('Insight', { id: card.id })}
            style={styles.chip}
          >
            <Row gap={12}>
              <Icon name={icon} tone={tone} />
              <Stack grow gap={0}>
                <AppText variant="caption" color={tone}>
                  {kinds[card.kind]}
                </AppText>
                <AppText variant="label">{card.title}</AppText>
              </Stack>
              <Icon name="chevron-forward" size={16} tone={tone} />
            </Row>
          </Card>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.button, paddingVertical: SPACE.sm },
});
