import { describe, expect, test } from 'vitest';
import { addDays, eachDay } from '../calendar';
import { standingsOf } from '../goals';
import { dollars } from '../testing';
import {
  answer,
  coach,
  commitTo,
  lessonsOf,
  mutedUntil,
  preferenceOf,
  remind,
  savingOf,
} from '.';
import { isDue } from './pacing';
import { rankOf } from './ranking';
import {
  bought,
  every,
  goalsOf,
  historyThrough,
  PAY,
  RENT,
  saved,
  SAVING,
} from './testing/household';

const USUAL = [...PAY, ...RENT, ...SAVING];
const LISBON = { target: 3400, start: '2026-06-30', end: '2027-06-30' };
/** Weekly visits, which become three a week from 3 June. */
const CREEP = [
  ...every(7, 21, '2026-06-02', (day) => bought(day, 20)),
  ...every(2, 14, '2026-06-30', (day) => bought(day, 20)),
];
const EMPTY = { cards: [], commitments: [] };

function turn(
  state,
  today,
  rows,
  { wishes = [LISBON], asOf = today, ...more } = {},
) {
  const history = historyThrough(asOf, rows);
  const standings = standingsOf(goalsOf(history, wishes), history, today);
  return coach({
    ...state,
    history,
    standings,
    habits: [],
    today,
    now: today,
    changedFrom: null,
    otherCardsToday: [],
    ...more,
  });
}

function live(state, from, to, rows, options) {
  return eachDay({ from, to }).reduce(
    (before, day) => turn(before, day, rows, options),
    state,
  );
}

// Without a surplus to save, the visits are the only thing to say.
const ROWS = [
  ...USUAL.filter((row) => !RENT.includes(row)),
  ...RENT.map((row) => ({ ...row, amount: dollars(2650) })),
  ...CREEP,
];
const first = () => turn(EMPTY, '2026-06-30', ROWS).cards[0];
const visitCards = ({ cards }) =>
  cards
    .filter(({ facts }) => facts.rule === 'moreVisits')
    .map(({ date }) => date);

describe('ranking', () => {
  const standing = {
    goal: { targetDate: '2027-01-01' },
    status: 'onPace',
    monthlyNeed: 400,
  };

  test('multiplies share, confidence, urgency and preference', () => {
    const rank = (finding, more = {}, preference = 1, today = '2026-06-01') =>
      rankOf(
        { weight: 100, observations: 6, ...finding },
        {},
        { ...standing, ...more },
        preference,
        today,
      );
    expect(rank({})).toBe(0.25);
    expect(rank({ weight: 9000 })).toBe(1);
    expect(rank({ observations: 5 })).toBe(0.15);
    expect(rank({}, { status: 'behind' }, 0.5)).toBe(0.1875);
    expect(rank({}, {}, 1, '2026-12-02')).toBe(0.375);
  });

  test('stays silent about what is small beside the goal', () => {
    const wishes = [{ ...LISBON, target: 60_000, start: '2026-06-10' }];
    expect(visitCards(turn(EMPTY, '2026-06-30', ROWS, { wishes }))).toEqual([]);
  });

  test('gives one saving to one goal, and running again adds nothing', () => {
    const options = { wishes: Array(2).fill({ ...LISBON, target: 1500 }) };
    const state = live(EMPTY, '2026-06-30', '2026-07-05', ROWS, options);
    expect(visitCards(state)).toHaveLength(1);
    expect(turn(state, '2026-07-05', ROWS, options)).toEqual(state);
  });

  test('hands the day’s card to a goal that is then set on its category', () => {
    const dining = { target: 70, category: 'dining', start: '2026-06-30' };
    const state = turn(EMPTY, '2026-06-30', ROWS);
    const wishes = [LISBON, dining];
    expect(turn(state, '2026-06-30', ROWS, { wishes }).cards).toMatchObject([
      { goal: { type: 'reduce' }, expired: false },
    ]);
  });

  test('says nothing on stale data, or after three other cards', () => {
    expect(
      turn(EMPTY, '2026-07-11', ROWS, { asOf: '2026-06-30' }).cards,
    ).toEqual([]);
    const otherCardsToday = Array(3).fill({ period: 'daily' });
    expect(turn(EMPTY, '2026-06-30', ROWS, { otherCardsToday }).cards).toEqual(
      [],
    );
  });

  test('suggests a goal to a member without one', () => {
    const [card] = turn(
      EMPTY,
      '2026-07-01',
      [...ROWS, ...every(7, 25, '2026-06-29', (day) => bought(day, 60))],
      { wishes: [] },
    ).cards;
    expect(card).toMatchObject({
      goal: null,
      action: { type: 'createGoal', terms: { category: 'dining' } },
    });
  });
});

