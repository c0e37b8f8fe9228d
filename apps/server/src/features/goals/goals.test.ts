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

/** 3,000 in and 2,500 out each month, with coffee that goes from weekly to every other day in June. */
function upload(more = []) {
  const lines = eachMonth('2026-01', '2026-06').flatMap((month) => [
    `${month}-02,RENT PAYMENT,-2420.00`,
    `${month}-15,ACME PAYROLL,3000.00`,
    ...(month === '2026-06'
      ? Array.from({ length: 14 }, (_, index) => 4 + 2 * index)
      : [4, 11, 18, 25]
    ).map((day) => `${month}-${String(day).padStart(2, '0')},STARBUCKS,-20.00`),
  ]);
  return uploadStatement(
    member,
    ['Date,Description,Amount', ...lines.sort(), ...more].join('\n'),
    { currency: 'USD' },
  );
}

async function adviceOnVisits() {
  await upload();
  await create();
  const [card] = await advice();
  expect(card.rule).toBe('moreVisits');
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
    expect((await advice())[0].body).toContain('Porto');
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
    const card = await adviceOnVisits();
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

  test('offer levers that start a habit', async () => {
    await upload();
    await create();
    const { levers } = await member.call('GET /goals/:id/report', on(LISBON));
    expect(levers).toMatchObject([
      {
        category: 'coffee',
        monthly: '8.00',
        actionLabel: 'Cap Coffee at $17 a week',
      },
    ]);
    await member.call('POST /goals/:id/levers/:leverId', {
      params: { id: 'lisbon', leverId: levers[0].id },
    });
    const after = await member.call('GET /goals/:id/report', on(LISBON));
    expect([
      after.levers,
      after.advice.length,
      (await member.sync()).habits.length,
    ]).toEqual([[], 1, 1]);
  });
});

describe('advice', () => {
  test('taken with one month of history is followed up after 28 days', async () => {
    const statement = (month, price) =>
      [
        'Date,Description,Amount',
        `${month}-01,RENT PAYMENT,-2420.00`,
        ...['04', '11', '18', '25'].map(
          (day) => `${month}-${day},STARBUCKS,-${price}.00`,
        ),
        `${month}-30,ACME PAYROLL,3000.00`,
      ].join('\n');
    await uploadStatement(member, statement('2026-06', 20), {
      currency: 'USD',
      to: '2026-07-01',
    });
    await create();
    const { levers } = await member.call('GET /goals/:id/report', on(LISBON));
    await member.call('POST /goals/:id/levers/:leverId', {
      params: { id: 'lisbon', leverId: levers[0].id },
    });
    const [{ id: linkId }] = (await member.sync()).links;
    server.setNow('2026-07-31T12:00:00Z');
    await uploadStatement(member, statement('2026-07', 10), { linkId });
    expect(
      (await advice()).find(({ rule }) => rule === 'followUp')?.body,
    ).toContain('You spent $40 in 28 days, $40 less than usual.');
  });

  test('starts a habit once, and undoing removes it', async () => {
    const card = await adviceOnVisits();
    expect(card).toMatchObject({
      title: 'More visits to Starbucks',
      action: { label: 'Cap Starbucks at 1 purchase a week', done: null },
    });
    expect(card.relatedTxIds).toHaveLength(14);
    await member.call('POST /insights/:id/accept', on(card));
    await member.call('POST /insights/:id/accept', on(card));
    expect(await member.sync()).toMatchObject({
      habits: [{ scope: 'merchant', period: 'week' }],
      lessons: [{ type: 'more' }],
    });
    await member.call('POST /insights/:id/undo', on(card));
    expect(await member.sync()).toMatchObject({ habits: [], lessons: [] });
  });

  test('moves a date, and undoing moves it back', async () => {
    await upload();
    await create({ targetAmount: '12000' });
    const [card] = await advice();
    expect(card.rule).toBe('realityCheck');
    await member.call('POST /insights/:id/accept', on(card));
    expect((await member.sync()).goals[0].targetDate).toBe('2028-06-30');
    await member.call('POST /insights/:id/undo', on(card));
    expect((await member.sync()).goals[0].targetDate).toBe('2027-07-01');
  });

  test('sets a reminder, and undoing removes it', async () => {
    server.setNow('2026-07-15T12:00:00Z');
    await upload([
      '2026-07-02,RENT PAYMENT,-2420.00',
      '2026-07-15,ACME PAYROLL,3000.00',
    ]);
    await create({ targetAmount: '2000' });
    const [card] = await advice();
    expect(card.action.label).toBe('Remind me to move $210');
    await member.call('POST /insights/:id/accept', on(card));
    expect((await member.sync()).reminders).toMatchObject([
      { id: card.id, goalId: 'lisbon', due: '2026-07-16' },
    ]);
    await member.call('POST /insights/:id/undo', on(card));
    expect((await member.sync()).reminders).toEqual([]);
  });

  test('sets a suggested goal, and undoing deletes it', async () => {
    await upload();
    server.setNow('2026-07-02T12:00:00Z');
    const [card] = await advice();
    await member.call('POST /insights/:id/accept', on(card));
    expect((await member.sync()).goals).toMatchObject([
      { name: 'Less on coffee', category: 'coffee' },
    ]);
    await member.call('POST /insights/:id/undo', on(card));
    expect((await member.sync()).goals).toEqual([]);
  });

  test('stays dismissed through edits, new days and a reset of what was learned', async () => {
    const card = await adviceOnVisits();
    await member.call(
      'PATCH /insights/:id',
      on(card, { state: 'dismissed', reason: 'essential' }),
    );
    expect((await member.sync()).lessons).toMatchObject([
      { title: 'Starbucks is essential' },
    ]);
    await member.call('DELETE /lessons');
    for (const excluded of [true, false]) {
      await member.call(
        'PATCH /transactions/:id',
        on({ id: card.relatedTxIds[0] }, { excluded }),
      );
    }
    server.setNow('2026-07-04T12:00:00Z');
    const { lessons } = await member.sync();
    expect([
      lessons,
      (await advice()).map(({ id, state }) => [id, state]),
    ]).toEqual([[], [[card.id, 'dismissed']]]);
  });

  test('expires when a correction removes its trigger, and then refuses its action', async () => {
    const card = await adviceOnVisits();
    await member.call(
      'PATCH /transactions/:id',
      on(
        { id: card.relatedTxIds[0] },
        { userCategory: 'health', alwaysForMerchant: true },
      ),
    );
    expect(await advice()).toMatchObject([{ expired: true, action: null }]);
    await expect(
      member.call('POST /insights/:id/accept', on(card)),
    ).rejects.toMatchObject({ status: 409 });
  });

  test('is worded in the member’s language, and goes with its link', async () => {
    await adviceOnVisits();
    await member.call('PATCH /me', { body: { language: 'es' } });
    expect((await advice())[0].title).toBe('Más visitas a Starbucks');
    await member.call('DELETE /links/:id', on((await member.sync()).links[0]));
    expect(await advice()).toEqual([]);
  });
});
