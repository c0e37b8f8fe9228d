import iconv from 'iconv-lite';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { anOfx } from '../../banks/statements/testing/read';
import { inspect, type InspectOptions } from '.';

// Each of these went wrong in another product, and was reported by its users.

const csv = (...rows: string[]): string =>
  ['Date,Description,Amount', ...rows].join('\n');
const ofxRow = (
  date: string,
  amount: string,
  id: string,
  name: string,
): string =>
  `<DTPOSTED>${date}\n<TRNAMT>${amount}\n<FITID>${id}\n<NAME>${name}\n`;

type File = string | Buffer | { credit: string };

async function inspected(files: File[], options: Partial<InspectOptions> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const paths = await Promise.all(
    files.map(async (file, index) => {
      const path = join(folder, String(index));
      const isCard = typeof file === 'object' && 'credit' in file;
      await writeFile(path, isCard ? file.credit : file);
      return isCard ? `${path}@credit` : path;
    }),
  );
  const result = await inspect(paths, { currency: 'USD', ...options });
  const transactions = result.transactions as Record<string, string>[];
  return Object.assign(result, {
    rows: transactions.map(({ date, amount }) => `${date} ${amount}`),
    descriptions: transactions.map(({ description }) => description),
  });
}

describe('importing again', () => {
  it('stores a row that two OFX downloads share once', async () => {
    const shared = ofxRow('20260305', '-6.75', 'K102', 'COPPER KETTLE CAFE');
    const { rows } = await inspected([
      anOfx([ofxRow('20260302', '-14.20', 'K101', 'FERNLEAF GROCER'), shared]),
      anOfx([shared, ofxRow('20260309', '-31.00', 'K103', 'RIDGEWAY FUEL')]),
    ]);
    expect(rows).toEqual([
      '2026-03-02 14.20',
      '2026-03-05 6.75',
      '2026-03-09 31.00',
    ]);
  });

  it('adds nothing from the same file of equal amounts on nearby days', async () => {
    const file = csv(
      ...['19', '15', '09'].map((day) => `2026-04-${day},TRAMLINE FARE,-2.90`),
    );
    expect((await inspected([file, file])).rows).toEqual([
      '2026-04-09 2.90',
      '2026-04-15 2.90',
      '2026-04-19 2.90',
    ]);
  });

  it('keeps two identical purchases when an export fell between them', async () => {
    const coffee = '2026-05-12,COPPER KETTLE CAFE,-4.35';
    const { rows } = await inspected([
      csv(coffee),
      csv(coffee, coffee, '2026-05-13,FERNLEAF GROCER,-22.10'),
    ]);
    expect(rows).toEqual([
      '2026-05-12 4.35',
      '2026-05-12 4.35',
      '2026-05-13 22.10',
    ]);
  });

  it('keeps different rows that share a bank id', async () => {
    const file = anOfx([
      ofxRow('20260210', '-80.00', 'Z7', 'HOTEL MIRAVELLE'),
      ofxRow('20260210', '-2.40', 'Z7', 'FOREIGN PURCHASE FEE'),
      ofxRow('20260212', '-9.15', 'Z8', 'FERNLEAF GROCER'),
    ]);
    expect((await inspected([file, file])).rows.sort()).toEqual([
      '2026-02-10 2.40',
      '2026-02-10 80.00',
      '2026-02-12 9.15',
    ]);
  });

  it('replaces a pending charge that posts later with a tip, keeping its date', async () => {
    const before =
      'Date,Description,Amount,Status\n2026-08-06,FERNLEAF GROCER,-12.60,Posted\n';
    const { rows } = await inspected([
      `${before}2026-08-07,SALTMARSH GRILL,-45.00,Pending`,
      `${before}2026-08-10,SALTMARSH GRILL,-53.10,Posted`,
    ]);
    expect(rows).toEqual(['2026-08-06 12.60', '2026-08-07 53.10']);
  });
});

describe('spending and income', () => {
  it('counts paying the card as neither', async () => {
    const result = await inspected([
      csv(
        '2026-03-03,FERNLEAF GROCER,-40.00',
        '2026-03-20,ONLINE PAYMENT TO LARKSPUR CARD 4410,-135.50',
      ),
      {
        credit: csv(
          '2026-03-06,RIDGEWAY FUEL,-55.50',
          '2026-03-11,BRAMBLE OUTFITTERS,-80.00',
          '2026-03-22,PAYMENT RECEIVED THANK YOU,135.50',
        ),
      },
    ]);
    expect(result).toMatchObject({ spend: '175.50', income: '0.00' });
  });

  it('counts a refund as no income, and does not net it', async () => {
    const file = csv(
      '2026-09-01,QUILLON LTD PAYROLL,1800.00',
      '2026-09-04,BRAMBLE OUTFITTERS,-96.00',
      '2026-09-11,BRAMBLE OUTFITTERS REFUND,36.00',
    );
    expect(await inspected([file])).toMatchObject({
      spend: '96.00',
      income: '1800.00',
    });
  });

  it('reads a card’s positive purchases as spending', async () => {
    const credit = csv(
      '01/14/2026,FERNLEAF GROCER,38.25',
      '01/17/2026,COPPER KETTLE CAFE,5.10',
      '01/21/2026,RIDGEWAY FUEL,47.00',
      '01/26/2026,PAYMENT RECEIVED THANK YOU,-210.00',
    );
    expect(await inspected([{ credit }])).toMatchObject({
      spend: '90.35',
      income: '0.00',
    });
  });
});