describe('repetition', () => {
  const datesOf = (rule, { cards }) =>
    cards.filter(({ facts }) => facts.rule === rule).map(({ date }) => date);

  test('a goal that stays behind is told so once, and again only after it caught up', () => {
    const wishes = [{ target: 300, category: 'dining', start: '2026-04-01' }];
    const rows = [
      ...USUAL,
      ...every(7, 41, '2026-10-13', (day) => {
        const isThrifty = day >= '2026-07-01' && day < '2026-08-05';
        return bought(day, day < '2026-04-01' ? 90 : isThrifty ? 60 : 100);
      }),
    ];
    const state = live(EMPTY, '2026-04-01', '2026-10-15', rows, { wishes });
    const told = datesOf('slipping', state);
    expect(told.map((day) => day >= '2026-08-05')).toEqual([false, true]);
  });

  test('a gap is news again when it has tripled, or opens anew after four weeks', () => {
    const facts = (gap) => ({ rule: 'slipping', gap });
    const told = { ...first(), date: '2026-05-01', facts: facts(100) };
    const isDueAt = (gap, behindSince = '2026-04-20') =>
      isDue(
        {
          topic: told.topic,
          goal: told.goal,
          finding: {
            facts: facts(gap),
            subject: null,
            behindSince,
          },
        },
        14,
        [told],
        '2026-07-10',
      );
    expect([isDueAt(299), isDueAt(300)]).toEqual([false, true]);
    expect(
      ['2026-05-29', '2026-05-30'].map((day) => isDueAt(100, day)),
    ).toEqual([false, true]);
  });

  test('one drop in spending is reported as moved once', () => {
    const weekly = (category, before, now) =>
      every(7, 26, '2026-07-07', (day) =>
        bought(day, day > '2026-06-02' ? now : before, category, category),
      );
    const rows = [
      ...USUAL,
      ...weekly('dining', 100, 60),
      ...weekly('coffee', 20, 45),
      ...weekly('shopping', 20, 45),
    ];
    const wishes = [{ target: 300, category: 'dining', start: '2026-06-01' }];
    const state = live(EMPTY, '2026-06-30', '2026-07-08', rows, { wishes });
    expect(datesOf('substitution', state)).toHaveLength(1);
  });
});

describe('expiry', () => {
  const recategorised = (count) =>
    ROWS.map((row) =>
      CREEP.slice(21, 21 + count).includes(row)
        ? { ...row, userCategory: 'health' }
        : row,
    );
  const edit = { changedFrom: '2026-06-05' };

  test('follows the trigger, so undoing a correction brings the card back', () => {
    const gone = turn(
      { ...EMPTY, cards: [first()] },
      '2026-06-30',
      recategorised(12),
      edit,
    );
    expect(gone.cards[0].expired).toBe(true);
    expect(turn(gone, '2026-06-30', ROWS, edit).cards).toEqual([first()]);
  });

  test('corrects the figures of a card that still holds', () => {
    const [card] = turn(
      { ...EMPTY, cards: [first()] },
      '2026-06-30',
      recategorised(2),
      edit,
    ).cards;
    expect([
      first().facts.visits,
      card.facts.visits,
      card.evidence.length,
    ]).toEqual([14, 12, 12]);
  });
});

