import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { notStarted } from '../judges';

export function firstLink({ history, today }: Facts): Judge {
  const count = history.transactions.length;
  const waiting = notStarted('linkAccount');
  if (count === 0) return waiting;
  return {
    ...waiting,
    earning: () => ({
      period: { from: today, to: today },
      figures: [{ label: 'transactions', count }],
      rows: [],
    }),
  };
}
