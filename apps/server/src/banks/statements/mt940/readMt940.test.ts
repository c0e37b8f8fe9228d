import { describe, expect, it } from 'vitest';
import { reading, rowsIn, statement } from '../testing/read';

const aMessage = (entries: string, closing = 'C260331EUR957,90') =>
  `{1:F01TESTNL00XXXX}{4:\n:20:A\n:25:NL00TEST0000001234EUR\n:28C:3/1\n:60F:C260228EUR1000,\n${entries}\n:62F:${closing}\n:86:D000001C000000\n-}`;

describe('MT940', () => {
  it('gives the account, its period and its closing balance', async () => {
    expect(
      await statement(
        aMessage(':61:2603020303D42,10NMSCNONREF//77\n:86:FERNLEAF\nLEEDS'),
      ),
    ).toMatchObject({
      cautions: [],
      accounts: [
        {
          key: 'NL00TEST0000001234',
          currency: 'EUR',
          period: { from: '2026-02-28', to: '2026-03-31' },
          balance: { amount: 95_790, date: '2026-03-31' },
          rows: [
            {
              date: '2026-03-02',
              amount: 4210,
              description: 'FERNLEAF LEEDS',
              bankId: '77',
            },
          ],
        },
      ],
    });
  });

  it('turns a reversal round, tells its R from a funds code, and takes 30 February', async () => {
    const entries = [
      ':61:260230CR1,NINTA',
      ':61:260302RC120,NTRFB',
      ':61:2603030303RDR0000000020,5NTRFC',
      ':61:260304DR3,8NTRFD',
    ];
    expect(await rowsIn(aMessage(entries.join('\n')))).toEqual([
      '2026-02-28 -1.00 A',
      '2026-03-02 120.00 B',
      '2026-03-03 -20.50 C',
      '2026-03-04 3.80 D',
    ]);
  });

  it.each([
    [
      '106?00KARTE?20EREF+1?21SVWZ+Ein?22kauf?32FERN\nLEAF G?33ROCER',
      'Einkauf',
    ],
    [
      '106?00KARTE?20SVWZ+Einkauf?21ABWA+FERNLEAF GROCER?32LARKSPUR ACQUIRING',
      'Einkauf',
    ],
    ['020~00TR~20Zakupy~32FERNLEAF GROCER~38PL00', 'Zakupy'],
    [
      '/TRTP/SEPA/IBAN/NL00/NAME/FERNLEAF GRO\nCER/REMI/Order 1/2/EREF/9',
      'Order 1/2',
    ],
    ['/CNTP/NL00/TESTNL/FERNLEAF GROCER/LEEDS//REMI/USTD//Order/', 'Order'],
  ])('takes the payee from %j', async (details, memo) => {
    const { accounts } = await statement(
      aMessage(`:61:260302D42,10NMSCNONREF\n:86:${details}`),
    );
    expect(accounts[0].rows).toMatchObject([
      { description: 'FERNLEAF GROCER', memo },
    ]);
  });

  it('cautions when the entries don’t lead to the closing balance, and refuses a file that ends before it', async () => {
    const file = aMessage(':61:260302D42,10NMSCA', 'C260331EUR900,00');
    expect((await statement(file)).cautions).toEqual([
      { about: 'balanceGap', row: 1, count: 1 },
    ]);
    expect(await reading(file.slice(0, file.indexOf(',10')))).toMatchObject({
      refusal: { cause: 'cutShort' },
    });
  });
});