describe('learning', () => {
  // The visits keep growing, so the trigger always holds.
  const growing = [
    ...ROWS,
    ...eachDay({ from: '2026-07-01', to: '2026-09-10' }).flatMap((day, index) =>
      Array.from({ length: 1 + Math.floor(index / 18) }, () => bought(day, 20)),
    ),
  ];
  const after = (state, reason) => {
    const cards = [answer(first(), state, reason, '2026-06-30')];
    return visitCards(
      live({ ...EMPTY, cards }, '2026-07-01', '2026-09-10', growing),
    ).slice(1);
  };

  test.each([
    ['read', null, '2026-07-28'],
    ['dismissed', null, '2026-08-25'],
    ['dismissed', 'later', '2026-07-14'],
  ])(
    'a card that is %s (%s) returns no sooner than %s',
    (state, reason, day) => {
      const [next] = after(state, reason);
      expect(next >= day && next < addDays(day, 15)).toBe(true);
    },
  );

  test('never again suggests cutting what is essential', () => {
    expect(after('dismissed', 'essential')).toEqual([]);
  });

  test('halves on a dismissal, and grows to at most two by acting', () => {
    const acted = { ...first(), acceptance: { on: '2026-06-30' } };
    const refused = answer(first(), 'dismissed', null, '2026-06-30');
    expect(
      [[refused], [acted], Array(5).fill(acted), [refused, acted]].map(
        preferenceOf,
      ),
    ).toEqual([0.5, 1.25, 2, 0.625]);
    expect(preferenceOf([answer(refused, 'read', null, '2026-07-01')])).toBe(1);
  });

  test('mutes a rule for 90 days after three dismissals, until it is reset', () => {
    const cards = ['01', '02', '03'].map((day) => ({
      ...answer(first(), 'dismissed', null, `2026-07-${day}`),
      topic: day,
      id: day,
    }));
    expect(mutedUntil(cards.slice(1), 'moreVisits', '2026-07-04')).toBeNull();
    expect(mutedUntil(cards, 'moreVisits', '2026-09-30')).toBe('2026-10-01');
    expect(mutedUntil(cards, 'moreVisits', '2026-10-01')).toBeNull();
    expect(lessonsOf(cards, '2026-07-04').map(({ type }) => type)).toEqual([
      'muted',
      'less',
      'less',
      'less',
    ]);
    expect(
      lessonsOf(
        cards.map((card) => ({ ...card, teaches: false })),
        '2026-07-04',
      ),
    ).toEqual([]);
  });
});

