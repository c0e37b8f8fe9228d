import type { LockedBadgeRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Banner,
  Card,
  Icon,
  ProgressBar,
  Row,
  SectionTitle,
} from '@/shared/components';
import { ARTWORK } from '../emblems/artwork';

export function BadgeStanding({
  badge,
}: {
  badge: LockedBadgeRecord;
}): ReactNode {
  const text = useText().achievements;
  const format = useFormat();
  const { tone } = ARTWORK[badge.family];
  return (
    <>
      <Card>
        <Row spread wrap>
          <SectionTitle title={text.progress} />
          {!!badge.status && <AppText variant="amount">{badge.status}</AppText>}
        </Row>
        {badge.applies && (
          <ProgressBar value={badge.share} label={text.progress} tone={tone} />
        )}
        <AppText>{badge.missing}</AppText>
        {badge.decidedOn && (
          <Row gap={6}>
            <Icon name="calendar-outline" size={16} />
            <AppText variant="small" style={{ flexShrink: 1 }}>
              {text.couldArrive(format.day(badge.decidedOn, 'long'))}
            </AppText>
          </Row>
        )}
      </Card>
      {!!badge.waiting && (
        <Banner
          tone="amber"
          icon="time-outline"
          title={text.whyWaiting}
          body={badge.waiting}
        />
      )}
    </>
  );
}
