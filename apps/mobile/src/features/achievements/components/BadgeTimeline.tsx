import type { AchievementRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import { groupBy } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { RowGroup } from '@/shared/components';
import { BadgeRow } from './BadgeRow';

export function BadgeTimeline({
  earned,
}: {
  earned: readonly AchievementRecord[];
}): ReactNode {
  const format = useFormat();
  const months = groupBy(earned, ({ earnedOn }) => monthOf(earnedOn));
  return [...months].map(([month, badges]) => (
    <RowGroup key={month} caption={format.month(month, 'full')}>
      {badges.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} />
      ))}
    </RowGroup>
  ));
}
