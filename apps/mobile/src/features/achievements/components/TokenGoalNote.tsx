import { isTokenGoal } from '@finance-habit/core/achievements';
import type { Goal } from '@finance-habit/core/goals';
import { fromDecimal } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner } from '@/shared/components';
import { useView } from '@/store';

interface TokenGoalNoteProps {
  goal: Pick<Goal, 'type' | 'targetAmount' | 'baseline'>;
}

/** Says before saving that a goal asks too little to earn a badge. */
export function TokenGoalNote({ goal }: TokenGoalNoteProps): ReactNode {
  const text = useText().achievements.tokenGoal;
  const usual = useView('compass')?.average;
  if (!isTokenGoal(goal, usual ? fromDecimal(usual) : 0)) return null;
  return (
    <Banner
      tone="neutral"
      icon="ribbon-outline"
      title={text.title}
      body={text[goal.type]}
    />
  );
}
