import { eachMonth } from '@finance-habit/core/calendar';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { linkSandbox, startStandIn, uploadStatement } from '../../testing';

let server;
let member;

beforeEach(async () => {
  server = await startStandIn({ now: '2026-07-01T12:00:00Z' });
  member = await server.signUp();
});
afterEach(() => server.close());

const LISBON = {
  id: 'lisbon',
  name: 'Lisbon',
  type: 'save',
  targetAmount: '3000',
  targetDate: '2027-07-01',
};
const create = (more = {}) =>
  member.call('POST /goals', { body: { ...LISBON, ...more } });
const edit = (body) =>
  member.call('PATCH /goals/:id', { params: { id: 'lisbon' }, body });
const advice = async () =>
  (await member.sync()).insights.filter(({ kind }) => kind === 'goal');
const on = ({ id }, body = undefined) => ({ params: { id }, body });

/** 3,000 in each month, and 2,510 out: rent, five coffees, two parcels and a subscription. */
const monthOf = (month, coffee = 20) => [
  `${month}-01,RENT PAYMENT,-2300.00`,
  `${month}-03,NETFLIX.COM,-20.00`,
  ...['04', '09', '14', '19', '24'].map(
    (day) => `${month}-${day},STARBUCKS,-${coffee}.00`,
  ),
  `${month}-07,AMAZON,-${30 + Number(month.slice(-1))}.00`,
  `${month}-15,ACME PAYROLL,3000.00`,
  `${month}-26,AMAZON,-${60 - Number(month.slice(-1))}.00`,
];

async function upload(more = []) {
  const lines = eachMonth('2026-01', '2026-06').flatMap((month) =>
    monthOf(month),
  );
  const { user, links } = await member.sync();
  await uploadStatement(
    member,
    ['Date,Description,Amount', ...[...lines, ...more].sort()].join('\n'),
    {
      currency: 'USD',
      type: 'checking',
      to: user.today,
      linkId: links[0]?.id,
    },
  );
}

const report = () => member.call('GET /goals/:id/report', on(LISBON));
const step = ({ id: leverId }, body = undefined) => ({
  params: { id: 'lisbon', leverId },
  body,
});

/** 460 a month is most of the 490 that a month leaves. */
async function planCard() {
  await upload();
  await create({ targetAmount: '5520' });
  const [card] = await advice();
  expect(card.rule).toBe('plan');
  return card;
}

