import { linkSandbox } from '@finance-habit/server/testing';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';

test("a friend's request and removal reach the open screen, and the export downloads", async () => {
  const { server, page } = await startJourney();
  const member = await server.signUp();
  const friend = await server.signUp({ displayName: 'Ben' });
  await linkSandbox(member, 'steady');
  await linkSandbox(friend, 'drifting');
  await member.call('POST /billing/trial');
  await signIn(page, member);
  await openTab(page, 'Settings');

  const download = page.waitForEvent('download');
  await tap(page, /Export transactions/);
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    `\uFEFF${await member.call('GET /export.csv')}`,
  );

  await tap(page, /Friends/);
  await see(page, 'Find your financial twin');
  const { friendCode } = (await member.sync()).user;
  const { id } = await friend.call('POST /friends', { body: { friendCode } });
  await tap(page, 'Accept: Ben');
  await tap(page, /Ben.*alike/);
  await see(page, 'never how much you spend');
  await friend.call('DELETE /friends/:id', { params: { id } });
  await see(page, 'You are no longer friends here');
});