describe('the follow-up', () => {
  function accepted(card = first()) {
    const commitment = commitTo(
      card,
      historyThrough('2026-06-30', ROWS),
      '2026-06-30',
    );
    return {
      cards: [{ ...card, acceptance: { on: '2026-06-30' } }],
      commitments: [commitment],
    };
  }
  const july = (
    count,
    amount = 20,
    category = 'dining',
    merchant = undefined,
  ) =>
    every(2, count, '2026-07-28', (day) =>
      bought(day, amount, category, merchant),
    );
  const report = (rows, day = '2026-07-29', state = accepted()) =>
    turn(state, day, [...ROWS, ...rows]).cards.find(
      ({ facts }) => facts.rule === 'followUp',
    );

  test('compares with the blocks before the spike', () => {
    expect(accepted().commitments[0].watch.blocks).toEqual(
      [80, 80, 80].map(dollars),
    );
    const results = [
      july(4, 18),
      july(4, 18.01),
      july(4, 22),
      july(4, 22.01),
    ].map((rows) => report(rows).facts.followUp.result);
    expect(results).toEqual([
      'clearChange',
      'backToUsual',
      'backToUsual',
      'noChange',
    ]);
  });

  test('waits for 28 covered days', () => {
    expect(report(july(2), '2026-07-27')).toBeUndefined();
    const uncovered = turn(accepted(), '2026-07-30', ROWS, {
      asOf: '2026-07-25',
    });
    expect(uncovered.commitments[0].followUps).toEqual([]);
  });

  test('is net of spending that moved elsewhere', () => {
    const { followUp } = report([
      ...july(1),
      ...july(1, 25, 'coffee', 'Cart'),
    ]).facts;
    expect(savingOf(followUp)).toEqual({
      gross: dollars(60),
      net: dollars(35),
    });
  });

  test('offers a gentler step when nothing changed', () => {
    expect(first().action.limit).toBe(1);
    expect(report(july(12)).action).toMatchObject({
      type: 'habit',
      limitType: 'count',
      limit: 2,
    });
  });

  test('offers no gentler step after a gentler step', () => {
    const { facts, action } = report(july(12));
    const state = accepted({ ...first(), facts, action });
    const { cards } = turn(state, '2026-07-29', [...ROWS, ...july(12)]);
    expect(cards.slice(1)).toMatchObject([
      { facts: { followUp: { result: 'noChange' } }, action: null },
    ]);
  });

  test('measures a gentler step against the first baseline', () => {
    const { commitments } = accepted();
    const history = historyThrough('2026-07-29', [...ROWS, ...july(12)]);
    const again = commitTo(
      report(july(12)),
      history,
      '2026-07-29',
      commitments,
    );
    expect(again.watch).toEqual(commitments[0].watch);
  });

  test('offers a smaller transfer once, and says nothing once the goal is won', () => {
    const action = remind('transfer', '2026-07-01', dollars(200));
    const state = accepted({ ...first(), action });
    const retry = report([], '2026-07-29', state);
    expect(retry.action.amount).toBe(dollars(100));
    const last = accepted({ ...first(), action, facts: retry.facts });
    const { cards } = turn(last, '2026-07-29', ROWS);
    expect(cards.slice(1)).toMatchObject([{ action: null }]);

    const wishes = [{ ...LISBON, target: 300 }];
    const won = turn(state, '2026-07-29', ROWS, { wishes });
    expect(won.cards.map(({ facts }) => facts.rule)).not.toContain('followUp');
  });

  test('slows advice that is accepted and never carried out', () => {
    const told = ['2026-05-01', '2026-06-01'].map((date) => ({
      ...first(),
      id: date,
      date,
      acceptance: { on: date },
    }));
    const reports = told.map(({ id, date }) => ({
      ...first(),
      date,
      topic: `followUp ${id}`,
      facts: { rule: 'followUp', followUp: { result: 'notMoved' } },
    }));
    const { topic, facts, subject, goal } = first();
    const again = { topic, goal, finding: { facts, subject } };
    expect(isDue(again, 28, told, '2026-07-10')).toBe(true);
    expect(isDue(again, 28, [...told, ...reports], '2026-07-10')).toBe(false);
  });

  test('looks again after a clear change', () => {
    const { commitments } = turn(accepted(), '2026-08-26', [
      ...ROWS,
      ...july(1),
    ]);
    expect(
      commitments[0].followUps.map(({ date, result }) => [date, result]),
    ).toEqual([
      ['2026-07-29', 'clearChange'],
      ['2026-08-26', 'clearChange'],
    ]);
  });

  test('verifies saving by an extra transfer, not by the tap or the standing order', () => {
    const action = {
      type: 'reminder',
      purpose: 'transfer',
      due: '2026-07-01',
      amount: dollars(200),
      merchantName: null,
    };
    const state = accepted({ ...first(), action });
    expect(report([], '2026-07-29', state).facts.followUp).toMatchObject({
      result: 'notMoved',
      amount: 0,
    });
    expect(
      report([saved('2026-07-01', 200)], '2026-07-29', state).facts.followUp
        .result,
    ).toBe('moved');
  });
});