describe('goals', () => {
  test('are set, measured, edited, closed and deleted', async () => {
    await upload();
    expect(await create()).toMatchObject({
      targetAmount: '3000.00',
      method: 'leftOver',
      status: 'measuring',
      needsAttention: true,
    });
    expect(await edit({ name: ' Porto ', targetAmount: '2400' })).toMatchObject(
      { name: 'Porto', monthlyNeed: '200.00' },
    );
    expect((await advice())[0].title).toContain('Porto');
    expect((await edit({ closed: true })).status).toBe('closed');
    expect((await edit({ closed: false })).status).toBe('measuring');
    await member.call('DELETE /goals/:id', on(LISBON));
    const { goals, insights } = await member.sync();
    expect([goals, insights.filter(({ goalId }) => goalId)]).toEqual([[], []]);
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ targetAmount: '-5' }, 'targetAmount'],
    [{ targetAmount: '1.005' }, 'targetAmount'],
    [{ targetDate: '2026-07-01' }, 'targetDate'],
    [{ type: 'reduce' }, 'category'],
    [{ type: 'reduce', category: 'travel' }, 'category'],
    [
      { type: 'reduce', category: 'coffee', targetAmount: '500' },
      'targetAmount',
    ],
  ])('refuse %j beside its field', async (body, field) => {
    await upload();
    const refused = await create(body).catch((error) => error);
    expect([refused.status, Object.keys(refused.problem.fields)]).toEqual([
      400,
      [field],
    ]);
    expect((await member.sync()).goals).toEqual([]);
  });

  test('can be renamed and extended once overdue, but never recast', async () => {
    await upload();
    await create({ targetDate: '2026-07-03' });
    server.setNow('2026-07-05T12:00:00Z');
    expect(
      (await edit({ name: 'Porto', targetDate: '2026-07-03' })).status,
    ).toBe('overdue');
    expect((await edit({ targetDate: '2026-12-01' })).status).toBe('measuring');
    await expect(edit({ type: 'reduce' })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('belong to their member alone', async () => {
    const card = await planCard();
    const other = await server.signUp();
    const replies = await Promise.all([
      other.request('GET /goals/:id/report', on(LISBON)),
      other.request('PATCH /goals/:id', on(LISBON, { name: 'Mine' })),
      other.request('DELETE /goals/:id', on(LISBON)),
      other.request('POST /insights/:id/accept', on(card)),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('set before linking, or on sample data, are measured on the accounts that follow', async () => {
    expect((await create()).method).toBeNull();
    await linkSandbox(member, 'saver');
    expect((await member.sync()).goals[0].method).toBe('savings');
    const [link] = (await member.sync()).links;
    await member.call('DELETE /links/:id', on(link));
    await upload();
    expect((await member.sync()).goals[0].method).toBe('leftOver');
  });
});

describe('a plan', () => {
  test('has steps that add up from the first day', async () => {
    await planCard();
    const { plan, levers } = await report();
    expect(plan.verdict).toBe('closes');
    expect(levers.map(({ name, monthly }) => [name, monthly])).toEqual([
      ['Move $412 a month to savings on payday', '412.00'],
      ['Keep to $75 a month at Starbucks', '25.00'],
      ['Keep to $67 a month at Amazon', '23.00'],
    ]);
  });

  test('is redrawn when a step is swapped or called essential, until that is reset', async () => {
    const card = await planCard();
    const [, coffee, parcels] = (await report()).levers;
    await member.call('POST /goals/:id/levers/:leverId/swap', step(coffee, {}));
    await member.call(
      'POST /goals/:id/levers/:leverId/swap',
      step(parcels, { essential: true }),
    );
    expect((await report()).levers.map(({ name }) => name)).toEqual([
      'Move $440 a month to savings on payday',
      'Cancel Netflix',
    ]);
    const { lessons, insights } = await member.sync();
    expect(lessons.map(({ title }) => title)).toContain('Amazon is essential');
    expect(insights.find(({ id }) => id === card.id).expired).toBe(true);
    await member.call('DELETE /lessons');
    expect((await report()).levers).toHaveLength(3);
  });

  test('shows how a step is going, gives credit for it, and keeps a total', async () => {
    await planCard();
    const [, coffee] = (await report()).levers;
    await member.call('POST /goals/:id/levers/:leverId', step(coffee));
    server.setNow('2026-07-31T12:00:00Z');
    await upload(monthOf('2026-07', 8));
    expect(
      (await advice()).find(({ rule }) => rule === 'followUp'),
    ).toMatchObject({
      title: 'A clear change at Starbucks',
      body: expect.stringContaining(
        'From 2 July to 29 July you spent $40 at Starbucks, $52 less than usual',
      ),
    });
    const { levers, tally } = await report();
    expect(levers.find(({ id }) => id === coffee.id).going).toMatchObject({
      result: 'clearChange',
      words: '$0 of $69 used, 30 July to 26 August',
    });
    expect(tally.spentLess).toBe('52.05');
  });

  test('that falls short offers a date that works, and undoing moves it back', async () => {
    await upload();
    await create({ targetAmount: '12000' });
    const [card] = await advice();
    expect(card.title).toBe('Lisbon asks for more than your months allow');
    await member.call('POST /insights/:id/accept', on(card));
    expect((await report()).plan.verdict).toBe('closes');
    await member.call('POST /insights/:id/undo', on(card));
    expect((await member.sync()).goals[0].targetDate).toBe('2027-07-01');
  });
});

describe('advice', () => {
  const shown = async (card) =>
    (await advice()).find(({ id }) => id === card.id);

  test('starts its habits and reminder once, and undoing removes them', async () => {
    const card = await planCard();
    await member.call('POST /insights/:id/accept', on(card));
    await member.call('POST /insights/:id/accept', on(card));
    expect(await member.sync()).toMatchObject({
      reminders: [
        {
          goalId: 'lisbon',
          due: '2026-07-15',
          title: 'Move $412 to savings for Lisbon',
        },
      ],
    });
    await member.call('POST /insights/:id/undo', on(card));
    expect(await member.sync()).toMatchObject({ habits: [], reminders: [] });
  });

  test('keeps its reminder through closing and reopening the goal, and says what is true meanwhile', async () => {
    const card = await planCard();
    await member.call('POST /insights/:id/accept', on(card));
    await edit({ closed: true });
    expect([
      (await member.sync()).reminders,
      (await shown(card)).action,
    ]).toEqual([[], null]);
    await edit({ closed: false });
    const [reminder] = (await member.sync()).reminders;
    await member.call('DELETE /reminders/:id', on(reminder));
    expect([
      (await member.sync()).reminders,
      (await shown(card)).action.done,
    ]).toEqual([[], '2 steps started']);
  });

  async function capCard() {
    await upload();
    await create({ type: 'reduce', category: 'coffee', targetAmount: '90' });
    const [card] = await advice();
    await member.call('POST /insights/:id/accept', on(card));
    return card;
  }

  test('no longer says that a habit started once it is deleted', async () => {
    const card = await capCard();
    expect((await shown(card)).action.done).toBe(
      'Habit started: at most $21 a week at Starbucks',
    );
    await member.call(
      'DELETE /habits/:id',
      on((await member.sync()).habits[0]),
    );
    expect((await shown(card)).action.done).toBeNull();
  });

  test('cannot be undone after five weeks', async () => {
    const card = await capCard();
    server.setNow('2026-08-05T12:00:00Z');
    expect((await shown(card)).action.canUndo).toBe(false);
    await expect(
      member.call('POST /insights/:id/undo', on(card)),
    ).rejects.toMatchObject({ status: 409 });
    expect((await member.sync()).habits).toHaveLength(1);
  });

  test('sets a suggested goal, and offers it again when the goal is deleted', async () => {
    await upload();
    server.setNow('2026-07-02T12:00:00Z');
    const card = (await advice()).find(({ rule }) => rule === 'suggestion');
    await member.call('POST /insights/:id/accept', on(card));
    const { goals } = await member.sync();
    expect(goals).toMatchObject([
      { name: 'Less on shopping', category: 'shopping' },
    ]);
    await member.call('DELETE /goals/:id', on(goals[0]));
    expect((await shown(card)).action.done).toBeNull();
  });

  test('no longer says that a goal is closed once it is reopened', async () => {
    await upload();
    await create({ targetAmount: '400' });
    server.setNow('2026-07-17T12:00:00Z');
    await upload([
      ...monthOf('2026-07').filter((line) => line < '2026-07-17'),
      '2026-07-16,TRANSFER TO SAVINGS,-400.00',
    ]);
    const card = (await advice()).find(({ rule }) => rule === 'reached');
    await member.call('POST /insights/:id/accept', on(card));
    expect((await member.sync()).goals[0]).toMatchObject({
      status: 'closed',
      reachedOn: '2026-07-16',
    });
    await edit({ closed: false });
    expect((await shown(card)).action.done).toBeNull();
  });

  test('stays dismissed through edits, new days and a reset of what was learned', async () => {
    const card = await planCard();
    await member.call('PATCH /insights/:id', on(card, { state: 'dismissed' }));
    await member.call('DELETE /lessons');
    for (const excluded of [true, false])
      await member.call(
        'PATCH /transactions/:id',
        on({ id: card.relatedTxIds[0] }, { excluded }),
      );
    server.setNow('2026-07-04T12:00:00Z');
    expect((await advice()).map(({ id, state }) => [id, state])).toEqual([
      [card.id, 'dismissed'],
    ]);
  });

  test('follows a correction, and gives way to a new plan when the goal has other terms', async () => {
    const card = await planCard();
    const { transactions } = await member.sync();
    const coffee = transactions.find(
      ({ merchantName }) => merchantName === 'Starbucks',
    );
    await member.call(
      'PATCH /transactions/:id',
      on(coffee, { userCategory: 'health', alwaysForMerchant: true }),
    );
    expect(
      [card.body, (await shown(card)).body].map((body) =>
        body.includes('Starbucks'),
      ),
    ).toEqual([true, false]);
    await edit({ targetAmount: '5000' });
    await expect(
      member.call('POST /insights/:id/accept', on(card)),
    ).rejects.toMatchObject({ status: 404 });
    expect((await advice())[0].body).toContain('It needs $417 a month');
  });

  test('is worded in the member’s language, and goes with its link', async () => {
    await planCard();
    await member.call('PATCH /me', { body: { language: 'es' } });
    expect((await advice())[0].title).toBe('Tu plan para Lisbon');
    await member.call('DELETE /links/:id', on((await member.sync()).links[0]));
    expect(await advice()).toEqual([]);
  });
});
