import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  sendStatements,
  startStandIn,
  statementFor,
  uploadStatement,
} from '../../testing';

let standIn;
let member;

beforeEach(async () => {
  standIn = await startStandIn({ now: '2026-06-08T09:00:00Z' });
  member = await standIn.signUp();
  await uploadStatement(member, statementFor('2026-01-01', '2026-06-07'), {
    name: 'Everyday',
  });
});
afterEach(() => standIn.close());

const recap = async () => (await member.call('GET /recap')).recap;
const reminders = async () =>
  (await member.sync()).notices
    .filter(({ type }) => type === 'update')
    .sort((a, b) => a.deliverAt.localeCompare(b.deliverAt));

async function update(to, today, extras) {
  standIn.setNow(`${today}T09:00:00Z`);
  await member.signIn();
  const file = statementFor('2026-06-01', to, extras);
  expect((await sendStatements(member, { 'a.csv': file })).status).toBe(201);
}

test('a first link has no recap', async () => {
  expect([await recap(), (await member.sync()).recap]).toEqual([null, null]);
});

test('says what came in, how the month and a streak moved, and what stands out', async () => {
  const habit = await member.call('POST /habits', {
    body: {
      name: 'Cook at home',
      scope: 'category',
      scopeValue: 'dining',
      limitType: 'count',
      limit: '0',
      period: 'day',
    },
  });
  await update('2026-06-14', '2026-06-15', {
    '2026-06-10': ['FERNLEAF GROCER', 95],
  });
  const { transactions } = await member.sync();
  expect(await recap()).toMatchObject({
    arrived: {
      range: { from: '2026-06-08', to: '2026-06-14' },
      spend: '256.00',
      income: '0.00',
    },
    earlier: { asOf: '2026-06-07', spent: '1061.00' },
    finishedMonth: null,
    habits: [{ id: habit.id, change: 7 }],
    unusualIds: [transactions.find(({ amount }) => amount === '95.00').id],
  });
});

test('a month that the update completes leads, with what drove it and what was kept', async () => {
  await update('2026-07-02', '2026-07-03', {
    '2026-06-20': ['FERNLEAF GROCER', 400],
  });
  expect(await recap()).toMatchObject({
    earlier: null,
    finishedMonth: {
      month: '2026-06',
      headline: 'June ended off course',
      reason: expect.stringMatching(/\$1,985.*\$400 went to Fernleaf/),
      state: 'off_course',
      kept: '415.00',
    },
  });
});

test('updates add up until the recap is seen, and undoing takes it away', async () => {
  await update('2026-06-10', '2026-06-11');
  const first = await recap();
  await update('2026-06-14', '2026-06-15');
  await member.call('PUT /recap/seen', { body: { id: first.id } });
  const both = await recap();
  expect(both.arrived.transactionIds).toHaveLength(7);
  expect((await member.sync()).recap.isSeen).toBe(false);

  await member.call('PUT /recap/seen', { body: { id: both.id } });
  await update('2026-06-16', '2026-06-17');
  const { arrived, uploadIds } = await recap();
  expect(arrived.transactionIds).toHaveLength(2);
  await member.call('DELETE /uploads/:id', { params: { id: uploadIds[0] } });
  expect(await recap()).toBeNull();
});

test('a reminder names the account, backs off, moves with an update and has its own switch', async () => {
  const planned = await reminders();
  expect(planned.map(({ deliverAt }) => deliverAt.slice(5, 16))).toEqual([
    '06-16T18:00',
    '06-30T18:00',
    '07-28T18:00',
    '09-22T18:00',
  ]);
  expect(planned[0].title).toBe('Time to update Everyday');

  await update('2026-06-14', '2026-06-15');
  expect((await reminders())[0].deliverAt).toBe('2026-06-23T18:00:00.000Z');
  await member.call('PATCH /notification-prefs', { body: { update: false } });
  expect(await reminders()).toEqual([]);
});
