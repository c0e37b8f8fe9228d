import type { MilestoneRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Icon, IconTile, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { milestoneLook } from '../milestoneLook';

/** A milestone among the feed's cards. It opens its proof. */
export function MilestoneCard({
  milestone,
}: {
  milestone: MilestoneRecord;
}): ReactNode {
  const text = useText().achievements.milestones;
  const format = useFormat();
  const navigator = useNavigator();
  const { id, date, title, body } = milestone;
  const caption = `${text.one} · ${format.day(date)}`;
  return (
    <Card
      tone="green"
      label={`${caption}. ${title}. ${body}`}
      onPress={() => navigator.navigate('Milestone', { id })}
    >
      <Row gap={12}>
        <IconTile {...milestoneLook(milestone)} size={44} round />
        <Stack gap={2} grow>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant="heading">{title}</AppText>
        </Stack>
        <Icon name="chevron-forward" size={16} />
      </Row>
      <AppText color="secondary">{body}</AppText>
    </Card>
  );
}
