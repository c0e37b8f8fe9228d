import { sql } from 'kysely';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  LinkingPage,
  openSite,
  POSTGRES_URL,
  sampleStatement,
  scratchFile,
  scratchPostgres,
  startStandIn,
  TestMember,
  uploadStatement,
} from '../testing';

const keySource = { base64: Buffer.alloc(32, 1).toString('base64') };
const lastDay = '2026-12-31';

async function standInOn(location, drop) {
  const logged = [];
  const log = { write: (line) => logged.push(line) };
  const standIn = await startStandIn({ storage: { location, keySource }, log });
  onTestFinished(() => standIn.close().then(drop));
  return { standIn, logged };
}

test('a full disk gives a clear error, saves nothing, and recovers', async () => {
  const { location, drop } = await scratchFile();
  const { standIn, logged } = await standInOn(location, drop);
  const { db } = standIn.services.vault;
  const member = await standIn.signUp();
  const file = sampleStatement({ rows: 2000, seed: 3, lastDay });

  // SQLite never lowers the limit below the present size, so this leaves no room to grow.
  await sql`pragma max_page_count = 1`.execute(db);
  const page = await LinkingPage.open(member);
  const refused = await page.save(
    { 'statement.csv': file },
    { files: { 0: { currency: 'USD' } } },
  );
  expect(refused.status).toBe(507);
  const ready = async () => (await fetch(`${standIn.url}/health/ready`)).status;
  expect(await ready()).toBe(507);
  expect(refused.text).toContain('run out of storage');
  expect(await member.sync()).toMatchObject({ transactions: [], links: [] });
  expect(logged.join()).toContain('SQLITE_FULL');
  expect(logged.join()).not.toContain(page.url.slice(-20));
  expect(logged.join()).not.toMatch(/payroll/i);

  await sql`pragma max_page_count = 1000000`.execute(db);
  expect(await ready()).toBe(200);
  await uploadStatement(member, file);
  expect((await member.sync()).transactions).toHaveLength(2000);
});

test.runIf(POSTGRES_URL)(
  'a database that goes away, or silent, gives a clear error, then recovers',
  async () => {
    const { location, drop } = await scratchPostgres(POSTGRES_URL);
    const database = new URL(location.url);
    const sockets = new Set();
    const cable = createServer((near) => {
      const far = connect(Number(database.port), database.hostname);
      for (const end of [near, far])
        sockets.add(end.on('error', () => undefined));
      near.pipe(far).pipe(near);
    });
    await once(cable.listen(0, '127.0.0.1'), 'listening');
    const { port } = cable.address();
    const url = Object.assign(new URL(database), {
      host: `127.0.0.1:${port}`,
    }).href;
    const { standIn } = await standInOn({ url }, () => cable.close() && drop());
    const member = await standIn.signUp();
    const rename = () =>
      member.call('PATCH /me', { body: { displayName: 'Renamed' } });
    const status = async (path) => (await fetch(standIn.url + path)).status;

    cable.close();
    sockets.forEach((socket) => socket.destroy());
    await expect(rename()).rejects.toMatchObject({
      status: 503,
      problem: { code: 'storage_down' },
    });
    expect([await status('/health'), await status('/health/ready')]).toEqual([
      200, 503,
    ]);

    await once(cable.listen(port, '127.0.0.1'), 'listening');
    expect((await rename()).displayName).toBe('Renamed');
    expect(await status('/health/ready')).toBe(200);

    // Open connections now carry nothing, and never will again.
    sockets.forEach((socket) => socket.unpipe());
    expect(await status('/health/ready')).toBe(503);
    await vi.waitFor(rename, 60_000);
    sockets.forEach((socket) => socket.destroy());
  },
);

test('a server told to stop finishes the request in hand', async () => {
  const site = await openSite();
  onTestFinished(site.close);
  const server = await site.serve();
  const member = await TestMember.signUp(server.url);
  const inHand = request(`${server.url}/me`, {
    method: 'PATCH',
    agent: false,
    headers: {
      authorization: `Bearer ${member.tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inHand, 'continue');
  const stopped = server.stop();
  await vi.waitFor(
    () => expect(fetch(`${server.url}/health`)).rejects.toThrow(),
    30_000,
  );
  inHand.end(JSON.stringify({ displayName: 'Renamed' }));
  const [response] = await once(inHand, 'response');
  expect([response.resume().statusCode, await stopped]).toEqual([200, 0]);
});
