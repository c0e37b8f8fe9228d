import type { Layout, Reading } from './reading';
import { readStatement } from './readStatement';
import { roleOf } from './words/headings';

/** A file that is refused for one of these was seen to hold transactions. */
const HOLDS_ROWS = new Set([
  'badDate',
  'noYear',
  'badAmount',
  'tooPrecise',
  'cutShort',
  'doesNotAddUp',
  'unclearRows',
]);

/** A timesheet or a price list has dates and numbers too, but not a statement's headings. */
function isStatementTable(
  { format, headers, columns, sampleRows }: Layout,
  reading: Reading,
): boolean {
  const roles = headers.map(roleOf);
  if (roles.some((role) => /^(balance|money|flag)/.test(role ?? '')))
    return true;
  // An invoice lists dated amounts too, so a PDF must go from one balance to another.
  if (format === 'pdf')
    return reading.outcome === 'read'
      ? /Balance$/.test(String(reading.proof))
      : reading.outcome === 'refused' &&
          reading.refusal.cause === 'doesNotAddUp';
  if (headers.some(Boolean))
    return (
      roles.includes('amount') &&
      (roles.includes('payee') || roles.includes('description'))
    );
  const amountAt = columns?.amount ?? columns?.moneyOut ?? -1;
  return (
    columns?.description !== null &&
    sampleRows.some((cells) => /\d[.,]\d\d(\D|$)/.test(cells[amountAt] ?? ''))
  );
}

/** For a folder that holds other files too. A locked PDF shows nothing of itself, so it does not count. */
export async function looksLikeStatement(bytes: Buffer): Promise<boolean> {
  const reading = await readStatement(bytes, { currency: 'USD' });
  if (reading.outcome === 'refused' && !HOLDS_ROWS.has(reading.refusal.cause))
    return false;
  const { layout } = reading;
  if (layout.columns) return isStatementTable(layout, reading);
  return !['csv', 'workbook', 'pdf'].includes(layout.format);
}
