import {
  readStatement,
  type Answers,
  type ReadOptions,
  type Reading,
} from '../../../banks/statements';
import {
  accountOrigins,
  type RememberedReading,
} from '../../../db/collections/links';
import type { Member } from '../../../db/member';
import type { LinkSession } from '../session';
import type { FileChoices, UploadedFile } from './choices';
import { placeAccounts, type Placement } from './placement';

export interface ReadFile {
  reading: Reading;
  /** The member's answers, laid over the remembered ones. */
  answers: Answers;
  /** What the file was read in, where it names no currency. */
  currency: string;
  placements: Placement[];
}

/** Reads a file as its account's earlier files were read, when it proves to be that account's. */
export async function readFile(
  member: Member,
  file: UploadedFile,
  choices: FileChoices,
  { linkId, currency: localCurrency }: Pick<LinkSession, 'linkId' | 'currency'>,
): Promise<ReadFile> {
  const { accounts } = member.ledger;
  const firstChoice = choices.accounts?.[0];
  const expected =
    accounts.find(({ id }) => id === firstChoice?.target) ??
    accounts.find(({ itemId }) => itemId === linkId);
  const attempts = new Map<string, ReadFile>();

  async function read(
    currency: string,
    remembered?: RememberedReading,
  ): Promise<ReadFile> {
    const answers = mergeAnswers(remembered?.answers, choices.answers);
    const options: ReadOptions = {
      ...answers,
      currency: choices.currency ?? currency,
      accountType: firstChoice?.type ?? remembered?.accountType,
      today: member.profile.today,
    };
    const key = JSON.stringify(options);
    const known = attempts.get(key);
    if (known) return known;
    const reading = await readTyped(file.bytes, options);
    const placements =
      reading.outcome === 'read'
        ? placeAccounts(member, reading.accounts, {
            layout: reading.layout.signature,
            linkId,
            choices,
          })
        : [];
    const result = { reading, answers, currency: options.currency, placements };
    attempts.set(key, result);
    return result;
  }

  // In a first upload, the main currency has not yet followed the earlier files.
  const usual =
    accounts.find(({ currency }) => currency === member.currency) ??
    accounts[0];
  const plain = await read(
    (expected ?? usual)?.currency ?? localCurrency ?? member.currency,
  );
  const layout = plain.reading.layout?.signature ?? '';
  for (const account of new Set([expected, ...accounts])) {
    const origin = account && member.get(accountOrigins, account.id);
    const remembered = origin?.readings[layout];
    if (!account || !remembered) continue;
    const again = await read(account.currency, remembered);
    if (again.placements.some((one) => one.account === account)) return again;
  }
  return plain;
}

// A type tells how to read the whole file, so one account's must not speak for its neighbours.
async function readTyped(
  bytes: Buffer,
  options: ReadOptions,
): Promise<Reading> {
  const reading = await readStatement(bytes, options);
  const isShared = reading.outcome === 'read' && reading.accounts.length > 1;
  return isShared && options.accountType
    ? readStatement(bytes, { ...options, accountType: null })
    : reading;
}

export function mergeAnswers(earlier?: Answers, later?: Answers): Answers {
  const columns = { ...earlier?.columns, ...later?.columns };
  const hasColumns = Object.keys(columns).length > 0;
  return { ...earlier, ...later, ...(hasColumns && { columns }) };
}
