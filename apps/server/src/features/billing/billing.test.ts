import { afterEach, describe, expect, it } from 'vitest';
import { startStandIn } from '../../testing';

let standIn;
afterEach(() => standIn.close());

async function signUp(settings = {}) {
  standIn = await startStandIn({ now: '2026-03-20T09:30:00Z', ...settings });
  return standIn.signUp({ timezone: 'Europe/London' });
}

const tierOf = async (member) => (await member.sync()).user.tier;
const refusedAs = (code) => ({ status: 409, problem: { code } });

describe('the trial', () => {
  it('lasts exactly 14 × 24 hours, across a clock change', async () => {
    const member = await signUp({ localBilling: false });
    expect(await member.call('POST /billing/trial')).toEqual({
      tier: 'trial',
      trialEndsAt: '2026-04-03T09:30:00.000Z',
    });
    standIn.setNow('2026-04-03T09:29:59.999Z');
    expect(await tierOf(member)).toBe('trial');
    standIn.setNow('2026-04-03T09:30:00Z');
    expect(await tierOf(member)).toBe('free');
  });

  it('cannot be stretched or had twice', async () => {
    const member = await signUp();
    const started = await member.call('POST /billing/trial');
    standIn.setNow('2026-03-30T00:00:00Z');
    expect(await member.call('POST /billing/trial')).toEqual(started);

    standIn.setNow('2026-05-01T00:00:00Z');
    await expect(member.call('POST /billing/trial')).rejects.toMatchObject(
      refusedAs('trial_used'),
    );
    expect(await member.call('GET /billing/offers')).toMatchObject({
      canStartTrial: false,
    });
  });

  it('never replaces a purchase', async () => {
    const member = await signUp();
    await member.call('POST /billing/purchase');
    await member.call('POST /billing/trial');
    standIn.setNow('2026-05-01T00:00:00Z');
    expect(await tierOf(member)).toBe('premium');
  });
});

describe('a local purchase', () => {
  const owned = { body: { hasLocalPurchase: true } };

  it('is refused unless the server was told to accept it', async () => {
    const member = await signUp({ localBilling: false });
    await expect(member.call('POST /billing/purchase')).rejects.toMatchObject(
      refusedAs('not_for_sale'),
    );
    await expect(
      member.call('POST /billing/restore', owned),
    ).rejects.toMatchObject(refusedAs('not_for_sale'));
    expect(await tierOf(member)).toBe('free');
  });

  it('is restored only when there is one', async () => {
    const member = await signUp();
    await member.call('POST /billing/restore', { body: {} });
    expect(await tierOf(member)).toBe('free');
    await member.call('POST /billing/restore', owned);
    expect(await tierOf(member)).toBe('premium');
  });
});
