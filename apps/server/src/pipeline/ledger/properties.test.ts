import { addDays } from '@finance-habit/core/calendar';
import { editRow } from '@finance-habit/core/intake';
import { SEEDED } from '@finance-habit/core/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readStatement } from '../../banks/statements';
import { accounts } from '../../db/collections/ledger';
import { uploads } from '../../db/collections/links';
import { Draft } from '../../db/draft';
import { LEDGER_MONTHS } from '../../db/ledgerMonths';
import { Member } from '../../db/member';
import { advance } from '../../db/snapshot';
import { applyEdit } from '../applyEdit';
import { importFiles } from '../imports';
import { originsOf } from '../imports/origins';
import { newMemberDraft } from '../newMember';
import { removeUpload } from './removal';

const NOW = new Date('2026-06-01T12:00:00Z');
const TEXTS = [
  'FERNLEAF GROCER',
  'SALTMARSH GRILL',
  'TRAMLINE FARE',
  'TRANSFER TO SAVINGS',
  'CREDIT CARD PAYMENT',
];

const purchase = fc.record({
  day: fc.nat(40),
  text: fc.constantFrom(...TEXTS),
  amount: fc.constantFrom(4, 5, 20, 24, 300, -20, -300),
  account: fc.constantFrom('11112222', '33334444', '55556666'),
  heldFor: fc.nat(3),
});

/** A download of some accounts over some days, in one of two layouts that date rows differently. */
const download = fc.record({
  from: fc.nat(35),
  days: fc.nat(20),
  numbers: fc.subarray(['11112222', '33334444', '55556666'], { minLength: 1 }),
  isByPosting: fc.boolean(),
});

const scene = fc.record({
  purchases: fc.array(purchase, { minLength: 30, maxLength: 70 }),
  downloads: fc.array(download, { minLength: 2, maxLength: 5 }),
  pick: fc.nat(),
});

function filesOf({ purchases, downloads }) {
  const files = downloads.flatMap(({ from, days, numbers, isByPosting }) => {
    const lines = purchases
      .map((one) => ({ ...one, isHeld: one.day + one.heldFor > from + days }))
      .map((one) => ({
        ...one,
        day: isByPosting && !one.isHeld ? one.day + one.heldFor : one.day,
      }))
      .filter(({ day }) => day >= from && day <= from + days)
      .filter(({ account }) => numbers.includes(account))
      .sort((a, b) => a.day - b.day)
      .map(({ day, text, amount, account, isHeld }) =>
        [
          addDays('2026-03-10', day),
          isByPosting ? `${text} 0042` : text,
          (-amount).toFixed(2),
          account,
          isHeld ? 'Pending' : 'Posted',
        ].join(),
      );
    const start = isByPosting ? 'Posted Date,Payee' : 'Date,Description';
    const headings = `${start},Amount,Account,Status`;
    return lines.length > 4 ? [[headings, ...lines].join('\n')] : [];
  });
  return [...new Set(files)];
}

function saved(draft) {
  const { snapshot } = draft;
  return new Member(advance(snapshot, snapshot.version + 1, draft.changes()));
}

async function after(member, edit) {
  const draft = new Draft(member);
  await applyEdit(draft, NOW, edit);
  return saved(draft);
}

/** Each row goes to the account of its number, so that no upload's place depends on another. */
async function uploaded(files, afterEach = () => undefined) {
  const nobody = {
    email: '',
    displayName: '',
    timezone: 'UTC',
    language: 'en',
  };
  let member = saved(newMemberDraft(nobody, NOW));
  for (const [index, text] of files.entries()) {
    member = await after(member, async (draft) => {
      const bytes = Buffer.from(text);
      const answers = { outflow: 'negative' };
      const read = await readStatement(bytes, { ...answers, currency: 'USD' });
      const targets = read.accounts.map(({ key: number }) => {
        const { id = 'new' } =
          draft.ledger.accounts.find(({ mask }) => number.endsWith(mask)) ?? {};
        const type = number === '55556666' ? 'credit' : 'checking';
        return { target: id, confirmed: id, type };
      });
      const choices = { currency: 'USD', answers, accounts: targets };
      const report = await importFiles(draft, {
        id: `import${index}`,
        now: NOW,
        files: [{ name: text, bytes }],
        choices: { files: { 0: choices } },
      });
      expect(report.outcome).toBe('stored');
      afterEach(draft);
    });
  }
  return member;
}

/** Ids are drawn at random, so they give way to places and numbers. */
function withoutIds(member) {
  const { rows, accounts: held } = member.ledger;
  const places = new Map(rows.map(({ id }, place) => [id, place]));
  const maskOf = (id) => held.find((account) => account.id === id).mask;
  const origins = originsOf(member);
  return {
    accounts: held
      .map(({ id, itemId, name, ...rest }) => ({ ...rest, ...origins.get(id) }))
      .sort((a, b) => a.mask.localeCompare(b.mask)),
    rows: rows.map(({ id, uploadId, ...row }) => ({
      ...row,
      accountId: maskOf(row.accountId),
      transferPairId: places.get(row.transferPairId),
      refundOfId: places.get(row.refundOfId),
    })),
  };
}

test('undoing an upload equals never having made it', async () => {
  await fc.assert(
    fc.asyncProperty(scene, async (given) => {
      const files = filesOf(given);
      fc.pre(files.length > 1);
      const undone = files[given.pick % files.length];
      const member = await after(await uploaded(files), (draft) => {
        const upload = draft
          .all(uploads)
          .find((one) => one.fileName === undone);
        removeUpload(draft, upload);
      });
      const never = await uploaded(files.filter((file) => file !== undone));
      expect(withoutIds(member)).toEqual(withoutIds(never));
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('deriving from nothing equals the result of every upload and edit, ids included', async () => {
  const EDITS = [
    { userCategory: 'giving' },
    { userCategory: 'health', alwaysForMerchant: true },
    { excluded: true },
    { isTransfer: true },
  ];
  await fc.assert(
    fc.asyncProperty(scene, async (given) => {
      let turn = given.pick;
      const member = await uploaded(filesOf(given), (draft) => {
        const row = draft.ledger.rows[++turn % draft.ledger.rows.length];
        const edit = EDITS[turn % EDITS.length];
        if (row) draft.setLedger(editRow(draft.ledger, row.id, edit));
      });
      const entries = new Map(member.snapshot.entries);
      entries.delete(LEDGER_MONTHS);
      entries.delete(accounts.name);
      const bare = new Draft(new Member({ ...member.snapshot, entries }));
      bare.updateProfile({ rulesVersion: 0 });
      const afresh = await after(saved(bare), () => undefined);
      expect(afresh.ledger).toEqual(member.ledger);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});
