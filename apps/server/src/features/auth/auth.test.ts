import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { send, startStandIn, TestMember } from '../../testing';

const MORNING = Date.parse('2027-01-06T09:00:00Z');
const minutesLater = (minutes) =>
  standIn.setNow(new Date(MORNING + minutes * 60_000).toISOString());

let standIn;
beforeAll(async () => {
  standIn = await startStandIn();
});
beforeEach(() => minutesLater(0));
afterAll(() => standIn.close());

const post = (path, body) => send(standIn.url, `POST /auth/${path}`, { body });
const signIn = (details) => post('signin', { timezone: 'UTC', ...details });
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const syncStatus = async ({ accessToken }) => {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await send(standIn.url, 'GET /sync', { headers })).status;
};

describe('signing in', () => {
  test('a new member starts free, on their own day', async () => {
    const member = await standIn.signUp({ timezone: 'Pacific/Pago_Pago' });
    expect((await member.sync()).user).toMatchObject({
      tier: 'free',
      today: '2027-01-05',
      friendCode: expect.stringMatching(/^\w{8}$/),
    });
  });

  test('a device may give its zone as an offset', async () => {
    standIn.setNow('2027-01-06T18:30:00Z');
    const member = await standIn.signUp({ timezone: 'GMT+05:30' });
    expect((await member.call('GET /me')).today).toBe('2027-01-07');
  });

  test('the address is matched whatever its case and spaces', async () => {
    const { email, password } = await standIn.signUp();
    const response = await signIn({
      email: ` ${email.toUpperCase()} `,
      password,
    });
    expect(response.status).toBe(200);
  });

  test('a wrong password and an unknown address look alike', async () => {
    const { email } = await standIn.signUp();
    const wrong = await signIn({ email, password: 'not the password' });
    const unknown = await signIn({ email: 'no@example.com', password: 'x' });
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(await wrong.json()).toEqual(await unknown.json());
  });

  test('creating never takes over an address', async () => {
    const { email } = await standIn.signUp();
    await expect(
      standIn.signUp({ email, password: 'another fine phrase' }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test.each([
    ['password', { password: 'Password1234' }],
    ['email', { email: 'not an address' }],
    ['timezone', { timezone: 'Mars/Olympus' }],
  ])('a bad %s is named', async (field, details) => {
    await expect(standIn.signUp(details)).rejects.toMatchObject({
      status: 400,
      problem: { fields: { [field]: expect.any(String) } },
    });
  });

  test('guesses are throttled, even when sent together or across a restart', async () => {
    const { email, password } = await standIn.signUp();
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => signIn({ email, password: 'guess' })),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    await standIn.restart();
    const blocked = await signIn({ email, password });
    expect(blocked.status).toBe(429);
    expect(blocked.headers.get('retry-after')).toBe('900');
    minutesLater(15);
    expect((await signIn({ email, password })).status).toBe(200);
  });
});

describe('signing up', () => {
  async function serverWith(signUpsPerHour, vault) {
    const now = '2027-01-06T09:00:00Z';
    const server = await startStandIn({ signUpsPerHour, vault, now });
    onTestFinished(server.close);
    return server;
  }

  test('one network address makes only so many accounts an hour', async () => {
    const server = await serverWith(2);
    const [member] = await Promise.all([server.signUp(), server.signUp()]);
    await expect(server.signUp()).rejects.toMatchObject({ status: 429 });
    await member.signIn();
    server.setNow('2027-01-06T10:00:00Z');
    await server.signUp();
  });

  test('a closed server still lets its members in', async () => {
    const { email } = await standIn.signUp();
    const server = await serverWith(0, standIn.services.vault);
    await expect(server.signUp()).rejects.toMatchObject({
      problem: { code: 'sign_up_closed' },
    });
    await new TestMember(server.url, email).signIn();
  });
});

describe('refreshing', () => {
  test('an expired access token is replaced', async () => {
    const { tokens } = await standIn.signUp();
    minutesLater(16);
    expect(await syncStatus(tokens)).toBe(401);
    const renewed = await (await refresh(tokens)).json();
    expect(renewed.refreshToken).not.toBe(tokens.refreshToken);
    expect(await syncStatus(renewed)).toBe(200);
  });

  test('a lost reply signs nobody out, however late the retry', async () => {
    const { tokens } = await standIn.signUp();
    standIn.inject({ route: 'POST /auth/refresh', drop: 'reply' });
    await expect(refresh(tokens)).rejects.toThrow();
    minutesLater(3 * 24 * 60);
    expect(await syncStatus(await (await refresh(tokens)).json())).toBe(200);
  });

  test('a replayed token ends that sign-in and no other', async () => {
    const member = await standIn.signUp();
    const first = member.tokens;
    const renewed = await (await refresh(first)).json();
    expect(await syncStatus(renewed)).toBe(200);
    await member.signIn();
    expect((await refresh(first)).status).toBe(401);
    expect(await syncStatus(renewed)).toBe(401);
    expect((await refresh(renewed)).status).toBe(401);
    expect(await syncStatus(member.tokens)).toBe(200);
  });

  test('a made-up token ends nothing', async () => {
    const { tokens } = await standIn.signUp();
    const refreshToken = tokens.refreshToken.replace('.1.', '.0.');
    expect((await refresh({ refreshToken })).status).toBe(401);
    expect(await syncStatus(tokens)).toBe(200);
  });

  test('signing out ends both tokens at once', async () => {
    const { tokens } = await standIn.signUp();
    await post('signout', tokens);
    expect(await syncStatus(tokens)).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
  });
});

describe('a new password', () => {
  const password = 'lantern over the harbour';

  test('by recovery code works once and signs every device out', async () => {
    const { email, recoveryCode, tokens } = await standIn.signUp();
    const typed = recoveryCode.toLowerCase().replaceAll('-', ' ');
    const body = { email, recoveryCode: typed, password };
    const recovered = await (await post('recover', body)).json();
    expect(recovered.recoveryCode).not.toBe(recoveryCode);
    expect(await syncStatus(recovered)).toBe(200);
    expect(await syncStatus(tokens)).toBe(401);
    expect((await post('recover', body)).status).toBe(401);
    expect((await signIn({ email, password })).status).toBe(200);
  });

  test("is open to the member while a stranger's guesses lock sign-in, and recovery lifts the lock", async () => {
    const member = await standIn.signUp();
    const { email, recoveryCode, password: currentPassword } = member;
    await Promise.all(
      Array.from({ length: 10 }, () => signIn({ email, password: 'guess' })),
    );
    await member.call('PUT /me/password', {
      body: { currentPassword, password },
    });
    expect((await signIn({ email, password })).status).toBe(429);
    await post('recover', { email, recoveryCode, password });
    expect((await signIn({ email, password })).status).toBe(200);
  });

  test('comes from the newest recovery code, which a member can make with their password', async () => {
    const member = await standIn.signUp();
    const make = (body) => member.call('POST /me/recovery-code', { body });
    const recover = async ({ recoveryCode }) =>
      (await post('recover', { email: member.email, recoveryCode, password }))
        .status;
    await expect(make({ password })).rejects.toMatchObject({ status: 400 });
    const made = await make({ password: member.password });
    expect([await recover(member), await recover(made)]).toEqual([401, 200]);
  });

  test('recovery guesses are throttled', async () => {
    const { email } = await standIn.signUp();
    const statuses = [];
    for (let guess = 0; guess < 6; guess++) {
      const body = { email, recoveryCode: `${guess}`, password };
      statuses.push((await post('recover', body)).status);
    }
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('from Settings needs the old one, and keeps only this device', async () => {
    const member = await standIn.signUp();
    const other = new TestMember(standIn.url, member.email);
    await other.signIn();
    const change = (currentPassword) =>
      member.call('PUT /me/password', { body: { currentPassword, password } });
    await expect(change('not it')).rejects.toMatchObject({ status: 400 });
    await change(member.password);
    expect(await syncStatus(member.tokens)).toBe(200);
    expect(await syncStatus(other.tokens)).toBe(401);
  });
});
