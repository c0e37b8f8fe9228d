import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { inspect } from '../../cli/inspect';
import {
  linkSandbox,
  sampleStatement,
  startStandIn,
  uploadStatement,
} from '../../testing';

const TODAY = '2026-06-17';
const STATEMENT = sampleStatement({ rows: 600, seed: 7, lastDay: TODAY });

const cents = (amount) => Math.round(Number(amount) * 100);
const sum = (amounts) => amounts.reduce((all, one) => all + cents(one), 0);

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ now: `${TODAY}T12:00:00Z` });
});
afterAll(() => standIn.close());

async function withStatement() {
  const member = await standIn.signUp();
  await uploadStatement(member, STATEMENT, { currency: 'USD', to: TODAY });
  return member;
}

async function cashFlowOf(member, query) {
  return (await member.call('GET /cashflow', { query })).cashFlow;
}

it('gives the same month spend as Home and inspect', async () => {
  const member = await withStatement();
  await member.call('POST /billing/trial');
  const folder = mkdtempSync(join(tmpdir(), 'analysis-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'statement.csv');
  writeFileSync(file, STATEMENT);

  const { analysis } = await member.call('GET /analysis');
  const inspected = await inspect([file], { currency: 'USD', today: TODAY });
  expect(cents(analysis.spend)).toBeGreaterThan(0);
  expect((await member.sync()).month.spend).toBe(analysis.spend);
  expect(inspected.compass.spent).toBe(analysis.spend);
  expect(sum(analysis.drivers.map(({ amount }) => amount))).toBe(
    cents(analysis.spend),
  );
});

it("ends each week on the statement's own balance, for a free member", async () => {
  const lines = STATEMENT.split(/\r?\n/).slice(1);
  const stated = (day) =>
    lines
      .findLast((line) => line.slice(0, 10) <= day)
      .split(',')
      .at(-1);
  const { weeks, opening, net } = await cashFlowOf(await withStatement(), {
    weeks: 40,
  });

  expect(weeks).toHaveLength(40);
  expect(weeks.map(({ running }) => running)).toEqual(
    weeks.map(({ to }) => stated(to)),
  );
  const change = cents(stated(TODAY)) - cents(opening);
  expect(sum(weeks.map((week) => week.net))).toBe(change);
  expect(cents(net)).toBe(change);
});

it('adds up across accounts, without the moves between them', async () => {
  const member = await standIn.signUp();
  await linkSandbox(member, 'saver');
  const { accounts } = await member.sync();
  const all = await cashFlowOf(member, {});
  const each = await Promise.all(
    accounts.map(({ id }) => cashFlowOf(member, { accountId: id })),
  );
  expect(sum(each.map(({ net }) => net))).toBe(cents(all.net));
  expect(sum(each.map(({ moneyIn }) => moneyIn))).toBeGreaterThan(
    cents(all.moneyIn),
  );
  expect(cents(all.opening) + cents(all.net)).toBe(
    cents(all.weeks.at(-1).running),
  );
});

it("has nothing to say without data, or about another member's account", async () => {
  const [{ id }] = (await (await withStatement()).sync()).accounts;
  const member = await standIn.signUp();
  await member.call('POST /billing/trial');
  expect(await cashFlowOf(member, {})).toBeNull();
  expect(await member.call('GET /analysis')).toEqual({ analysis: null });
  await expect(cashFlowOf(member, { accountId: id })).rejects.toMatchObject({
    status: 404,
  });
});
