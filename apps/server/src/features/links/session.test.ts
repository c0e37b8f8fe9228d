import { afterAll, beforeEach, expect, test } from 'vitest';
import { LinkingPage, linkSandbox, send, startStandIn } from '../../testing';

const server = await startStandIn();
beforeEach(() => server.setNow('2026-06-15T12:00:00Z'));
afterAll(() => server.close());

const files = { 'a.csv': 'Date,Description,Amount\n2026-06-01,BAKERY,-4.50' };

test('an abandoned attempt changes nothing', async () => {
  const member = await server.signUp();
  const before = await member.sync();
  const page = await LinkingPage.open(member);
  await page.show();
  expect((await page.preview(files)).text).toContain('1 new, 0 already here');
  expect(await member.sync()).toEqual(before);
});

test('an address is good for one link, even when used twice at once', async () => {
  const member = await server.signUp();
  const { id, url } = await member.call('POST /links/session', { body: {} });
  const page = new LinkingPage(url);
  const save = () => page.save(files, { files: { 0: { currency: 'USD' } } });
  const replies = await Promise.all([save(), save()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 410]);
  expect((await page.show()).text).toContain('expired or was already used');
  expect(await member.call('GET /links')).toMatchObject({
    links: [{ status: 'connected' }],
    finishedSessionIds: [id],
  });
});

test('an address outlives a restart, but not half an hour', async () => {
  const page = await LinkingPage.open(await server.signUp());
  await server.restart();
  server.setNow('2026-06-15T12:29:00Z');
  expect((await page.show()).status).toBe(200);
  server.setNow('2026-06-15T12:30:00Z');
  expect((await page.save(files)).status).toBe(410);
});

test('an address ends with its sign-in, and a mistyped one is refused', async () => {
  const member = await server.signUp();
  const page = await LinkingPage.open(member);
  expect((await new LinkingPage(`${page.url}x`).show()).status).toBe(410);
  const { refreshToken } = member.tokens;
  await send(server.url, 'POST /auth/signout', { body: { refreshToken } });
  expect((await page.show()).status).toBe(410);
});

test('a member reaches only their own links and accounts', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await linkSandbox(owner, 'newcomer');
  const { links, accounts } = await owner.sync();
  const replies = await Promise.all([
    other.request('POST /links/session', { body: { linkId: links[0].id } }),
    other.request('DELETE /links/:id', { params: { id: links[0].id } }),
    other.request('PATCH /accounts/:id', {
      params: { id: accounts[0].id },
      body: { closed: true },
    }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('the finished page leads back only to the app', async () => {
  const member = await server.signUp();
  const ask = (returnUrl) =>
    member.request('POST /links/session', { body: { returnUrl } });
  expect((await ask('https://example.com/')).status).toBe(400);
  const { url } = await (await ask('financehabit://linked')).json();
  const { html } = await new LinkingPage(url).sandbox('newcomer');
  expect(html).toContain('href="financehabit://linked"');
});

test('the page is in the member’s language, with everything from this host', async () => {
  const page = await LinkingPage.open(await server.signUp({ language: 'es' }));
  const response = await fetch(page.url);
  expect(response.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'; script-src 'self'; style-src 'self';/,
  );
  const html = await response.text();
  expect(html).toContain('Vincula una cuenta');
  const paths = [...html.matchAll(/(?:href|src)="(?!data:)([^"]+)"/g)].map(
    ([, path]) => path,
  );
  for (const path of [...paths, '/link/assets/regular.ttf']) {
    const asset = await fetch(server.url + path);
    await asset.arrayBuffer();
    expect(asset.status).toBe(200);
  }
});
