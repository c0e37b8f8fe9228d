import { upgradeEdit } from './upgrades';

test('a goal that 0.1.0 queued keeps its request, and gains the fields that screens read', () => {
  const request = { route: 'POST /goals', body: { id: 'lisbon' } };
  const effects = [{ insert: 'goals', record: { id: 'lisbon' } }];
  expect(upgradeEdit({ id: 'edit', request, effects, isSent: false })).toEqual({
    id: 'edit',
    request,
    effects: [
      {
        insert: 'goals',
        record: { id: 'lisbon', putAway: '0', reachedOn: null },
      },
    ],
    isSent: false,
  });
});
