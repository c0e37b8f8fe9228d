import { openApp, serverTools, startServer } from '.';

/** The app on Home at noon on `today`, for a member on trial whose statement covers 1 January 2026 to that day. */
export async function openOnTrial(today: string, lines: string[]) {
  const server = await startServer({ now: `${today}T12:00:00Z` });
  const member = await server.signUp();
  const { uploadStatement } = await serverTools();
  const statement = [
    'Date,Description,Amount',
    '2026-01-01,NORTHFIELD PAYROLL DIR DEP,9000.00',
    ...[...lines].sort(),
  ];
  await uploadStatement(member, statement.join('\n'), {
    currency: 'USD',
    from: '2026-01-01',
    to: today,
  });
  await member.call('POST /billing/trial');
  await openApp(member);
  return { server, member };
}

/** The same charge on these days of January, February and March 2026. */
export function eachMonth(days: string[], description: string, amount: string) {
  return ['01', '02', '03'].flatMap((month) =>
    days.map((day) => `2026-${month}-${day},${description},-${amount}`),
  );
}
