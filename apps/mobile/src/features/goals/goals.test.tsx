import { screen, waitFor } from '@testing-library/react-native';
import {
  currentScreen,
  goTo,
  openApp,
  serverTools,
  setAirplaneMode,
  settle,
  startServer,
  tap,
  type,
} from '../../../test/harness';
import { openWithSmallLedger } from '../../../test/harness/smallLedger';

async function linkedMember() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await (await serverTools()).linkSandbox(member, 'saver');
  return { server, member };
}

const valueOf = (label) => screen.getByLabelText(label).props.value;

test('the first goal is prefilled, judged as it is typed, and keeps a bad value beside its message', async () => {
  const { member } = await linkedMember();
  await openApp(member);
  await goTo('FirstGoal');
  await screen.findByText('Looks realistic');
  await type('Target amount', '90,000');
  await screen.findByText('More than your recent months allow');

  await type('Name', 'Lisbon');
  await type('Target amount', 'lots');
  await tap('Set goal');
  await screen.findByText(/Enter an amount above zero/);
  expect([valueOf('Name'), valueOf('Target amount')]).toEqual([
    'Lisbon',
    'lots',
  ]);

  await type('Target amount', '1.200,50');
  await tap('Set goal');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
  await screen.findByText('Lisbon');
  expect((await member.sync()).goals).toMatchObject([
    { name: 'Lisbon', targetAmount: '1200.50' },
  ]);
});

test('changing the type suggests again, but not over what was typed', async () => {
  const { member } = await linkedMember();
  await openApp(member);
  await goTo('GoalEditor', {});
  await type('Name', 'Mine');
  await tap('Spend less');
  const [{ suggestedTarget }] = (await member.call('GET /goals/outlook'))
    .categories;
  await waitFor(() =>
    expect(Number(valueOf('Monthly target'))).toBe(Number(suggestedTarget)),
  );
  expect(valueOf('Name')).toBe('Mine');
});

test('a month of saving opens a list that adds up to it', async () => {
  const { member, server } = await linkedMember();
  const { id } = await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '9000',
      targetDate: '2027-06-30',
    },
  });
  server.setNow('2026-07-31T12:00:00Z');
  const { sources } = await member.call('GET /goals/:id/report', {
    params: { id },
  });
  await openApp(member);
  await goTo('Goal', { id });
  await tap(/^Jul 1/);
  await screen.findByText('Money in');
  await screen.findByText(`$${sources[0].amount}`);
});

test('the first goal can be skipped', async () => {
  const { member } = await linkedMember();
  await openApp(member);
  await goTo('FirstGoal');
  await tap('Skip for now');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
  expect((await member.sync()).goals).toEqual([]);
});

test('a goal set offline shows at once and is sent later', async () => {
  const { member } = await linkedMember();
  await openApp(member);
  setAirplaneMode(true);
  await goTo('Goals');
  await tap('Set a goal');
  await type('Target amount', '500');
  await tap('Set goal');
  await screen.findByText('$0 of $500');
  setAirplaneMode(false);
  await settle();
  await waitFor(async () =>
    expect((await member.sync()).goals).toHaveLength(1),
  );
});

test('an overdue goal offers to extend or close, and can be deleted', async () => {
  const { server, member } = await linkedMember();
  const body = {
    name: 'Lisbon',
    type: 'save',
    targetAmount: '9000',
    targetDate: '2026-06-17',
  };
  const { id } = await member.call('POST /goals', { body });
  server.setNow('2026-06-18T12:00:00Z');
  await openApp(member);
  await goTo('Goal', { id });
  await screen.findByText('Extend');
  await tap('Close goal');
  await screen.findByText('Reopen goal');
  await tap('Delete goal');
  await tap('Delete');
  await waitFor(async () => expect((await member.sync()).goals).toEqual([]));
});

test('a goal whose data stops before its date asks for the rest', async () => {
  const { server, member } = await openWithSmallLedger();
  const { id } = await member.call('POST /goals', {
    body: {
      name: 'Lisbon',
      type: 'save',
      targetAmount: '900',
      targetDate: '2026-08-31',
    },
  });
  server.setNow('2026-09-02T12:00:00Z');
  await settle();
  await goTo('Goal', { id });
  await screen.findAllByText(/your data ends on June 14/);
  await tap(/^Update/);
  expect(currentScreen()).toBe('LinkAccounts');
});
