import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '../testing';
import { Draft } from './draft';
import { LEDGER_MONTHS } from './ledgerMonths';

test('a member larger than the whole cache is still read only once', async () => {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const { store } = standIn.services.members;
  const { id } = await (await standIn.signUp()).call('GET /me');
  const draft = new Draft(await store.load(id));
  const rows = Array(450_000).fill(0);
  draft.put(
    { name: LEDGER_MONTHS },
    { id: '2026-01', rows, versions: [], removed: [] },
  );
  await store.commit(draft);
  expect((await store.load(id)) === (await store.load(id))).toBe(true);
});
