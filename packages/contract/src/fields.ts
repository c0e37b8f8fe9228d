import { isDay } from '@finance-habit/core/calendar';
import { CATEGORIES } from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { Money } from '@finance-habit/core/money';
import { z } from 'zod';

declare const amountTag: unique symbol;

/** A decimal string in the currency of the nearest enclosing `currency`, or else the member's main one. */
export type Amount = string & { readonly [amountTag]?: true };

/** A reply as the server builds it, before its amounts are written as decimal strings. */
export type InMinorUnits<Wire> = Wire extends string
  ? typeof amountTag extends keyof Wire
    ? Money
    : Wire
  : Wire extends readonly (infer Item)[]
    ? readonly InMinorUnits<Item>[]
    : Wire extends object
      ? { [Key in keyof Wire]: InMinorUnits<Wire[Key]> }
      : Wire;

/** The server finds amounts by this schema's identity: wrap it (`.nullable()`), never refine it. */
export const amount = z
  .string()
  .regex(/^-?\d{1,13}(\.\d{1,3})?$/, 'Write an amount such as "12.50"')
  .describe('A decimal amount of money') as z.ZodType<Amount, string>;

export const day = z.string().refine(isDay, 'Write a day as YYYY-MM-DD');
export const dayRange = z.object({ from: day, to: day });
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instant = z.iso.datetime();
export const id = z.string().regex(/^[\w:.-]{1,96}$/);
export const category = z.enum(CATEGORIES);
export const currency = z
  .string()
  .regex(/^[A-Z]{3}$/, 'Write a currency code such as USD');

/** A category in a request, in any letter case. */
export const sentCategory = z.preprocess(
  (sent) => (typeof sent === 'string' ? sent.toLowerCase() : sent),
  category,
);

/** An amount or count in a request, as text or a JSON number. The handler checks its digits. */
export const sentFigure = z.preprocess(
  (sent) => (typeof sent === 'number' ? String(sent) : sent),
  z.string().max(40),
);

export const name = z.string().trim().min(1).max(NAME_MAX_LENGTH);

export const done = z.object({});
