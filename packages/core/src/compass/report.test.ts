import { expect, test } from 'vitest';
import { dayOfMonth, eachDay } from '../calendar';
import { buildHistory, byDate } from '../ledger';
import { anAccount, aRow, dollars } from '../testing';
import { compassReport, ratioDecimals } from '.';

/** Rent of 1,200, and 40 of groceries and 20 of dining on each of a month's first 28 days: 2,880. */
const routine = (from, to, rentDay = 1) =>
  eachDay({ from, to })
    .filter((day) => dayOfMonth(day) <= 28)
    .flatMap((day) => [
      aRow(day, 40),
      aRow(day, 20, 'Copper Kettle', { category: 'dining' }),
      ...(dayOfMonth(day) === rentDay
        ? [aRow(day, 1200, 'Maple Court', { category: 'housing' })]
        : []),
    ]);

function report(day, rows, more = {}) {
  const { accounts = [anAccount('2026-01-01', day)], today = day } = more;
  const ledgerRows = [...rows].sort(byDate);
  const history = buildHistory(accounts, ledgerRows, 'USD');
  const { decisions = [], essentials } = more;
  return compassReport({
    history,
    ledgerRows,
    choices: { decisions, additions: more.additions ?? [] },
    day,
    situation: { today, ...more.situation },
    essentials,
  });
}

const usual = (day, extra = [], more = {}) =>
  report(day, [...routine('2026-01-01', day, more.rentDay), ...extra], more);
const dinners = (amount) =>
  eachDay({ from: '2026-06-01', to: '2026-06-10' }).map((day) =>
    aRow(day, amount, 'Saffron Room', { category: 'dining' }),
  );

test('rent on the 1st is off course by the formula, but calm and named', () => {
  const { compass, explanation } = usual('2026-06-05');
  expect(compass).toMatchObject({
    state: 'off_course',
    calm: true,
    noticeDue: false,
    muted: true,
    rating: 'on_track',
    verdict: {
      kind: 'finish',
      isLighter: false,
      why: { bill: { name: 'Maple Court', paidOn: '2026-06-01' } },
    },
  });
  expect(compass.forecast / dollars(2880)).toBeCloseTo(1, 1);
  expect(explanation.breakdown[0]).toMatchObject({
    kind: 'timing',
    amount: dollars(1000),
  });
  expect(explanation.wayBack).toBeNull();
  expect(explanation.clearsOn).toMatch(/^2026-06-2/);
});

test('usual months of 28 to 31 days never warn in full colour, from the first rated day', () => {
  const alarms = eachDay({ from: '2026-02-01', to: '2026-05-31' })
    .map((day) => usual(day).compass)
    .filter(({ state, calm }) => state !== 'on_track' && !calm);
  expect(alarms).toEqual([]);
});

test('a first month is learning, and then an early estimate', () => {
  expect(usual('2026-01-20').compass).toMatchObject({
    state: null,
    forecast: null,
    verdict: { kind: 'learning', daysLeft: 10 },
  });
  expect(usual('2026-02-10').compass.early).toBe(true);
  expect(usual('2026-04-10').compass.early).toBe(false);
});

test('with no usual spending there is no state', () => {
  const { compass } = report('2026-03-10', [aRow('2026-03-02', 50)]);
  expect(compass).toMatchObject({ ratio: null, verdict: { kind: 'noUsual' } });
});

test('days missing from this month are not read as thrift', () => {
  const coverage = [
    { from: '2026-01-01', to: '2026-04-30' },
    { from: '2026-06-12', to: '2026-06-20' },
  ];
  const accounts = [anAccount('', '', { coverage })];
  const { compass, chart } = usual('2026-06-20', [], { accounts });
  expect(compass).toMatchObject({
    state: null,
    verdict: {
      kind: 'missingDays',
      gaps: [{ from: '2026-06-01', to: '2026-06-11' }],
    },
  });
  expect(chart.findIndex(({ spent }) => spent !== null)).toBe(11);
});

