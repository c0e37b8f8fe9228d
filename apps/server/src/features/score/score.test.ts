import { afterEach, expect, it } from 'vitest';
import {
  linkSandbox,
  startStandIn,
  uploadStatement,
  type StandIn,
} from '../../testing';

let standIn: StandIn;
afterEach(() => standIn.close());

it('adds 50 for a goal on pace, and charts 90 days', async () => {
  standIn = await startStandIn({ now: '2026-06-01T12:00:00Z' });
  const member = await standIn.signUp();
  await linkSandbox(member, 'saver');
  await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '600',
      targetDate: '2027-06-01',
    },
  });
  expect((await member.sync()).score?.goalPoints).toBe(0);
  standIn.setNow('2026-07-20T12:00:00Z');
  const { score, compass } = await member.sync();
  expect(score).toMatchObject({
    goalsOnPace: 1,
    goalPoints: 50,
    compassState: compass?.state,
  });
  expect(score?.history).toHaveLength(90);
});

it('counts the compass for ten days after the data ends, and no longer', async () => {
  standIn = await startStandIn({ now: '2026-06-10T12:00:00Z' });
  const member = await standIn.signUp();
  const rows = ['03', '04', '05'].map(
    (month) => `2026-${month}-02,FERNLEAF GROCERY,-300.00`,
  );
  const csv = ['Date,Description,Amount', '2026-03-01,PAYROLL,900.00', ...rows];
  await uploadStatement(member, csv.join('\n'), {
    from: '2026-03-01',
    to: '2026-05-31',
  });
  expect((await member.sync()).score).toMatchObject({
    value: 600,
    compassState: 'on_track',
  });
  standIn.setNow('2026-06-11T12:00:00Z');
  expect((await member.sync()).score).toMatchObject({
    value: 500,
    compassState: null,
  });
});
