import { amount } from '@finance-habit/contract';
import { toDecimal, type Money } from '@finance-habit/core/money';
import { z } from 'zod';

type Fields = Record<string, unknown>;

export type Encoder = (value: unknown, currency: string) => unknown;

const unchanged: Encoder = (value) => value;

/**
 * Turns a handler's reply into what travels: amounts become decimal strings,
 * and any field that the schema does not name is left behind.
 */
export function encoderFor(schema: z.core.$ZodType): Encoder {
  if (schema === amount) {
    return (value, currency) => toDecimal(value as Money, currency);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    const encode = encoderFor(schema.unwrap());
    return (value, currency) =>
      value === null || value === undefined ? value : encode(value, currency);
  }
  if (schema instanceof z.ZodArray) {
    const encode = encoderFor(schema.element);
    return (items, currency) =>
      (items as unknown[]).map((item) => encode(item, currency));
  }
  if (schema instanceof z.ZodRecord) return recordEncoder(schema);
  if (schema instanceof z.ZodObject) return objectEncoder(schema);
  if (schema instanceof z.ZodDiscriminatedUnion) return unionEncoder(schema);
  if (schema instanceof z.ZodUnion || schema instanceof z.ZodTuple) {
    throw new TypeError('Replies take discriminated unions and no tuples.');
  }
  return unchanged;
}

function objectEncoder(schema: z.ZodObject): Encoder {
  const fields = Object.entries(schema.shape).map(
    ([name, field]) => [name, encoderFor(field)] as const,
  );
  // An object that gains many fields one by one turns into a hash table, which is slow to write out.
  const blank: Fields = Object.fromEntries(
    fields.map(([name]) => [name, null]),
  );
  return (value, outerCurrency) => {
    const source = value as Fields;
    const currency = (source.currency as string | undefined) ?? outerCurrency;
    const encoded = { ...blank };
    for (const [name, encode] of fields) {
      encoded[name] = encode(source[name], currency);
    }
    return encoded;
  };
}

function recordEncoder(schema: z.ZodRecord): Encoder {
  const encode = encoderFor(schema.valueType);
  return (record, currency) =>
    Object.fromEntries(
      Object.entries(record as Fields).map(([key, value]) => [
        key,
        encode(value, currency),
      ]),
    );
}

function unionEncoder(schema: z.ZodDiscriminatedUnion): Encoder {
  const tag = schema.def.discriminator;
  const encoders = new Map<unknown, Encoder>();
  for (const option of schema.options) {
    const encode = encoderFor(option);
    for (const value of option._zod.propValues?.[tag] ?? []) {
      encoders.set(value, encode);
    }
  }
  return (value, currency) =>
    (encoders.get((value as Fields)[tag]) as Encoder)(value, currency);
}
