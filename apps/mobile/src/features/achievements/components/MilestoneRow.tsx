import type { MilestoneRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { ListRow } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { milestoneLook } from '../milestoneLook';

interface MilestoneRowProps {
  milestone: MilestoneRecord;
  /** Without padding, inside a card that has its own. */
  bare?: boolean;
}

export function MilestoneRow({
  milestone,
  bare,
}: MilestoneRowProps): ReactNode {
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <ListRow
      {...milestoneLook(milestone)}
      bare={bare}
      title={milestone.title}
      description={format.day(milestone.date, 'long')}
      onPress={() => navigator.navigate('Milestone', { id: milestone.id })}
    />
  );
}
