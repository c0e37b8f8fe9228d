import { amount } from '@finance-habit/contract';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { replyEncoderFor } from './longReply';
import { encoderFor } from './wire';

const transactions = z.array(z.object({ description: z.string(), amount }));
const rows = (length) =>
  Array.from({ length }, (_, index) => ({
    description: `Café "${index}" ]}`,
    amount: index,
    uploads: ['private'],
  }));

test.each([
  [251, z.object({ transactions })],
  [1000, z.object({ total: amount, transactions })],
])('%i rows stream as the JSON of the whole reply', async (length, schema) => {
  const reply = { total: 1250, secret: 'private', transactions: rows(length) };
  const stream = replyEncoderFor(schema)(reply, 'USD');
  expect(stream).toBeInstanceOf(Readable);
  expect(JSON.parse(await text(stream))).toEqual(
    encoderFor(schema)(reply, 'USD'),
  );
});
