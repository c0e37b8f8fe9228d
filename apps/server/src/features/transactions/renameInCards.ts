import { nameOf } from '@finance-habit/core/ledger';
import { insights } from '../../db/collections/insights';
import type { Draft } from '../../db/draft';
import type { Member } from '../../db/member';

/** A card keeps its facts as they were told, but calls a merchant what the member now does. */
export function renameInCards(draft: Draft, merchantKey: string): void {
  const nameIn = ({ ledger }: Member): string | undefined => {
    const row = ledger.rows.findLast((one) => one.merchantKey === merchantKey);
    return row && nameOf(row);
  };
  const [was, is] = [nameIn(draft.saved), nameIn(draft)];
  if (was === is) return;
  const renamed = (field: string, value: unknown): unknown =>
    value === was && /^(name|merchantName|payer)$/.test(field) ? is : value;
  for (const card of draft.all(insights)) {
    const copy = JSON.parse(JSON.stringify(card), renamed) as typeof card;
    draft.put(insights, { ...copy, goal: card.goal });
  }
}