test('extra dining is named, with a way back through dining', () => {
  const { compass, explanation } = usual('2026-06-10', dinners(30));
  expect(compass).toMatchObject({
    calm: false,
    noticeDue: false,
    verdict: {
      kind: 'finish',
      finish: 'drifting',
      why: { causes: [{ category: 'dining' }] },
    },
    allowance: { left: dollars(1.05 * 2880 - 2100), daysLeft: 20 },
  });
  expect(explanation.wayBack).toMatchObject({
    target: 'on_track',
    perDay: dollars(46),
    cuts: [{ category: 'dining' }, { category: 'groceries' }],
  });
  expect(explanation.wayBack.backOn).not.toBeNull();
});

test('the way back leaves alone what the member called essential', () => {
  const more = { essentials: ['groceries'] };
  const { cuts } = usual('2026-06-10', dinners(30), more).explanation.wayBack;
  expect(cuts.map(({ category }) => category)).toEqual(['dining']);
});

test('with on track out of reach, the figure is no more than a usual day, and no cut is of pennies', () => {
  const { wayBack } = usual('2026-06-29', dinners(35)).explanation;
  expect(wayBack).toMatchObject({ target: 'drifting', cuts: [] });
  expect(wayBack.perDay).toBeLessThanOrEqual(wayBack.usualPerDay);
});

test('a warning that rent explains names the rent, even when the month is going over', () => {
  const cash = [aRow('2026-06-02', 700, 'ATM', { category: 'cash' })];
  expect(usual('2026-06-02', cash).compass).toMatchObject({
    muted: false,
    verdict: {
      kind: 'warning',
      why: { bill: { name: 'Maple Court' }, causes: [{ name: 'ATM' }] },
    },
  });
});

test('between uploads the month is carried on to today, and the state stays', () => {
  const at = (today) => usual('2026-06-15', dinners(30), { today });
  const [then, now] = [at('2026-06-15'), at('2026-06-24')];
  expect(then.compass.estimate).toBeNull();
  expect(now.compass).toMatchObject({
    date: '2026-06-15',
    ratio: then.compass.ratio,
    forecast: then.compass.forecast,
    allowance: { daysLeft: 6 },
  });
  const unseen = then.compass.allowance.left - now.compass.allowance.left;
  expect(unseen / dollars(9 * 56)).toBeCloseTo(1, 0);
  expect(now.compass.estimate.amount / unseen).toBeCloseTo(1, 1);
  expect(now.explanation.wayBack.daysLeft).toBe(6);
});

test('the dial never returns to on track on a day that has passed', () => {
  const clearsOn = (today) =>
    usual('2026-06-19', [], { today }).explanation.clearsOn;
  expect(clearsOn('2026-06-19') <= '2026-06-29').toBe(true);
  expect(clearsOn('2026-06-29')).toBe('2026-06-30');
});

test('a new month without data says how the last likely ended, and counts its own rent', () => {
  const { compass } = usual('2026-05-28', [], { today: '2026-06-03' });
  expect(compass).toMatchObject({
    verdict: {
      kind: 'ended',
      isLikely: true,
      end: { month: '2026-05', state: 'on_track' },
    },
    allowance: { daysLeft: 27 },
  });
  expect(compass.estimate.amount / dollars(1200 + 3 * 55)).toBeCloseTo(1, 1);
});

test('after ten days the last finished month leads, with no estimate', () => {
  expect(
    usual('2026-07-04', dinners(30), { today: '2026-07-15' }).compass,
  ).toMatchObject({
    stale: true,
    muted: true,
    allowance: null,
    estimate: null,
    verdict: {
      kind: 'ended',
      isLikely: false,
      end: { month: '2026-06', state: 'drifting' },
    },
  });
});

test('a goal’s plan comes off the daily figure, unless that leaves too little to live on', () => {
  const allowance = (planCut) =>
    usual('2026-06-10', [], { situation: { planCut } }).compass.allowance;
  expect(allowance(0)).toMatchObject({ perDay: dollars(61), limitedBy: null });
  expect(allowance(dollars(200))).toMatchObject({
    perDay: dollars(51),
    limitedBy: 'plan',
  });
  expect(allowance(dollars(1100))).toEqual(allowance(0));
});

