import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newKey } from '../../db/sealing';
import {
  AMBIGUOUS_STATEMENT,
  statementFor,
  TestMember,
  uploadStatement,
} from '../../testing';
import { runCommand } from '../../testing/commands';
import { scratchDatabase } from '../../testing/databases';
import {
  CLI,
  environmentFor,
  startServerProcess,
} from '../../testing/serverProcess';

const FIRST_WEEK = statementFor('2026-06-05', '2026-06-14');
const SECOND_WEEK = statementFor('2026-06-12', '2026-06-21');
const PHOTO = Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF\0', 'latin1');

const eventually = (check) =>
  vi.waitFor(check, { timeout: 60_000, interval: 100 });

async function household() {
  const home = fs.mkdtempSync(join(tmpdir(), 'finance-habit-send-'));
  const folder = join(home, 'Downloads');
  fs.mkdirSync(folder);
  const { location, drop } = await scratchDatabase(true);
  const serverEnv = environmentFor(location, newKey());
  let server = await startServerProcess(serverEnv);
  const { url } = server;
  onTestFinished(async () => {
    await server.stop();
    await drop();
    fs.rmSync(home, { recursive: true });
  });
  const member = await TestMember.signUp(url);
  await uploadStatement(member, statementFor('2026-01-01', '2026-06-07'));
  const { id, key } = await member.call('POST /upload-keys');
  const env = { HOME: home, UPLOAD_KEY: key };
  return {
    member,
    folder,
    put(name, content) {
      fs.writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    send: (...args) => runCommand(env, 'send', '--server', url, ...args),
    watch() {
      const args = [CLI, 'send', '--server', url, '--watch', folder];
      const child = spawn(process.execPath, args, { env });
      onTestFinished(() => void child.kill());
      const watcher = { output: '', child, ended: once(child, 'close') };
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => (watcher.output += chunk));
      }
      return watcher;
    },
    stopServer: () => server.stop(),
    async startServer() {
      server = await startServerProcess(serverEnv, [
        '--port',
        new URL(url).port,
      ]);
    },
    revoke: () => member.call('DELETE /upload-keys/:id', { params: { id } }),
    uploads: async () => (await member.call('GET /uploads')).uploads,
  };
}

test('send names what became of each file', async () => {
  const home = await household();
  const [week, other, photo] = [
    home.put('week.csv', FIRST_WEEK),
    home.put('other.csv', AMBIGUOUS_STATEMENT),
    home.put('beach.jpg', PHOTO),
  ];
  expect(await home.send(week, other)).toEqual({
    status: 0,
    stdout: `${week}: 7 added\n${other}: waiting for an answer in the app\n`,
    stderr: '',
  });
  expect(await home.send(photo, week)).toEqual({
    status: 1,
    stdout: `${week}: 0 added\n`,
    stderr: `${photo}: not sent, as it does not look like a statement\n`,
  });
});

test.each([
  ['http://money.example', 'fhk_key', /needs https/],
  ['money.example', 'fhk_key', /as an address/],
  ['http://127.0.0.1:1', '', /UPLOAD_KEY/],
])('send refuses %s before it reads a file', async (server, key, cause) => {
  const args = ['send', '--server', server, 'missing.csv'];
  expect(await runCommand({ UPLOAD_KEY: key }, ...args)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(cause),
  });
});

test('a watched folder sends whole statements once, outlasts the server, and stops with its key', async () => {
  const home = await household();
  let watcher = home.watch();
  await eventually(() => expect(watcher.output).toContain('Watching'));

  const half = FIRST_WEEK.indexOf('2026-06-11') + 15;
  const slow = home.put('week.csv', FIRST_WEEK.slice(0, half));
  home.put('beach.jpg', PHOTO);
  home.put('next.csv.crdownload', SECOND_WEEK);
  await pause(2_000);
  fs.appendFileSync(slow, FIRST_WEEK.slice(half));
  home.put('week (1).csv', FIRST_WEEK);
  await eventually(() => expect(watcher.output).toContain('sent before'));
  expect(watcher.output).toContain('beach.jpg: not sent');
  expect(await home.uploads()).toMatchObject([{ added: 7 }, {}]);
  expect((await home.member.sync()).waitingStatements).toEqual([]);

  await home.stopServer();
  const next = join(home.folder, 'next.csv');
  fs.renameSync(`${next}.crdownload`, next);
  await eventually(() => expect(watcher.output).toContain('will retry'));
  await home.startServer();
  await eventually(() => expect(watcher.output).toContain('next.csv: 7 added'));

  const [{ id }] = await home.uploads();
  await home.member.call('DELETE /uploads/:id', { params: { id } });
  watcher.child.kill();
  await watcher.ended;
  await home.revoke();
  home.put('third.csv', statementFor('2026-06-12', '2026-06-28'));
  watcher = home.watch();
  expect((await watcher.ended)[0]).toBe(1);
  expect(watcher.output).toContain('next.csv: sent before');
  expect(watcher.output).toContain('This upload key does not work');
  expect(await home.uploads()).toHaveLength(2);
  expect(fs.readdirSync(home.folder)).toHaveLength(5);
});
