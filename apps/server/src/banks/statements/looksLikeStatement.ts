import type { Reading } from './reading';
import { readStatement } from './readStatement';
import { roleOf } from './words/headings';

/** A file that is refused for one of these was seen to hold transactions. */
const DAMAGED = new Set([
  'badDate',
  'noYear',
  'badAmount',
  'tooPrecise',
  'cutShort',
]);

/** A timesheet or a price list has dates and numbers too, but not a statement's headings or signs. */
function speaksOfMoney(reading: Reading): boolean {
  const { layout } = reading;
  if (!layout) return false;
  if (!layout.columns) return true;
  if (layout.headers.some(Boolean)) {
    const roles = layout.headers.map(roleOf);
    return (
      roles.some((role) => /^(balance|money|flag)/.test(role ?? '')) ||
      (roles.includes('amount') &&
        roles.some((role) => role === 'payee' || role === 'description'))
    );
  }
  return (
    reading.outcome !== 'refused' &&
    layout.columns.description !== null &&
    layout.sampleRows.some((cells) =>
      /\d[.,]\d\d(\D|$)/.test(
        cells[layout.columns?.amount ?? layout.columns?.moneyOut ?? -1] ?? '',
      ),
    )
  );
}

/** For a folder that holds other files too. A locked PDF shows nothing of itself, so it does not count. */
export async function looksLikeStatement(bytes: Buffer): Promise<boolean> {
  const reading = await readStatement(bytes, { currency: 'USD' });
  const holdsRows =
    reading.outcome !== 'refused' || DAMAGED.has(reading.refusal.cause);
  return holdsRows && speaksOfMoney(reading);
}
