import { afterAll, expect, test } from 'vitest';
import { startStandIn, uploadStatement } from '../../testing';

const server = await startStandIn({ now: '2026-12-20T12:00:00Z' });
afterAll(() => server.close());

const monthly = (...rows) =>
  [
    'Date,Description,Amount',
    ...['07', '08', '09', '10', '11'].flatMap((month) =>
      rows.map((row) => `2026-${month}-${row}`),
    ),
  ].join('\n');

test.each([
  ['TRANSFER TO SAVINGS', 'TRANSFER FROM CHECKING'],
  ['SAVINGS TRANSFER', 'SAVINGS TRANSFER'],
])(
  'a savings account is not taken for the one that feeds it: %s',
  async (sent, received) => {
    const member = await server.signUp();
    await uploadStatement(
      member,
      monthly(
        '01,QUILLON PAYROLL,2000.00',
        `02,${sent},-300.00`,
        '14,FERNLEAF GROCER,-52.10',
      ),
    );
    await uploadStatement(member, monthly(`02,${received},300.00`), {
      answers: { outflow: 'negative' },
    });
    const { accounts, transactions } = await member.sync();
    expect(accounts).toHaveLength(2);
    expect(transactions.filter((row) => row.transferPairId)).toHaveLength(10);
  },
);
