import { ACCOUNT_TYPES, type AccountType } from '@finance-habit/core/ledger';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  isEncoding,
  wordCaution,
  wordProof,
  wordQuestion,
  wordRefusal,
  type Answers,
} from '../../banks/statements';
import type { Draft } from '../../db/draft';
import { OperatorError } from '../../db/operatorError';
import { textsFor } from '../../i18n';
import { importFiles, type FileReport } from '../../pipeline/imports';
import { newMemberDraft } from '../../pipeline/newMember';

export interface FileOptions extends Pick<
  Answers,
  'dateOrder' | 'outflow' | 'encoding'
> {
  currency: string;
  password?: string;
}

/** The file is ambiguous. The message is the question that the upload page would ask. */
export class OpenQuestion extends Error {}

export const NOBODY = {
  email: '',
  displayName: '',
  timezone: 'UTC',
  language: 'en',
} as const;

/** So late that no row lies ahead, and no file is recent enough to cover the days after it. */
const UPLOADED_AT = new Date('2999-01-01T12:00:00Z');

/** Uploads the files in order. `cautions` are what the upload page would point out before saving. */
export async function importArguments(
  fileArguments: readonly string[],
  { currency, dateOrder, outflow, encoding, password }: FileOptions,
): Promise<{ imported: Draft; cautions: string[] }> {
  if (encoding && !isEncoding(encoding))
    throw new OperatorError(
      `No code page is called ${encoding}. Use a name such as windows-1250.`,
    );
  const imported = newMemberDraft(NOBODY, UPLOADED_AT);
  const answers = {
    ...(dateOrder && { dateOrder }),
    ...(outflow && { outflow }),
    ...(encoding && { encoding }),
  };
  const cautions: string[] = [];
  const linkIds = new Map<AccountType | undefined, string>();
  for (const [index, argument] of fileArguments.entries()) {
    const { path, type } = readArgument(argument);
    const bytes = await readFile(path).catch((error: Error) => {
      throw new OperatorError(`Cannot open ${path}: ${error.message}`);
    });
    const id = String(index).padStart(4, '0');
    const { files } = await importFiles(imported, {
      id,
      now: UPLOADED_AT,
      files: [{ name: basename(path), bytes }],
      choices: {
        files: { 0: { answers, currency, type, password } },
        replace: false,
      },
      linkId: linkIds.get(type),
    });
    cautions.push(...cautionsOf(files[0] as FileReport));
    // Files of one type are added to one link, as under "Add statement", with every doubt waved through.
    const opened = imported.ledger.accounts.find((one) =>
      one.id.startsWith(id),
    );
    if (type && opened) linkIds.set(type, opened.itemId);
  }
  return { imported, cautions };
}

/** With `@auto` there is no type: the import service decides. */
function readArgument(argument: string): { path: string; type?: AccountType } {
  const [, path = argument, suffix] = /^(.*)@(\w+)$/.exec(argument) ?? [];
  if (suffix === 'auto') return { path };
  const type = ACCOUNT_TYPES.find((name) => name === suffix);
  return type ? { path, type } : { path: argument, type: 'checking' };
}

function cautionsOf({ fileName, read, stored }: FileReport): string[] {
  if (!read) return [];
  const { reading, placements } = read;
  const { preview } = textsFor('en').links;
  if (reading.outcome === 'question') {
    throw new OpenQuestion(wordQuestion(reading.question, 'en').text);
  }
  if (reading.outcome === 'refused') {
    const cause = wordRefusal(reading.refusal, 'en');
    throw new OperatorError(
      `${fileName}: ${cause}${reading.refusal.cause === 'needsPassword' ? ' Give it with --password.' : ''}`,
    );
  }
  if (placements.some(({ type }) => !type)) {
    throw new OpenQuestion(`${fileName}: ${preview.whichType}`);
  }
  return [
    ...(reading.proof === 'nothing' ? [wordProof(reading.proof, 'en')] : []),
    ...reading.cautions.map((caution) => wordCaution(caution, 'en')),
    ...(stored?.gaps ?? []).map(
      ({ from, to }) => `${preview.gaps} ${preview.period(from, to)}`,
    ),
  ].map((caution) => `${fileName}: ${caution}`);
}
