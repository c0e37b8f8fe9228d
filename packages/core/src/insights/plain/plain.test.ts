import { describe, expect, it } from 'vitest';
import { addDays, eachDay, eachMonth } from '../../calendar';
import type { Category, Transaction } from '../../ledger';
import { aHistory, anAccount, aRow, dollars } from '../../testing';
import { updatePlainCards, type PlainCard, type PlainMoment } from '.';
import { categoryRise } from './categoryRise';
import { driftingMerchant } from './driftingMerchant';
import { unusualCharge } from './unusualCharge';
import { weeklyMove } from './weeklyMove';
import { weeklyWin } from './weeklyWin';

const START = '2026-01-01';
const SUNDAY = '2026-07-19';
const MONDAY = '2026-07-20';

const buy = (date: string, amount: number, name: string, category: Category) =>
  aRow(date, amount, name, { category });

/** One purchase on each of `days` of every month from January to July. */
const monthly = (
  days: number[],
  amount: number,
  name: string,
  category: Category,
) =>
  eachMonth('2026-01', '2026-07').flatMap((month) =>
    days.map((day) =>
      buy(addDays(`${month}-01`, day - 1), amount, name, category),
    ),
  );

const rent = monthly([1], 1200, 'Harbour Lets', 'housing');
const dining = monthly([3, 10, 17, 24], 75, 'Olive Table', 'dining');
const coffee = monthly([2, 9, 16, 23], 10, 'Copper Kettle', 'coffee');
const shopping = monthly([4, 11, 18, 25], 50, 'Paper Lane', 'shopping');
const ordinary = [...rent, ...dining, ...coffee, ...shopping];

const extraCoffee = ['05', '06', '07', '08'].map((day) =>
  buy(`2026-07-${day}`, 10, 'Copper Kettle', 'coffee'),
);
/** Shopping stopped in July, and coffee doubled. */
const changed = [
  ...rent,
  ...dining,
  ...coffee,
  ...extraCoffee,
  ...shopping.filter((row) => row.date < '2026-07-01'),
];
const newShops = (date: string, count: number) =>
  Array.from({ length: count }, (_, index) =>
    buy(date, 200 + index, `Shop ${index}`, 'health'),
  );

const historyOn = (rows: Transaction[], day: string) =>
  aHistory(rows, [anAccount(START, day)]).on(day);

function update(
  cards: PlainCard[],
  rows: Transaction[],
  today: string,
  more: Partial<PlainMoment> = {},
) {
  return updatePlainCards(cards, {
    history: historyOn(rows, today),
    today,
    hour: 12,
    now: `${today}T12:00:00.000Z`,
    changedFrom: START,
    goalCardsToday: 0,
    essentials: [],
    ...more,
  });
}

const linkedInMarch = () => update([], rent, '2026-03-02');
const kindsOn = (cards: PlainCard[], day: string) =>
  cards.filter((card) => card.date === day).map((card) => card.kind);

