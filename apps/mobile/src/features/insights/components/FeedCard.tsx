import type { InsightRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  Divider,
  IconTile,
  Pill,
  Row,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useToday } from '@/store';
import { SPACE, usePalette } from '@/theme';
import { markRead } from '../answers';
import { lookOf } from '../look';
import { CardAction } from './CardAction';
import { DismissButton } from './DismissButton';

interface FeedCardProps {
  card: InsightRecord;
  /** In place of its kind and date. */
  caption?: string;
  /** On the goal's own screen, which needs no link to itself. */
  inGoal?: boolean;
}

export function FeedCard({ card, caption, inGoal }: FeedCardProps): ReactNode {
  const { insights, common } = useText();
  const format = useFormat();
  const today = useToday();
  const { brand, card: ground } = usePalette();
  const navigator = useNavigator();
  const { title, body, goalId, relatedTxIds: ids } = card;
  const isNew = card.state === 'new' && !card.expired;
  const kind = card.result ? insights.followUp : insights.kinds[card.kind];
  const when = card.date === today ? common.today : format.day(card.date);
  const link = (label: string, onPress: () => void): ReactNode => (
    <Button
      kind="text"
      label={label}
      spokenLabel={`${label} ${title}`}
      onPress={onPress}
    />
  );

  return (
    <Card testID={`insight-${card.rule}`} style={styles.card}>
      <Row gap={12} align="flex-start">
        <View>
          <IconTile {...lookOf(card)} size={44} round />
          {isNew && (
            <View
              role="img"
              aria-label={insights.new}
              style={[
                styles.dot,
                { backgroundColor: brand, borderColor: ground },
              ]}
            />
          )}
        </View>
        <Stack gap={2} grow>
          <Row wrap>
            <AppText variant="caption">
              {caption ?? `${kind} · ${when}`}
            </AppText>
            {card.expired && <Pill label={insights.expired} />}
          </Row>
          <AppText
            variant="heading"
            role="heading"
            color={card.expired ? 'secondary' : 'text'}
          >
            {title}
          </AppText>
        </Stack>
        <Stack style={styles.corner}>
          <DismissButton card={card} />
        </Stack>
      </Row>
      <AppText color="secondary">{body}</AppText>
      <CardAction card={card} />
      <Stack gap={SPACE.xs}>
        <Divider />
        <Row spread wrap gap={0} style={styles.links}>
          <Row wrap gap={SPACE.xs} style={styles.questions}>
            {ids.length > 0 &&
              link(insights.why, () => {
                markRead(card);
                navigator.navigate('Evidence', {
                  title: insights.whyTitle,
                  note: `${title}. ${body}`,
                  ids,
                });
              })}
            {goalId !== null &&
              !inGoal &&
              link(insights.openGoal, () =>
                navigator.navigate('Goal', { id: goalId }),
              )}
          </Row>
          {isNew && link(insights.markRead, () => markRead(card))}
        </Row>
      </Stack>
    </Card>
  );
}

// The targets keep their size while their labels line up with the card's padding.
const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
  corner: { margin: -SPACE.sm },
  questions: { flexShrink: 1 },
  links: { marginHorizontal: -SPACE.sm },
});
