import { findUnusual } from '@finance-habit/core/analysis';
import type { Day } from '@finance-habit/core/calendar';
import { updatePlainCards } from '@finance-habit/core/insights/plain';
import type { LedgerRow } from '@finance-habit/core/intake';
import { goalCards, insights, plainCards } from '../../db/collections/insights';
import type { Draft } from '../../db/draft';
import type { Derivation } from '../derivation';

export function deriveSignals(derivation: Derivation): void {
  const { draft, history, today, hour, now, changedFrom } = derivation;
  if (changedFrom) flagUnusualRows(draft, changedFrom);

  const before = plainCards(draft);
  const after = updatePlainCards(before, {
    history,
    today,
    hour,
    now: now.toISOString(),
    changedFrom,
    goalCardsToday: goalCards(draft).filter(({ date }) => date === today)
      .length,
  });
  const kept = new Set(after.map((card) => card.id));
  for (const { id } of before) if (!kept.has(id)) draft.remove(insights, id);
  for (const card of after) draft.put(insights, card);
}

function flagUnusualRows(draft: Draft, from: Day): void {
  const { ledger } = draft;
  const reasons = new Map<object, LedgerRow['unusual']>(
    findUnusual(ledger.rows, ledger.accounts, from).map(({ row, reason }) => [
      row,
      reason,
    ]),
  );
  const isOutdated = (row: LedgerRow): boolean =>
    row.date >= from && row.unusual !== reasons.get(row);
  if (!ledger.rows.some(isOutdated)) return;
  const rows = ledger.rows.map((row) =>
    isOutdated(row) ? { ...row, unusual: reasons.get(row) } : row,
  );
  draft.setLedger({ ...ledger, rows });
}
