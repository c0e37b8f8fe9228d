import {
  AMBIGUOUS_STATEMENT,
  sendStatements,
  skipCelebration,
  statementFor,
  uploadStatement,
} from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import {
  isInstalled,
  openTab,
  see,
  signIn,
  startJourney,
  tap,
} from './support';

async function startBehind() {
  const journey = await startJourney({ now: '2026-07-03T12:00:00Z' });
  const member = await journey.server.signUp();
  await uploadStatement(member, statementFor('2026-01-01', '2026-06-25'));
  await member.call('PATCH /check-up', { body: { isDue: false } });
  await skipCelebration(member);
  await signIn(journey.page, member);
  return { ...journey, member };
}

const NEWER = statementFor('2026-06-20', '2026-07-02');

test('from Home to the recap of a newer statement in two taps and no question', async () => {
  const { page } = await startBehind();
  const picker = page.waitForEvent('filechooser');
  await tap(page, 'Update');
  const buffer = Buffer.from(NEWER);
  await (
    await picker
  ).setFiles({ name: 'july.csv', mimeType: 'text/csv', buffer });
  await see(page, /^June ended/);
  await see(page, '8 new transactions');
});

test.each(['drop', 'paste'])(
  'a file arrives by %s on any screen',
  async (way) => {
    const { page } = await startBehind();
    await openTab(page, 'Settings');
    await page.evaluate(
      ([type, text]) => {
        const data = new DataTransfer();
        data.items.add(new File([text], 'july.csv'));
        document.body.dispatchEvent(
          type === 'drop'
            ? new DragEvent(type, { dataTransfer: data, bubbles: true })
            : new ClipboardEvent(type, { clipboardData: data, bubbles: true }),
        );
      },
      [way, NEWER],
    );
    await see(page, '8 new transactions');
  },
);

test('a file shared with the installed app is added only once the member agrees', async () => {
  const { page, server } = await startBehind();
  await isInstalled(page);
  // A browser hands a share over as this form.
  await page.evaluate((text) => {
    const data = new DataTransfer();
    data.items.add(new File([text], 'July statement.csv'));
    const form = document.body.appendChild(document.createElement('form'));
    Object.assign(form, {
      action: '/share',
      method: 'POST',
      enctype: 'multipart/form-data',
    });
    const input = form.appendChild(document.createElement('input'));
    Object.assign(input, { type: 'file', name: 'files', files: data.files });
    form.submit();
  }, NEWER);
  await see(page, 'July statement.csv');
  expect(server.requests).not.toContain('POST /statements');
  await tap(page, 'Add it');
  await see(page, '8 new transactions');
});

test('an ambiguous file sent with a key is answered in the app', async () => {
  const { page, member } = await startBehind();
  await openTab(page, 'Settings');
  await tap(page, /^Upload keys/);
  await tap(page, 'Make a key');
  const key = await page.getByTestId('upload-key').innerText();
  const files = { 'bakery.csv': AMBIGUOUS_STATEMENT };
  expect((await sendStatements(member, files, key)).status).toBe(202);

  await page.reload();
  await openTab(page, 'Home');
  await see(page, 'A statement needs your answer');
  await tap(page, 'Open');
  const opened = page.waitForEvent('popup');
  await tap(page, 'Have a look');
  const sheet = await opened;
  await tap(sheet, /3 April/);
  await tap(sheet, /^Use /);
  // The page closes itself, sometimes before the click has reported back.
  await tap(sheet, /^Save 2/).catch(() => undefined);
  await expect
    .poll(async () => (await member.sync()).waitingStatements, {
      timeout: 30_000,
    })
    .toEqual([]);
  const { transactions } = await member.sync();
  expect(
    transactions
      .filter((row) => /BAKERY/.test(row.description))
      .map((row) => row.date),
  ).toEqual(['2026-05-04', '2026-04-03']);
  await see(page, 'Known up to');
});
