import { fields } from '@finance-habit/contract';
import { ACCOUNT_TYPES } from '@finance-habit/core/ledger';
import { z } from 'zod';
import { DATE_ORDERS, isEncoding } from '../../banks/statements';

export const NEW_ACCOUNT = 'new';

const { currency, day, id, name } = fields;
const column = z.number().int().min(0).nullable();

const answers = z
  .object({
    dateOrder: z.enum(DATE_ORDERS),
    outflow: z.enum(['negative', 'positive']),
    decimalMark: z.enum(['.', ',']),
    columns: z
      .object({
        date: column,
        description: column,
        amount: column,
        moneyOut: column,
        moneyIn: column,
      })
      .partial(),
    swapped: z.boolean(),
    encoding: z.string().refine(isEncoding),
  })
  .partial();

const accountChoices = z
  .object({
    /** An account's id, or `NEW_ACCOUNT`. */
    target: id,
    type: z.enum(ACCOUNT_TYPES),
    /** The account that the member insists on, after a warning. */
    confirmed: id,
  })
  .partial();

// A field that the member has emptied goes back to what was found.
const fileChoices = z
  .object({
    answers,
    currency,
    /** For a locked PDF. Unlike the answers, these two are never remembered. */
    password: z.string(),
    trustsRows: z.boolean(),
    /** Of the accounts for which neither the file nor `accounts` gives one. */
    type: z.enum(ACCOUNT_TYPES),
    name: name.optional().catch(undefined),
    from: day.optional().catch(undefined),
    to: day.optional().catch(undefined),
    /** Nothing happened in the file's gaps, so they count as covered. */
    wasIdle: z.boolean(),
    skipped: z.boolean(),
    /** By the account's place in the file. */
    accounts: z.record(z.string(), accountChoices),
  })
  .partial();

/** Only what the member has changed on the page. The browser sends it again with the files each time. */
export const uploadChoices = z.object({
  /** By the file's place in the upload. */
  files: z.record(z.string(), fileChoices).default({}),
  /** The member has agreed to clear the sample data. */
  replace: z.boolean().default(false),
});

export type UploadChoices = z.infer<typeof uploadChoices>;
export type FileChoices = z.infer<typeof fileChoices>;

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface ImportRequest {
  /** New for each import. The ids of the links and accounts that it opens start with it. */
  id: string;
  now: Date;
  files: readonly UploadedFile[];
  choices?: UploadChoices;
  /** The link that the files are meant for. */
  linkId?: string;
  /** Offered for a first file that names no currency. */
  currency?: string;
  /** Nobody has seen a preview, so only files that plainly continue known accounts are stored. */
  isUnattended?: boolean;
}
