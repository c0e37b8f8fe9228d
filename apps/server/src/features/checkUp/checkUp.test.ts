import { expect, onTestFinished, test } from 'vitest';
import { startStandIn, unclearStatement, uploadStatement } from '../../testing';

async function linked(...more: string[]) {
  const standIn = await startStandIn({ now: '2026-06-15T12:00:00Z' });
  onTestFinished(() => standIn.close());
  const member = await standIn.signUp();
  await uploadStatement(member, unclearStatement(...more), { currency: 'USD' });
  return { standIn, member };
}

test('the check-up is due from the first link until it is finished, or for a week', async () => {
  const { member } = await linked();
  expect((await member.sync()).checkUp).toEqual({ isDue: true });
  await member.call('PATCH /check-up', { body: { isDue: false } });
  expect((await member.sync()).checkUp).toEqual({ isDue: false });

  const idle = await linked();
  idle.standIn.setNow('2026-06-23T12:00:00Z');
  expect((await idle.member.sync()).checkUp).toEqual({ isDue: false });
});

test('a payment that decides the dial is asked about until it is answered or passed over', async () => {
  const { member } = await linked('2026-06-12,J MARSH,-4000.00');
  const { openQuestion, compass } = await member.sync();
  expect(compass.state).toBe('off_course');
  expect(openQuestion).toMatchObject({ key: 'j marsh', stake: 'dial' });

  const ids = openQuestion.transactionIds;
  await member.call('PATCH /transactions', {
    body: { ids, edit: { oneOff: true } },
  });
  const answered = await member.sync();
  expect(answered.compass.state).toBe('on_track');
  expect(answered.openQuestion?.key).not.toBe('j marsh');

  await member.call('PATCH /transactions', {
    body: { ids, edit: { oneOff: false } },
  });
  await member.call('PATCH /check-up', { body: { passedId: ids[0] } });
  expect((await member.sync()).openQuestion?.key).not.toBe('j marsh');
});

test('an answer that leaves the month high pushes no notice in the middle of the check-up', async () => {
  const { member } = await linked('2026-06-12,J MARSH,-4000.00');
  for (const merchantKey of ['j marsh', 'quillonvest']) {
    await member.call('PATCH /merchants', {
      body: { merchantKey, edit: { out: 'people' } },
    });
  }
  const { compass, notices } = await member.sync();
  expect(compass.state).toBe('off_course');
  expect(notices.filter(({ type }) => type === 'compass')).toEqual([]);
});

test('a card calls a renamed merchant by its new name', async () => {
  const { member } = await linked('2026-06-13,SAFEWAY 1180,-990.00');
  const cardsAbout = async (name: string) =>
    (await member.sync()).insights.filter(({ title, body }) =>
      `${title}${body}`.includes(name),
    );
  const { length } = await cardsAbout('Safeway');
  expect(length).toBeGreaterThan(0);
  await member.call('PATCH /merchants', {
    body: { merchantKey: 'safeway', edit: { name: 'Big shop' } },
  });
  expect(await cardsAbout('Safeway')).toEqual([]);
  expect(await cardsAbout('Big shop')).toHaveLength(length);
});

test("a merchant's answer and name are synced, and an unknown merchant is refused", async () => {
  const { member } = await linked();
  const edit = { out: 'housing', name: 'Landlord' } as const;
  await member.call('PATCH /merchants', {
    body: { merchantKey: 'zorvex', edit },
  });
  const { merchantRules, transactions } = await member.sync();
  expect(merchantRules).toEqual([{ id: 'zorvex', ...edit }]);
  expect(
    transactions.filter((row) => row.merchantName === 'Landlord'),
  ).toHaveLength(6);
  await expect(
    member.call('PATCH /merchants', { body: { merchantKey: 'nobody', edit } }),
  ).rejects.toMatchObject({ status: 404 });
});
