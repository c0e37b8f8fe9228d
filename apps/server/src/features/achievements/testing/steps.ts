import { cardOf, categorySubject, sceneOn } from '@finance-habit/core/insights';
import { insights } from '../../../db/collections/insights';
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
export function resolveToDineLess(home: Household) {
  return home.write((draft) => {
    const { history } = draft;
    const { today } = draft.profile;
    const subject = categorySubject('dining');
    const step = {
      kind: 'cap',
      subject,
      usual: dollars(400),
      monthly: dollars(100),
    } as const;
    const scene = sceneOn(
      { history, today, standings: [], cards: [], commitments: [], habits: [] },
      today,
    );
    const action = { type: 'steps' as const, steps: [step] };
    const finding = {
      facts: { rule: 'step', step } as const,
      topic: 'advice',
      occasion: '',
      worth: 0,
      rows: [],
      action,
    };
    draft.put(insights, {
      ...cardOf(finding, { kind: 'goal' }, scene, today),
      acceptance: {
        on: today,
        state: 'settled',
        takings: [{ habitId: null, endedOn: null }],
      },
    });
  });
}