describe('spellings', () => {
  it('lets the last row settle the date order of the whole file', async () => {
    const file = csv(
      '03/04/2026,FERNLEAF GROCER,-11.30',
      '11/04/2026,RIDGEWAY FUEL,-42.00',
      '23/04/2026,PLUMTREE BOOKS,-8.99',
    );
    expect((await inspected([file])).rows).toEqual([
      '2026-04-03 11.30',
      '2026-04-11 42.00',
      '2026-04-23 8.99',
    ]);
  });

  it('does not scale a currency without minor units', async () => {
    const file =
      'Date,Description,Amount,Currency\n2026-05-07,KOMADORI NOODLES,-980,JPY\n2026-05-09,HINOKI MART,"-12,400",JPY\n2026-05-25,QUILLON KK PAYROLL,"265,000",JPY';
    expect(await inspected([file], { currency: 'JPY' })).toMatchObject({
      spend: '13380',
      income: '265000',
    });
  });

  it('keeps the accents of a Windows-1252 OFX file', async () => {
    const names = ['CRÊPERIE ÉTOILÉE', 'L’ÎLOT FLEURI'];
    const file = anOfx(
      names.map((name, at) => ofxRow(`2026060${at + 3}`, '-7.80', name, name)),
      'CAD',
    );
    expect(
      (await inspected([iconv.encode(file, 'windows-1252')])).descriptions,
    ).toEqual(names);
  });

  it('reads a UTF-16 export', async () => {
    const file = csv(
      '2026-07-14,BÄCKEREI MÖWENTAL,-3.60',
      '2026-07-16,GRÜNHOF MARKT,-28.15',
    ).replaceAll('\n', '\r\n');
    expect(
      (await inspected([Buffer.from(`\uFEFF${file}`, 'utf16le')])).descriptions,
    ).toEqual(['BÄCKEREI MÖWENTAL', 'GRÜNHOF MARKT']);
  });

  it('reads points and commas mixed in one OFX file', async () => {
    const file = anOfx(
      ['  -17.35', '  -1340,60', '2500,00'].map((amount, at) =>
        ofxRow(`2026091${at}`, amount, `B${at}`, 'TUCANO AZUL'),
      ),
      'BRL',
    );
    expect((await inspected([file])).rows).toEqual([
      '2026-09-10 17.35',
      '2026-09-11 1340.60',
      '2026-09-12 -2500.00',
    ]);
  });

  it('reads a typographic minus', async () => {
    const file =
      'Date;Description;Amount\n2026-11-03;LINGONBACKEN LIVS;−214,50\n2026-11-04;KAFE TALLKOTTE;-48,00\n2026-11-25;QUILLON AB PAYROLL;21000,00';
    expect(await inspected([file], { currency: 'SEK' })).toMatchObject({
      spend: '262.50',
      income: '21000.00',
    });
  });
});

describe('what is derived', () => {
  it('finds a subscription behind changing reference codes', async () => {
    const file = csv(
      ...['80417733', '91520486', '27703159'].map(
        (code, at) => `2026-0${at + 4}-08,MOTHLIGHT TV REF ${code},-11.49`,
      ),
    );
    expect(await inspected([file], { today: '2026-06-15' })).toMatchObject({
      recurring: [
        {
          amount: '11.49',
          nextDates: ['2026-07-08', '2026-08-08', '2026-09-08'],
        },
      ],
    });
  });

  it('calls a month that is only on pace no win', async () => {
    const days = ['03', '04', '05'].flatMap((month) =>
      ['05', '15', '25'].map((day) => `${month}-${day}`),
    );
    const file = csv(
      ...[...days, '06-05'].map((day) => `2026-${day},FERNLEAF GROCER,-90.00`),
    );
    const { compass, insights } = await inspected([file], {
      today: '2026-06-10',
    });
    expect(compass).toMatchObject({
      state: 'on_track',
      ratio: expect.toSatisfy((ratio) => Number(ratio) === 1),
    });
    expect(insights).not.toContainEqual(
      expect.objectContaining({ kind: 'win' }),
    );
  });
});

it('joins a CSV and an OFX of the same rows in one account', async () => {
  const { rows } = await inspected([
    csv('2026-03-02,COPPER KETTLE CAFE,-12.50'),
    anOfx([
      ofxRow('20260302', '-12.50', 'A1', 'Copper Kettle Cafe'),
      ofxRow('20260303', '-40.00', 'A2', 'Fernleaf Grocer'),
    ]),
  ]);
  expect(rows).toEqual(['2026-03-02 12.50', '2026-03-03 40.00']);
});

it('replaces a row whose text alone says that it is pending', async () => {
  const { rows } = await inspected([
    csv('2026-03-02,PENDING - BISTRO NORD,-40.00'),
    csv('2026-03-04,BISTRO NORD,-47.00'),
  ]);
  expect(rows).toEqual(['2026-03-02 47.00']);
});

it('replays only the covered days of a file with stray dates, and keeps every row', async () => {
  const days = [
    '1970-01-01',
    '2026-03-01',
    '2026-03-02',
    '2026-03-04',
    '2099-01-01',
  ];
  const file = csv(...days.map((day) => `${day},FERNLEAF GROCER,-4.50`));
  const result = await inspected([file], { days: true });
  expect(result.rows).toEqual(days.map((day) => `${day} 4.50`));
  expect(result.days).toHaveLength(4);
});
