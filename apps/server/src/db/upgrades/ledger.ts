import type { UploadRecord } from '@finance-habit/contract';
import {
  addDays,
  joinRanges,
  overlapOf,
  type DayRange,
} from '@finance-habit/core/calendar';
import {
  choicesOf,
  coveredBy,
  ruleOf,
  type BankRow,
  type Covering,
  type LedgerRow,
} from '@finance-habit/core/intake';
import {
  groupBy,
  holesIn,
  type Account,
  type Category,
} from '@finance-habit/core/ledger';
import { recogniser, type Recogniser } from '@finance-habit/core/merchants';
import { collection } from '../collection';
import {
  accounts,
  accountSettings,
  deliveries,
  merchantRules,
  rowChoices,
  type AccountOrigin,
} from '../collections/ledger';
import type { Draft } from '../draft';
import { deliveryId } from '../ids';
import { ledgerRowsOf } from '../ledgerMonths';
import { packRows } from '../packedRows';

/** Format 1 kept one merged row, with the member's edits and every upload that had delivered it. */
interface OldRow extends Omit<LedgerRow, 'hold' | 'uploadId'> {
  uploads: string[];
  hold?: LedgerRow['hold'] & { uploads: string[] };
}

const oldUploads = collection<UploadRecord & Covering>('uploads');
const oldRules = collection<{ id: string; category: Category }>(
  'merchantRules',
);
const oldOrigins = collection<{ id: string } & AccountOrigin>('accountOrigins');

/** Takes format 1's rows apart into what each upload delivered and what the member said. */
export function splitLedger(draft: Draft): void {
  const rows = ledgerRowsOf(draft.snapshot) as unknown as OldRow[];
  for (const row of rows) {
    const userAside = row.excluded ? 'excluded' : undefined;
    const choices = choicesOf({ ...row, userAside });
    if (choices) draft.put(rowChoices, { id: row.id, ...choices });
  }
  for (const { id, category } of draft.all(oldRules)) {
    draft.put(merchantRules, { id, ...ruleOf(category) });
  }
  const byAccount = groupBy(rows, ({ accountId }) => accountId);
  for (const account of draft.all(accounts)) {
    splitAccount(draft, account, byAccount.get(account.id) ?? []);
  }
  draft.replaceAll(oldOrigins, []);
}

function splitAccount(draft: Draft, account: Account, rows: OldRow[]): void {
  const { mask, coverage, currentBalance, balanceDate, ...settings } = account;
  const files = draft
    .all(oldUploads)
    .filter(({ accountIds }) => accountIds.includes(account.id))
    .sort((a, b) => a.uploadedAt.localeCompare(b.uploadedAt))
    .map((upload) => ({ uploadId: upload.id, covered: coveredBy(upload) }));
  const sources =
    files.length > 0
      ? files
      : [{ uploadId: account.itemId, covered: coverage }];
  // What format 1 counted as covered stays so, since streaks and badges rest on it.
  const listed = joinRanges(sources.flatMap(({ covered }) => covered));
  const bridged = overlapOf(holesIn(listed), coverage);
  draft.put(accountSettings, settings);

  const balance =
    currentBalance !== null && balanceDate
      ? { amount: currentBalance, date: balanceDate }
      : null;
  // Nothing says which file stated the balance: the one that reaches furthest most likely did.
  const endOf = ({ covered }: { covered: DayRange[] }): string =>
    covered.at(-1)?.to ?? '';
  const newest = sources.reduce((a, b) => (endOf(b) >= endOf(a) ? b : a));
  const recognise = recogniser(account);
  const origin = draft.get(oldOrigins, account.id);
  for (const source of sources) {
    const { uploadId, covered } = source;
    const own = rows.flatMap(
      (row) => bankRowOf(row, uploadId, recognise) ?? [],
    );
    draft.put(deliveries, {
      ...source,
      id: deliveryId(draft.all(deliveries).length + 1),
      accountId: account.id,
      layout: '',
      mask,
      currency: account.currency,
      balance: source === newest ? balance : null,
      idleDays: bridged.filter(({ to }) => addDays(to, 1) === covered[0]?.from),
      isMerged: true,
      origin: origin && { keys: origin.keys, readings: origin.readings },
      rowCount: own.length,
      packedRows: packRows(own),
    });
  }
}

function bankRowOf(
  row: OldRow,
  uploadId: string,
  recognise: Recogniser,
): BankRow | null {
  const { id: knownAs, date, amount, description, bankId, postedOn } = row;
  const hold = row.hold && {
    amount: row.hold.amount,
    description: row.hold.description,
  };
  const isListed = row.uploads.includes(uploadId);
  if (!isListed && !row.hold?.uploads.includes(uploadId)) return null;
  // Format 1 dropped the file's own category. It shows where the text alone says something else.
  const { category } = recognise({ description, inflow: amount < 0 });
  const isFiled = category !== row.found && row.found !== 'other';
  const shared = {
    knownAs,
    date,
    bankCategory: isFiled ? row.found : undefined,
  };
  const pending = row.pending || undefined;
  return isListed
    ? { ...shared, amount, description, pending, bankId, postedOn, hold }
    : { ...shared, amount, description, ...hold, pending: true };
}
