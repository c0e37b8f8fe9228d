import type { SourceAccount } from '@finance-habit/core/intake';
import { ACCOUNT_TYPES, type AccountType } from '@finance-habit/core/ledger';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  readStatement,
  wordCaution,
  wordQuestion,
  wordRefusal,
  type DateOrder,
} from '../../banks/statements';
import { OperatorError } from '../../db/operatorError';

export interface FileOptions {
  currency: string;
  dateOrder?: DateOrder;
  outflow?: 'negative' | 'positive';
}

export interface ReadFile {
  /** From the `@type` after the file's name. */
  type: AccountType | undefined;
  sources: SourceAccount[];
  /** What the upload page would point out before saving. */
  cautions: string[];
}

/** The file is ambiguous. The message is the question that the upload page would ask. */
export class OpenQuestion extends Error {}

export async function readFileArgument(
  argument: string,
  { currency, dateOrder, outflow }: FileOptions,
): Promise<ReadFile> {
  const type = ACCOUNT_TYPES.find((name) => argument.endsWith(`@${name}`));
  const path = type ? argument.slice(0, -type.length - 1) : argument;
  const bytes = await readFile(path).catch((error: Error) => {
    throw new OperatorError(`Cannot open ${path}: ${error.message}`);
  });
  const reading = await readStatement(bytes, {
    currency,
    accountType: type,
    dateOrder,
    outflow,
  });
  if (reading.outcome === 'question') {
    throw new OpenQuestion(wordQuestion(reading.question, 'en').text);
  }
  if (reading.outcome === 'refused') {
    const cause = wordRefusal(reading.refusal, 'en');
    throw new OperatorError(`${basename(path)}: ${cause}`);
  }
  const cautions = reading.cautions.map(
    (caution) => `${basename(path)}: ${wordCaution(caution, 'en')}`,
  );
  return { type, sources: reading.accounts, cautions };
}