describe('the rules', () => {
  const on = (rows: Transaction[]) =>
    [historyOn(rows, SUNDAY), SUNDAY] as const;

  it('cards an unusual charge only when it matters and tops the past year', () => {
    const spike = (amount: number, date = '2026-07-18') =>
      buy(date, amount, 'Copper Kettle', 'coffee');
    expect(unusualCharge(...on([...ordinary, spike(45)]))).toMatchObject([
      { facts: { reason: 'large', amount: dollars(45), usual: dollars(10) } },
    ]);
    expect(unusualCharge(...on([...ordinary, spike(44)]))).toEqual([]);
    expect(
      unusualCharge(...on([...ordinary, spike(90, '2026-02-11'), spike(90)])),
    ).toEqual([]);
  });

  it('cards a category above its usual for the same days, but not one purchase', () => {
    const meals = (...amounts: number[]) =>
      amounts.map((amount) => buy('2026-07-12', amount, 'Bistro', 'dining'));
    expect(categoryRise(...on([...ordinary, ...meals(40, 40)]))).toMatchObject([
      { facts: { spent: dollars(305), usual: dollars(225), purchases: 5 } },
    ]);
    expect(categoryRise(...on([...ordinary, ...meals(30, 30)]))).toEqual([]);
    expect(categoryRise(...on([...ordinary, ...meals(400)]))).toEqual([]);
  });

  it('calls a fall a win, but not a bill that is a few days late', () => {
    expect(weeklyWin(...on(changed))).toMatchObject([
      {
        facts: {
          category: 'shopping',
          recent: dollars(50),
          average: dollars(200),
        },
      },
    ]);
    const gym = monthly([18], 90, 'Gym', 'subscriptions').slice(0, -1);
    expect(weeklyWin(...on([...ordinary, ...gym]))).toEqual([]);
  });

  it('finds no win in an average that is mostly one purchase', () => {
    const kitchen = buy('2026-04-12', 9000, 'Builder', 'shopping');
    expect(weeklyWin(...on([...ordinary, kitchen]))).toEqual([]);
  });

  it('cards a drift, but not a change of shop within one category', () => {
    const rival = monthly([5, 6, 7, 8], 10, 'Bean Cart', 'coffee');
    const left = rival.filter((row) => row.date < '2026-06-20');
    const drifts = (rows: Transaction[]) =>
      driftingMerchant(...on([...changed, ...rows])).map((one) => one.subject);
    expect(drifts(rival)).toEqual(['copper kettle']);
    expect(drifts(left)).toEqual([]);
  });

  it('does not take the cash machine for a merchant', () => {
    const inCash = changed.map((row) =>
      row.category === 'coffee' ? { ...row, category: 'cash' as const } : row,
    );
    expect(driftingMerchant(...on(inCash))).toEqual([]);
  });

  it('finds no win and no move in travel', () => {
    const trips = monthly([6], 900, 'Skyway', 'travel');
    expect(weeklyWin(...on([...ordinary, ...trips.slice(0, -1)]))).toEqual([]);
    expect(weeklyMove(...on([...rent, ...trips]))).toEqual([]);
  });

  it('suggests trimming only flexible spending', () => {
    const medicine = monthly([5], 900, 'Pharmacy', 'health');
    const moves = weeklyMove(...on([...ordinary, ...medicine]));
    expect(moves.map(({ subject }) => subject)).toEqual(['dining', 'shopping']);
    expect(moves[0]).toMatchObject({
      facts: { average: dollars(300), monthlySaving: dollars(60) },
      whatIf: { target: 'dining', changePct: -20 },
    });
  });
});

