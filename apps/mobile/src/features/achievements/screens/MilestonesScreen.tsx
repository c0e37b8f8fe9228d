import { groupBy } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { RowGroup, Screen } from '@/shared/components';
import { MilestoneRow } from '../components/MilestoneRow';
import { useMilestones } from '../useMilestones';

export function MilestonesScreen(): ReactNode {
  const years = groupBy(useMilestones(), ({ date }) => date.slice(0, 4));
  return (
    <Screen>
      {[...years].map(([year, milestones]) => (
        <RowGroup key={year} caption={year}>
          {milestones.map((milestone) => (
            <MilestoneRow key={milestone.id} milestone={milestone} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
