import { addDays } from '@finance-habit/core/calendar';
import { commitments } from '../../../db/collections/insights';
import { dollars } from '@finance-habit/core/testing';
import type { Household } from './household';

const DEADLINE = '2026-12-31';

export function saveFor({ member }: Household, target: number) {
  return member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: `${target}`,
      targetDate: DEADLINE,
    },
  });
}

export function cutDiningTo({ member }: Household, target: number) {
  return member.call('POST /goals', {
    body: {
      name: 'Cook more',
      type: 'reduce',
      category: 'dining',
      targetAmount: `${target}`,
      targetDate: DEADLINE,
    },
  });
}

export function giveUp({ member }: Household, category: string) {
  return member.call('POST /habits', {
    body: {
      name: 'Go without',
      scope: 'category',
      scopeValue: category,
      limitType: 'count',
      limit: '0',
      period: 'day',
    },
  });
}

/** As if advice to dine out less had been accepted today. The pipeline does the follow-ups. */
export function resolveToDineLess(
  home: Household,
  { blocks = 3, usual = 400 } = {},
) {
  return home.write((draft) =>
    draft.put(commitments, {
      id: 'advice',
      goalId: 'goal',
      acceptedOn: draft.profile.today,
      followUps: [],
      watch: {
        type: 'spending',
        subject: { category: 'dining', merchant: null },
        from: addDays(draft.profile.today, -blocks * 28),
        blocks: Array.from({ length: blocks }, () => dollars(usual)),
        usualElsewhere: dollars(600),
      },
    }),
  );
}
