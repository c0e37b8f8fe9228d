import type { AccountType } from '@finance-habit/core/ledger';
import { isDeepStrictEqual } from 'node:util';
import {
  readStatement,
  type Answers,
  type ReadOptions,
  type Reading,
} from '../../banks/statements';
import type { RememberedReading } from '../../db/collections/ledger';
import type { Member } from '../../db/member';
import type { FileChoices, ImportRequest, UploadedFile } from './choices';
import { originsOf } from './origins';
import { placeAccounts, type Placement } from './placement';

export interface ReadFile {
  reading: Reading;
  /** The member's answers, laid over the remembered ones. */
  answers: Answers;
  /** What the file was read in, where it names no currency. */
  currency: string;
  /** What it was read as, which can decide the sign of its amounts. */
  accountType: AccountType | undefined;
  placements: Placement[];
}

/**
 * Reads a file as its account's earlier files were read, when it proves to be that account's.
 * Only a first reading shows the layout, so there is a second where what is remembered would change it.
 */
export async function readFile(
  member: Member,
  file: UploadedFile,
  choices: FileChoices,
  { linkId, currency: localCurrency }: ImportRequest,
): Promise<ReadFile> {
  const { accounts } = member.ledger;
  const origins = originsOf(member);
  const firstChoice = choices.accounts?.[0];
  const expected =
    accounts.find(({ id }) => id === firstChoice?.target) ??
    accounts.find(({ itemId }) => itemId === linkId);
  const attempts: ReadFile[] = [];

  async function read(
    usualCurrency: string,
    remembered?: RememberedReading,
  ): Promise<ReadFile> {
    const wanted = {
      answers: mergeAnswers(remembered?.answers, choices.answers),
      currency: choices.currency ?? usualCurrency,
      accountType: firstChoice?.type ?? choices.type ?? remembered?.accountType,
    };
    const known = attempts.find((attempt) => isReadAs(attempt, wanted));
    if (known) return { ...known, ...wanted };
    const { answers, currency, accountType } = wanted;
    const { today } = member.profile;
    const { password, trustsRows } = choices;
    const options = {
      ...answers,
      currency,
      accountType,
      today,
      password,
      trustsRows,
      knownAccountKeys: [...origins.values()].flatMap(({ keys }) => keys),
    };
    const reading = await readTyped(file.bytes, options);
    const hints = { origins, linkId, choices, fileName: file.name };
    const placements =
      reading.outcome === 'read' ? placeAccounts(member, reading, hints) : [];
    attempts.push({ ...wanted, reading, placements });
    return attempts.at(-1) as ReadFile;
  }

  // In a first upload, the main currency has not yet followed the earlier files.
  const usual =
    accounts.find(({ currency }) => currency === member.currency) ??
    accounts[0];
  const currency =
    (expected ?? usual)?.currency ?? localCurrency ?? member.currency;
  const plain = await read(currency);
  const layout = plain.reading.layout?.signature ?? '';
  for (const account of new Set([expected, ...accounts])) {
    const remembered = account && origins.get(account.id)?.readings[layout];
    if (!account || !remembered) continue;
    const again = await read(account.currency, remembered);
    if (again.placements.some((one) => one.account === account)) return again;
  }
  // A card's file may give purchases either sign, and its payments tell which.
  const { reading } = plain;
  const asksSign =
    reading.outcome === 'question' && reading.question.about === 'outflow';
  if (plain.accountType || !(asksSign || isUnstatedCard(plain))) return plain;
  const asCard = await read(currency, { answers: {}, accountType: 'credit' });
  return isUnstatedCard(asCard) || !asksSign ? asCard : plain;
}

function isUnstatedCard({ placements }: ReadFile): boolean {
  return (
    placements.length === 1 &&
    placements.every(({ type, source }) => type === 'credit' && !source.type)
  );
}

/** True when reading the file again as `wanted` could decide nothing differently. */
function isReadAs(
  { reading, answers, currency, accountType }: ReadFile,
  wanted: Omit<ReadFile, 'reading' | 'placements'>,
): boolean {
  const isRead = reading.outcome === 'read';
  const decided = (given: Answers): Answers =>
    isRead
      ? {
          ...given,
          dateOrder: reading.layout.dateOrder
            ? (given.dateOrder ?? reading.layout.dateOrder)
            : undefined,
          outflow: reading.layout.outflow
            ? (given.outflow ?? reading.layout.outflow)
            : undefined,
        }
      : given;
  // A type settles only the sign, which an answer outranks.
  const isSameType =
    accountType === wanted.accountType ||
    (isRead && wanted.answers.outflow !== undefined) ||
    [accountType, wanted.accountType].every(
      (one) => !one || one === 'checking',
    );
  return (
    isSameType &&
    (currency === wanted.currency || (isRead && reading.namesCurrency)) &&
    isDeepStrictEqual(decided(answers), decided(wanted.answers))
  );
}

// A type tells how to read the whole file, so one account's must not speak for its neighbours.
async function readTyped(
  bytes: Buffer,
  options: ReadOptions,
): Promise<Reading> {
  const reading = await readStatement(bytes, options);
  const isShared = reading.outcome === 'read' && reading.accounts.length > 1;
  return isShared && options.accountType && options.accountType !== 'checking'
    ? readStatement(bytes, { ...options, accountType: null })
    : reading;
}

export function mergeAnswers(earlier?: Answers, later?: Answers): Answers {
  const columns = { ...earlier?.columns, ...later?.columns };
  const hasColumns = Object.keys(columns).length > 0;
  return { ...earlier, ...later, ...(hasColumns && { columns }) };
}
