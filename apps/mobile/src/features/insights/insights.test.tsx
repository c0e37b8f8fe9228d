import { screen, waitFor } from '@testing-library/react-native';
import {
  currentScreen,
  goTo,
  openApp,
  openTab,
  serverTools,
  settle,
  startingWith,
  startServer,
  tap,
} from '../../../test/harness';

async function openFeed(rule = 'plan') {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await (await serverTools()).linkSandbox(member, 'drifting');
  const { category, suggestedTarget } = (
    await member.call('GET /goals/outlook')
  ).categories.find((one) => one.category === 'coffee');
  await member.call('POST /goals', {
    body: {
      name: 'Cook more',
      type: 'reduce',
      category,
      targetAmount: suggestedTarget,
      targetDate: '2026-09-30',
    },
  });
  const stored = async () =>
    (await member.sync()).insights.find((card) => card.rule === rule);
  await openApp(member);
  await openTab('Insights');
  return { member, stored, card: await stored() };
}

test('"Why?" opens the transactions and marks the card read', async () => {
  const { card, stored } = await openFeed();
  await tap(`Why? ${card.title}`);
  await waitFor(() => expect(currentScreen()).toBe('Evidence'));
  await screen.findByText(
    startingWith(`${card.relatedTxIds.length} transactions`),
  );
  await waitFor(async () => expect((await stored()).state).toBe('read'));
});

test('one tap starts a plan’s habits, and another undoes it', async () => {
  const { member, card } = await openFeed();
  await tap(card.action.label);
  await settle();
  expect((await member.sync()).habits).toHaveLength(2);
  await tap('Undo: 2 steps started');
  await settle();
  expect((await member.sync()).habits).toEqual([]);
});

test('a dismissal with a reason is learned, shown and can be reset', async () => {
  const { member, card, stored } = await openFeed('weeklyMove');
  await tap(`Dismiss: ${card.title}`);
  await tap(/^Essential/);
  // The card goes once its sheet has.
  await waitFor(() =>
    expect(screen.queryAllByText(card.title)).toHaveLength(0),
  );
  await settle();
  await goTo('Lessons');
  await tap(/^Reset: .+ is essential/);
  await screen.findByText('Nothing learned yet');
  await settle();
  expect([(await member.sync()).lessons, (await stored()).state]).toEqual([
    [],
    'dismissed',
  ]);
});
