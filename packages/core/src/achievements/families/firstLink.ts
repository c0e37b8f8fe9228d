import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { notStarted } from '../judges';

export function firstLink({ history, joinedOn }: Facts): Judge {
  return {
    ...notStarted('linkAccount'),
    earning: () => ({
      period: { from: joinedOn, to: joinedOn },
      figures: [{ label: 'transactions', count: history.transactions.length }],
      rows: [],
    }),
  };
}
