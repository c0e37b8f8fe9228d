import { Readable } from 'node:stream';
import { z } from 'zod';
import { breather } from '../db/breathe';
import { encoderFor, type Encoder } from './wire';

const ROWS_PER_SLICE = 250;

/**
 * As `encoderFor`, but a reply with many transactions, the one list without a bound, becomes a stream
 * of JSON. It then holds up nobody else, and its first rows travel while the rest are written.
 */
export function replyEncoderFor(schema: z.core.$ZodType): Encoder {
  const encode = encoderFor(schema);
  const list = schema instanceof z.ZodObject && schema.shape.transactions;
  if (!(list instanceof z.ZodArray)) return encode;
  const encodeRows = encoderFor(list);

  async function* slices(
    rest: object,
    rows: unknown[],
    currency: string,
  ): AsyncGenerator<string> {
    const breathe = breather();
    const others = JSON.stringify({ ...rest, transactions: undefined });
    let lead = others === '{}' ? '{' : `${others.slice(0, -1)},`;
    lead += '"transactions":[';
    for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
      const slice = rows.slice(start, start + ROWS_PER_SLICE);
      yield lead + JSON.stringify(encodeRows(slice, currency)).slice(1, -1);
      lead = ',';
      await breathe();
    }
    yield ']}';
  }

  return (value, currency) => {
    const reply = value as { transactions: unknown[] };
    if (reply.transactions.length <= ROWS_PER_SLICE) {
      return encode(reply, currency);
    }
    const rest = encode({ ...reply, transactions: [] }, currency) as object;
    return Readable.from(slices(rest, reply.transactions, currency));
  };
}
