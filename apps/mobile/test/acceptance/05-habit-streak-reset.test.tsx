import { screen } from '@testing-library/react-native';
import { openApp, serverTools, settle, startServer, tap } from '../harness';

it('resets a streak of 4 when a dining day closes, and keeps 4 as the best', async () => {
  const server = await startServer({ now: '2026-06-10T12:00:00Z' });
  const member = await server.signUp();
  const { uploadStatement } = await serverTools();
  const lines = [
    'Date,Description,Amount',
    '2026-06-01,PAYROLL,900.00',
    '2026-06-02,FERNLEAF GROCERY,-40.00',
  ];
  async function bankReports(day: string, ...rows: string[]) {
    server.setNow(`${day}T12:00:00Z`);
    lines.push(...rows);
    const linkId = (await member.sync()).links[0]?.id;
    await uploadStatement(member, lines.join('\n'), { to: day, linkId });
  }
  await bankReports('2026-06-10');
  await openApp(member);

  await tap(/Start a habit/);
  await tap(/Cook at home/);
  await tap('Start habit');
  await screen.findByLabelText('Current streak: 0 days');
  expect(screen.getByText('Dining: no purchases all day')).toBeOnTheScreen();

  await bankReports('2026-06-14', '2026-06-14,OLIVE RESTAURANT,-31.00');
  await settle();
  await screen.findByText('Over the limit: 1 purchase today');
  expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();

  server.setNow('2026-06-15T00:00:00Z');
  await settle();
  await screen.findByLabelText('Current streak: 0 days');
  expect(screen.getByLabelText('Best streak: 4 days')).toBeOnTheScreen();

  await tap(/Last over the limit/);
  expect(await screen.findByText('Olive Restaurant')).toBeOnTheScreen();
});