describe('updatePlainCards', () => {
  it('gives a first link one summary and three cards, and no backlog later', () => {
    const rows = [...changed, ...newShops('2026-07-18', 6)];
    const first = update(update([], rows, MONDAY), rows, MONDAY);
    expect(kindsOn(first, MONDAY)).toEqual(['change', 'win', 'watch', 'move']);
    expect(kindsOn(update(first, rows, '2026-07-21'), '2026-07-21')).toEqual(
      [],
    );
  });

  it('says in the summary how much has no category, when that matters', () => {
    const unsorted = (amount: number) =>
      update(
        [],
        [...ordinary, buy(SUNDAY, amount, 'Zorvex', 'other')],
        SUNDAY,
      )[0]?.facts;
    expect(unsorted(900)).toMatchObject({ unsorted: dollars(900) });
    expect(unsorted(90)).toMatchObject({ unsorted: undefined });
  });

  it('keeps the summary to the day of linking', () => {
    const [linked] = update([], ordinary, SUNDAY);
    expect(update([linked!], ordinary, '2026-07-24')[0]).toEqual(linked);
  });

  it('gives an old statement only its summary', () => {
    const history = historyOn(changed, SUNDAY);
    const cards = update([], [], '2026-09-01', { history });
    expect(cards.map(({ facts }) => facts.rule)).toEqual(['summary']);
  });

  it('adds three daily cards at most, goal advice included', () => {
    const rows = [...rent, ...newShops(SUNDAY, 6)];
    const added = (goalCardsToday: number) =>
      kindsOn(
        update(linkedInMarch(), rows, SUNDAY, { goalCardsToday }),
        SUNDAY,
      );
    expect(added(0)).toEqual(['unusual', 'unusual', 'unusual']);
    expect(added(1)).toHaveLength(2);
  });

  it('makes the weekly cards from Monday 08:00, once, when Sunday is covered', () => {
    const weekly = (today: string, more: Partial<PlainMoment>) =>
      update(linkedInMarch(), changed, today, more).filter(
        (card) => card.period === 'weekly',
      );
    expect(weekly(MONDAY, { hour: 7 })).toEqual([]);
    expect(weekly(MONDAY, { hour: 8 })).toHaveLength(3);
    expect(weekly('2026-07-23', { hour: 0 })).toHaveLength(3);
    const history = historyOn(changed, '2026-07-18');
    expect(weekly(MONDAY, { history })).toEqual([]);
  });

  it('repeats a lasting Watch unless it was dismissed, but never a Move', () => {
    const first = update(linkedInMarch(), changed, '2026-07-13');
    const subjects = (cards: PlainCard[], kind: string) =>
      update(cards, changed, MONDAY)
        .filter((card) => card.kind === kind)
        .map((card) => card.subject);
    const dismissed = first.map((card) => ({
      ...card,
      state: 'dismissed' as const,
    }));
    expect(subjects(first, 'watch')).toEqual([
      'copper kettle',
      'copper kettle',
    ]);
    expect(subjects(dismissed, 'watch')).toHaveLength(1);
    expect(subjects(first, 'move')).toEqual(['dining']);
  });

  it('repeats no Watch without a new charge', () => {
    const rows = [
      ...changed.filter((row) => row.date !== '2026-07-16'),
      buy('2026-07-10', 10, 'Copper Kettle', 'coffee'),
    ];
    const first = update(linkedInMarch(), rows, '2026-07-13');
    const watches = update(first, rows, MONDAY).filter(
      (card) => card.kind === 'watch',
    );
    expect(watches.map(({ date }) => date)).toEqual(['2026-07-13']);
  });

  it('suggests no Move on what the member called essential', () => {
    const move = (essentials: Category[]) =>
      update(linkedInMarch(), ordinary, MONDAY, { essentials }).find(
        (card) => card.kind === 'move',
      )?.subject;
    expect([move([]), move(['dining'])]).toEqual(['dining', 'shopping']);
  });

  it('withdraws a card once its charge is excluded, and alerts once for a hold', () => {
    const hold = { ...buy(SUNDAY, 300, 'Inn', 'travel'), pending: true };
    const cards = update(linkedInMarch(), [...rent, hold], SUNDAY);
    const posted = buy(SUNDAY, 330, 'Inn', 'travel');
    expect(update(cards, [...rent, posted], MONDAY).slice(1)).toMatchObject([
      { id: cards[1]?.id, evidence: [posted.id] },
    ]);
    const excluded = { ...posted, excluded: true };
    expect(update(cards, [...rent, excluded], MONDAY)).toHaveLength(1);
  });

  it('never brings a dismissed card back', () => {
    const rows = [...changed, ...newShops(MONDAY, 1)];
    const dismissed = update(linkedInMarch(), rows, MONDAY).map((card) => ({
      ...card,
      state: 'dismissed' as const,
    }));
    let cards = update(dismissed, rent, MONDAY);
    for (const day of eachDay({ from: MONDAY, to: '2026-07-26' })) {
      cards = update(cards, rows, day);
    }
    expect(cards).toEqual(dismissed);
  });

  it('removes the cards of an account that was unlinked', () => {
    const cards = update([], changed, MONDAY);
    expect(update(cards, [], MONDAY, { history: aHistory([], []) })).toEqual(
      [],
    );
  });
});