test('with plenty left on the last days, the figure stays near a usual day', () => {
  const roof = [aRow('2026-04-06', 6000, 'Roofers')];
  const { allowance } = usual('2026-05-29', roof).compass;
  expect(allowance.left).toBeGreaterThan(dollars(2000));
  expect(allowance.limitedBy).toBe('plenty');
  expect(allowance.perDay).toBeLessThanOrEqual(dollars(120));
});

test('an open question holds back an alarm, but not good news', () => {
  const situation = { isInQuestion: true };
  expect(usual('2026-06-10', dinners(80), { situation }).compass).toMatchObject(
    {
      verdict: { kind: 'question' },
      noticeDue: false,
    },
  );
  expect(usual('2026-06-10', [], { situation }).compass.rating).toBe(
    'on_track',
  );
});

test('before a full month, an unchanged rent is not said to have risen', () => {
  const accounts = [anAccount('2026-02-10', '2026-03-28')];
  const { compass } = report(
    '2026-03-28',
    routine('2026-02-10', '2026-03-28'),
    { accounts },
  );
  expect(compass).toMatchObject({
    calm: false,
    verdict: { kind: 'roughUsual' },
  });
});

test('the way back takes at most 30% off groceries', () => {
  const { cuts } = usual('2026-06-10', dinners(49)).explanation.wayBack;
  expect(cuts).toMatchObject([
    { category: 'dining', percent: 50 },
    { category: 'groceries', percent: 30 },
  ]);
});

test('a notice needs a forecast over 1.20, fresh data and time to act', () => {
  const isDue = (day, today) =>
    usual(day, dinners(80), { today }).compass.noticeDue;
  expect(isDue('2026-06-10', '2026-06-10')).toBe(true);
  expect(isDue('2026-06-10', '2026-06-21')).toBe(false);
  expect(isDue('2026-06-26', '2026-06-26')).toBe(false);
});

test('on track, it still warns of the rent to come', () => {
  const { compass } = usual('2026-06-20', dinners(30), { rentDay: 27 });
  expect(compass).toMatchObject({
    state: 'on_track',
    verdict: { kind: 'billDue', name: 'Maple Court', amount: dollars(1200) },
  });
});

test('a huge purchase is named, not projected, and flagged in the three averages it lifts', () => {
  const roof = [aRow('2026-04-06', 6000, 'Roofers', { category: 'other' })];
  const { compass, explanation } = usual('2026-04-10', roof);
  expect(compass.verdict.why.causes[0]).toMatchObject({ name: 'Roofers' });
  expect(compass.forecast / dollars(8880)).toBeCloseTo(1, 1);
  expect(explanation.wayBack.target).toBe('next_month');

  const flagged = ['05', '06', '07', '08'].map(
    (month) => usual(`2026-${month}-20`, roof).explanation.oneOffs.length,
  );
  expect(flagged).toEqual([1, 1, 1, 0]);
  expect(usual('2026-06-20', [...roof, ...dinners(30)]).compass).toMatchObject({
    state: 'on_track',
    verdict: {
      kind: 'inflatedAverage',
      oneOff: { name: 'Roofers' },
    },
  });
});

test('a card linked this month is left out of both sides, and says so', () => {
  const accounts = [
    anAccount('2026-01-01', '2026-06-20'),
    anAccount('2026-06-08', '2026-06-20', { id: 'card' }),
  ];
  const onCard = [aRow('2026-06-10', 900, 'Outfitter', { accountId: 'card' })];
  const both = usual('2026-06-20', onCard, { accounts });
  expect(both.compass).toEqual({
    ...usual('2026-06-20').compass,
    leftOut: [accounts[1].name],
  });
  expect(both.accounts[1]).toMatchObject({ id: 'card', part: 'omitted' });
});

test('other currencies are listed and never added', () => {
  const abroad = [aRow('2026-06-03', 500, 'Pousada', { currency: 'EUR' })];
  const { compass, groups } = usual('2026-06-20', abroad);
  expect(compass).toEqual(usual('2026-06-20').compass);
  expect(groups).toMatchObject([{ currency: 'EUR', amount: dollars(500) }]);
});

