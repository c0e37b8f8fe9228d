import { afterEach, beforeEach, expect, it } from 'vitest';
import { linkSandbox, startStandIn } from '../../testing';

let standIn;
let member;
beforeEach(async () => {
  standIn = await startStandIn({ now: '2026-06-17T12:00:00Z' });
  member = await standIn.signUp();
  await linkSandbox(member);
  await member.call('POST /billing/trial');
});
afterEach(() => standIn.close());

const save = (body) => member.call('POST /scenarios', { body });

it('saves once, changes and deletes', async () => {
  const body = { id: 'mine', target: 'Coffee', changePct: -50 };
  expect(await save(body)).toMatchObject({
    scope: 'category',
    target: 'coffee',
    changePct: -50,
    weeklyAmount: null,
  });
  await save(body);
  const params = { id: 'mine' };
  await member.call('PATCH /scenarios/:id', {
    params,
    body: { weeklyAmount: '-7.5' },
  });
  expect((await member.call('GET /scenarios')).scenarios).toMatchObject([
    { changePct: null, weeklyAmount: '-7.50' },
  ]);
  await member.call('DELETE /scenarios/:id', { params });
  expect((await member.sync()).scenarios).toEqual([]);
});

it('names the field that is wrong', async () => {
  const refusedField = (body) =>
    save(body).catch(({ problem }) => Object.keys(problem.fields));
  expect(await refusedField({ target: 'Nowhere', changePct: -5 })).toEqual([
    'target',
  ]);
  expect(await refusedField({ target: 'income', changePct: -5 })).toEqual([
    'target',
  ]);
  expect(await refusedField({ target: 'dining', changePct: 60 })).toEqual([
    'changePct',
  ]);
  expect(await refusedField({ target: 'dining', weeklyAmount: 'ten' })).toEqual(
    ['weeklyAmount'],
  );
});

it('starts from the forecast that the compass shows', async () => {
  const { basis } = await member.call('GET /scenarios/basis');
  const { forecast, spent } = (await member.sync()).compass;
  expect(basis.underWay).toMatchObject({ forecast, spent });
});

it('keeps premium records out of sync after the trial, and returns them on upgrade', async () => {
  await save({ target: 'dining', changePct: -20 });
  const [{ id }] = (await member.sync()).series;
  await member.call('PATCH /series/:id', {
    params: { id },
    body: { status: 'ignored' },
  });
  const onTrial = await member.sync();
  const earned = ({ achievements }) =>
    achievements.filter(({ unlockedAt }) => unlockedAt).map(({ code }) => code);
  expect(earned(onTrial)).not.toEqual([]);

  standIn.setNow('2026-07-01T12:00:00Z');
  const ended = await member.call('GET /sync', {
    query: { cursor: onTrial.cursor },
  });
  expect(ended).toMatchObject({ scenarios: [], series: [] });
  expect(ended.deleted.scenarios).toEqual([onTrial.scenarios[0].id]);
  expect(earned(await member.sync())).toEqual(
    expect.arrayContaining(earned(onTrial)),
  );

  await member.call('POST /billing/purchase');
  const bought = await member.call('GET /sync', {
    query: { cursor: ended.cursor },
  });
  expect(bought.scenarios).toEqual(onTrial.scenarios);
  expect(bought.series.find((one) => one.id === id).status).toBe('ignored');
  expect(earned(bought)).toEqual(expect.arrayContaining(earned(onTrial)));
});
