import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../../testing';

const NOW = '2027-01-06T09:00:00.000Z';

let standIn;
beforeAll(async () => void (standIn = await startStandIn({ now: NOW })));
afterAll(() => standIn.close());

test('a key is shown once, stored hashed, listed and revoked', async () => {
  const member = await standIn.signUp();
  const { id, key } = await member.call('POST /upload-keys');
  expect(await member.call('GET /upload-keys')).toEqual({
    uploadKeys: [
      { id, ending: key.slice(-4), createdAt: NOW, lastUsedAt: null },
    ],
  });
  const { db } = standIn.services.vault;
  const stored = await db.selectFrom('upload_keys').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(key.slice(4, -4));

  const stranger = await standIn.signUp();
  const revoke = (who) =>
    who.call('DELETE /upload-keys/:id', { params: { id } });
  await expect(revoke(stranger)).rejects.toMatchObject({ status: 404 });
  await revoke(member);
  expect(await member.call('GET /upload-keys')).toEqual({ uploadKeys: [] });
});

test('an eleventh key is refused', async () => {
  const member = await standIn.signUp();
  for (let made = 0; made < 10; made++) await member.call('POST /upload-keys');
  await expect(member.call('POST /upload-keys')).rejects.toMatchObject({
    problem: { code: 'too_many_keys' },
  });
});
