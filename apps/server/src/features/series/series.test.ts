import { expect, onTestFinished, test } from 'vitest';
import { startStandIn, uploadStatement } from '../../testing';

const statement = (charges) =>
  [
    'Date,Description,Amount',
    '2026-03-01,FERNLEAF GROCERY,-80.00',
    ...charges.map(([day, amount]) => `2026-${day},MOTHLIGHT TV,-${amount}`),
  ].join('\n');
const THREE = ['03-20', '04-20', '05-20'].map((day) => [day, '9.99']);

async function subscriber() {
  const server = await startStandIn({ now: '2026-06-10T12:00:00Z' });
  onTestFinished(server.close);
  const member = await server.signUp();
  await uploadStatement(member, statement(THREE), { to: '2026-06-10' });
  const { user } = await member.sync();
  const setTier = (tier) =>
    server.services.members.write(user.id, (draft) =>
      draft.updateProfile({ tier }),
    );
  await setTier('premium');
  const [{ id }] = (await member.sync()).series;
  const decide = (status) =>
    member.call('PATCH /series/:id', { params: { id }, body: { status } });
  const add = async (date, cadence) => {
    const { transactions } = await member.sync();
    const transactionId = transactions.find((row) => row.date === date).id;
    return member.call('POST /series', { body: { transactionId, cadence } });
  };
  return { server, member, setTier, decide, add };
}

test('three monthly charges sync as a series with its next date', async () => {
  const { member } = await subscriber();
  expect((await member.call('GET /series')).series).toMatchObject([
    {
      avgAmount: '9.99',
      cadenceDays: 30,
      nextDate: '2026-06-20',
      upcoming: ['2026-06-20'],
      status: 'detected',
    },
  ]);
});

test('an ignored series is no longer due, until that is taken back', async () => {
  const { member, decide } = await subscriber();
  const due = async () =>
    (await member.call('GET /compass')).explanation.billsDue;
  expect(await decide('ignored')).toMatchObject({ status: 'ignored' });
  expect(await due()).toBe('0.00');
  await decide('detected');
  expect(await due()).toBe('9.99');
});

test('ignored stays ignored through a price rise', async () => {
  const { server, member, decide } = await subscriber();
  await decide('ignored');
  server.setNow('2026-08-21T12:00:00Z');
  const dearer = ['06-20', '07-20', '08-20'].map((day) => [day, '13.99']);
  const [{ id: linkId }] = (await member.sync()).links;
  await uploadStatement(member, statement([...THREE, ...dearer]), { linkId });
  expect((await member.sync()).series).toMatchObject([
    { avgAmount: '13.99', status: 'ignored' },
  ]);
});

test('a free member sees no series, and their decisions are kept', async () => {
  const { member, setTier, decide } = await subscriber();
  await decide('confirmed');
  await setTier('free');
  expect((await member.sync()).series).toEqual([]);
  await expect(decide('ignored')).rejects.toMatchObject({ status: 403 });
  await setTier('premium');
  expect((await member.sync()).series).toMatchObject([{ status: 'confirmed' }]);
});

test('a member adds a payment that was not detected, ignores it and removes it', async () => {
  const { member, add } = await subscriber();
  const added = await add('2026-03-01', 'yearly');
  expect(added).toMatchObject({
    avgAmount: '80.00',
    nextDate: '2027-03-01',
    status: 'confirmed',
    added: true,
  });
  const params = { id: added.id };
  expect(
    await member.call('PATCH /series/:id', {
      params,
      body: { status: 'ignored' },
    }),
  ).toMatchObject({ status: 'ignored' });
  await member.call('DELETE /series/:id', { params });
  expect((await member.sync()).series).toMatchObject([{ added: false }]);
});

test('a payment that is planned already, or has stopped, is refused', async () => {
  const { add } = await subscriber();
  await expect(add('2026-05-20', 'monthly')).rejects.toThrow(/already in/);
  await expect(add('2026-03-01', 'weekly')).rejects.toThrow(/not come again/);
});
