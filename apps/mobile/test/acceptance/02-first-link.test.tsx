import { nameOf } from '@finance-habit/core/ledger';
import { screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { currentFormat } from '@/i18n';
import { rowAmount } from '@/shared/transactions';
import { getState, viewOf } from '@/store';
import {
  openApp,
  openTab,
  serverTools,
  startingWith,
  startServer,
  tap,
} from '../harness';

test('after a sandbox bank is linked, Transactions lists its records and Home shows the month spend', async () => {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const { LinkingPage } = await serverTools();
  const member = await server.signUp();
  jest.mocked(WebBrowser.openBrowserAsync).mockImplementation(async (url) => {
    await new LinkingPage(url).sandbox('steady');
    return { type: 'opened' };
  });
  await openApp(member);

  await tap('Link your first account');
  await screen.findByRole('heading', { name: 'Linked accounts' });
  await tap('Link your first account');
  await waitFor(() => expect(viewOf(getState(), 'month')).not.toBeNull());

  const { transactions } = await member.sync();
  const spent = transactions
    .filter((row) => row.date >= '2026-06-01' && !row.isTransfer)
    .reduce((sum, row) => sum + Math.max(0, Number(row.amount)), 0);
  const format = currentFormat();
  expect(spent).toBeGreaterThan(1000);
  await openTab('Home');
  await screen.findByLabelText(`Spent: ${format.money(spent.toFixed(2))}`);

  await openTab('Transactions');
  await screen.findByText(`${format.number(transactions.length)} transactions`);
  const [newest] = transactions;
  const label = `${nameOf(newest)}, ${rowAmount(newest, format)}`;
  await screen.findAllByLabelText(startingWith(label));
});
