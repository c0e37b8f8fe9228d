import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  LinkingPage,
  openSite,
  sampleStatement,
  send,
  startStandIn,
  TestMember,
  uploadStatement,
} from '../testing';

const SMALL = 'Date,Description,Amount\n2026-12-14,FERNLEAF GROCER,-8.50';
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=x' };

let site;
let server;
let member;
beforeAll(async () => {
  site = await openSite();
  server = await site.serve();
  member = await TestMember.signUp(server.url);
});
afterAll(() => site.close());

const previewUrl = async (of) => `${(await LinkingPage.open(of)).url}/preview`;
const eventually = (check) => vi.waitFor(check, 60_000);

test("a worker's answers keep their status, headers and language", async () => {
  const page = await fetch((await LinkingPage.open(member)).url);
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'none'",
  );
  expect(page.headers.get('strict-transport-security')).toMatch(
    /^max-age=\d+$/,
  );
  expect((await fetch(`${server.url}/link/made-up`)).status).toBe(410);
  expect((await send(server.url, 'GET /me')).status).toBe(401);
  const rename = (displayName) =>
    member.call('PATCH /me', { body: { displayName, language: 'es' } });
  expect((await rename('Ñandú')).displayName).toBe('Ñandú');
  await expect(rename('')).rejects.toThrow('400 invalid: La solicitud');
  await expect(rename('x'.repeat(70_000))).rejects.toThrow('413 too_large');
});

test('an upload in hand holds up nobody, and ends with its worker once it is cancelled', async () => {
  const neighbour = await TestMember.signUp(server.url);
  const url = await previewUrl(member);
  const [first, ...others] = server.workerPids();
  expect(others).toHaveLength(1);
  // Frozen, it stands for work of any length.
  process.kill(first, 'SIGSTOP');
  onTestFinished(
    () => server.workerPids().includes(first) && process.kill(first, 'SIGKILL'),
  );
  const upload = request(url, { method: 'POST', headers: MULTIPART });
  upload.on('error', () => undefined);
  await once(upload.end('--x--'), 'finish');
  // Hashing a password gives the upload time to reach its worker.
  await neighbour.signIn();
  await uploadStatement(neighbour, SMALL);
  expect((await neighbour.sync()).transactions).toHaveLength(1);

  upload.destroy();
  await uploadStatement(member, SMALL);
  process.kill(first, 'SIGCONT');
  await eventually(() => expect(server.workerPids()).not.toContain(first));
});

test('the server outlives its workers', async () => {
  for (const pid of server.workerPids()) process.kill(pid, 'SIGKILL');
  await eventually(() => expect(server.workerPids()).toEqual([]));
  await member.call('GET /me');
});

test('an upload past the limit is refused before it is sent', async () => {
  const upload = request(await previewUrl(member), {
    method: 'POST',
    headers: { ...MULTIPART, 'content-length': 60_000_000 },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('an upload that exhausts its worker is refused, and nothing else is harmed', async () => {
  const cramped = await openSite();
  onTestFinished(cramped.close);
  cramped.env.WORKER_MEGABYTES = '96';
  const owner = await TestMember.signUp((await cramped.serve()).url);
  const csv = sampleStatement({
    rows: 190_000,
    seed: 1,
    lastDay: '2026-12-31',
  });
  await expect(uploadStatement(owner, csv)).rejects.toThrow('time or memory');
  await uploadStatement(owner, SMALL);
  expect((await owner.sync()).transactions).toHaveLength(1);
});

test('workers close the days that are due, each once', async () => {
  const own = await openSite();
  onTestFinished(own.close);
  const keySource = { base64: own.serverKey.toString('base64') };
  const yesterday = await startStandIn({
    now: new Date(Date.now() - 86_400_000).toISOString(),
    storage: { location: own.location, keySource },
  });
  onTestFinished(yesterday.close);
  await Promise.all([1, 2, 3].map(() => yesterday.signUp()));
  await own.serve();
  const versions = yesterday.services.vault.db
    .selectFrom('users')
    .select('version');
  await eventually(async () =>
    expect(await versions.execute()).toEqual(Array(3).fill({ version: 2 })),
  );
});

test('a stalled upload holds no worker, and does not keep the server from stopping', async () => {
  const headers = { ...MULTIPART, expect: '100-continue' };
  const upload = request(await previewUrl(member), { method: 'POST', headers });
  upload.on('error', () => undefined);
  await once(upload, 'continue');
  upload.write('--x');
  await uploadStatement(member, SMALL);
  const workers = server.workerPids();
  expect(await server.stop()).toBe(0);
  for (const pid of workers)
    await eventually(() => expect(() => process.kill(pid, 0)).toThrow());
});