test('the outlook expects a quarterly bill, unless it is ignored', () => {
  const water = ['2026-01-20', '2026-04-20', '2026-07-20'].map((day) =>
    aRow(day, 150, 'Water'),
  );
  const due = (decisions) =>
    usual('2026-10-10', water, { decisions }).explanation.billsDue;
  const decision = { merchantKey: 'water', amount: dollars(150) };
  expect(due([])).toBe(dollars(150));
  expect(due([{ ...decision, status: 'ignored' }])).toBe(0);
});

test('a weekly cleaner is a bill, and a weekly shop only once it is confirmed', () => {
  const due = (category, decisions) => {
    const rows = ['05-11', '05-18', '05-25', '06-01', '06-08'].map((day) =>
      aRow(`2026-${day}`, 50, 'Weekly', { category }),
    );
    return usual('2026-06-10', rows, { decisions }).explanation.billsDue;
  };
  const confirmed = {
    merchantKey: 'weekly',
    amount: dollars(50),
    status: 'confirmed',
  };
  expect(due('housing', [])).toBe(dollars(150));
  expect(due('groceries', [])).toBe(0);
  expect(due('groceries', [confirmed])).toBe(dollars(150));
});

test('the outlook counts on a bill that the member added', () => {
  const tax = aRow('2026-03-20', 400, 'Borough', { category: 'taxes' });
  const additions = [{ id: tax.id, cadence: 'quarterly', isIgnored: false }];
  expect(usual('2026-06-10', [tax], { additions }).explanation.billsDue).toBe(
    dollars(400),
  );
});

test('a bill that was paid and then excluded leaves the month, and is back the next', () => {
  const gym = ['03', '04', '05', '06'].map((m) =>
    aRow(`2026-${m}-05`, 45, 'Gym', { excluded: m === '06' }),
  );
  expect(usual('2026-06-08', gym).explanation.billsDue).toBe(0);
  expect(usual('2026-07-02', gym).explanation.billsDue).toBe(dollars(45));
});

test('two meals 35 days apart are no bill, even at one price', () => {
  const meals = ['04-10', '05-15'].map((day) =>
    aRow(`2026-${day}`, 42, 'Saffron Room', { category: 'dining' }),
  );
  expect(usual('2026-06-10', meals).explanation.billsDue).toBe(0);
});

test('two policies with one insurer are two bills', () => {
  const policies = ['03', '04', '05'].flatMap((month) => [
    aRow(`2026-${month}-08`, 30, 'Insurer'),
    aRow(`2026-${month}-21`, 95, 'Insurer'),
  ]);
  expect(usual('2026-06-05', policies).explanation.billsDue).toBe(dollars(125));
});

test('a varying charge a month apart is a bill only at a biller', () => {
  const due = (category) => {
    const rows = [60, 90, 75].map((amount, index) =>
      aRow(`2026-0${3 + index}-18`, amount, 'Riverbend', { category }),
    );
    return usual('2026-06-05', rows).explanation.billsDue;
  };
  expect(due('utilities')).toBe(dollars(75));
  expect(due('groceries')).toBe(0);
});

test('a bill is expected until it is seven days late', () => {
  const gym = ['03', '04', '05'].map((m) => aRow(`2026-${m}-05`, 45, 'Gym'));
  expect(usual('2026-06-12', gym).explanation.billsDue).toBe(dollars(45));
  expect(usual('2026-06-13', gym).explanation.billsDue).toBe(0);
});

test('month ends carry their cause and the forecast of the 15th', () => {
  const { monthEnds, accuracy } = usual('2026-07-03', dinners(30));
  expect(monthEnds).toHaveLength(6);
  expect(monthEnds[0]).toMatchObject({
    month: '2026-06',
    state: 'drifting',
    cause: { category: 'dining', amount: dollars(300) },
  });
  expect(accuracy.months).toBe(5);
  expect(accuracy.withinPercent).toBeLessThanOrEqual(3);
});

test('a ratio is never rounded into another state', () => {
  expect(ratioDecimals(1.1333, 'drifting')).toBe(2);
  expect(ratioDecimals(1.052, 'drifting')).toBe(3);
  expect(ratioDecimals(1.20004, 'off_course')).toBe(5);
});
