import {
  openApp,
  openTab,
  serverTools,
  startingWith,
  startServer,
  tap,
} from '.';

export const NOW = '2026-06-15T12:00:00Z';

/** In June: income 2,000, spending 310.50 and a refund of 30. */
const STATEMENT = `Date,Description,Amount
2026-05-02,STARBUCKS STORE 0412,-5.00
2026-05-20,ZORVEX 7731,-60.00
2026-06-01,NORTHFIELD PAYROLL DIR DEP,2000.00
2026-06-02,STARBUCKS STORE 0412,-4.50
2026-06-03,ZORVEX 7731,-90.00
2026-06-04,IKEA 221,-80.00
2026-06-08,SAFEWAY 1180,-96.00
2026-06-10,IKEA 221 REFUND,30.00
2026-06-14,QUILLOM 19,-40.00
`;

/** The app on Home, for a member with nine known transactions. */
export async function openWithSmallLedger(moreLines = '') {
  const server = await startServer({ now: NOW });
  const member = await server.signUp();
  const { uploadStatement } = await serverTools();
  await uploadStatement(member, STATEMENT + moreLines, { currency: 'USD' });
  await openApp(member);
  const onServer = async (search: string) =>
    (await member.call('GET /transactions', { query: { search } }))
      .transactions;
  return { server, member, onServer };
}

/** `name` starts the row's spoken label, such as "Safeway, −$96.00". */
export async function openTransaction(name: string) {
  await openTab('Transactions');
  await tap(startingWith(name));
}
