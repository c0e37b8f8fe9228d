import { setImmediate as settle } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Turns } from './turns';

/** Jobs that run until they are finished by name. */
function fourWorkers() {
  const onCrowded = vi.fn();
  const turns = new Turns(4, onCrowded);
  const running = new Map();
  const add = (name, memberId, more = {}) =>
    turns
      .take(
        { memberId, isHeavy: false, size: 0, ...more },
        () => new Promise((resolve) => running.set(name, resolve)),
      )
      .catch((error) => error.code);
  const finish = (name) => {
    running.get(name)();
    running.delete(name);
  };
  const inHand = () => settle().then(() => [...running.keys()].sort());
  return { turns, onCrowded, add, finish, inHand };
}

test('a member has one job in hand and one heavy place, however many they send', async () => {
  const { add, finish, inHand } = fourWorkers();
  for (const n of [1, 2, 3]) {
    add(`edit ${n}`, 'ana');
    add(`upload ${n}`, 'ana', { isHeavy: true });
  }
  add('statement', 'ben', { isHeavy: true });
  expect(await inHand()).toEqual(['edit 1', 'statement']);
  finish('edit 1');
  expect(await inHand()).toEqual(['statement', 'upload 1']);
});

test("uploads and costly members' work leave half the workers free, and the smallest goes next", async () => {
  const { turns, onCrowded, add, finish, inHand } = fourWorkers();
  turns.markCostly('ana');
  add('costly edit', 'ana');
  add('large', 'ben', { isHeavy: true, size: 900 });
  expect(onCrowded).not.toHaveBeenCalled();
  add('larger', 'cai', { isHeavy: true, size: 999 });
  add('small', 'dee', { isHeavy: true, size: 9 });
  add('sync', 'eli');
  expect(await inHand()).toEqual(['costly edit', 'large', 'sync']);
  expect(onCrowded).toHaveBeenCalled();
  finish('costly edit');
  expect(await inHand()).toEqual(['large', 'small', 'sync']);
});

test('work that is cancelled or waits too long never starts, and work in hand keeps its place', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { add, finish, inHand } = fourWorkers();
  const gone = new AbortController();
  add('first', 'ana', { signal: gone.signal });
  const cancelled = add('cancelled', 'ana', { signal: gone.signal });
  const late = add('late', 'ana');
  gone.abort();
  expect(await cancelled).toBe('busy');
  expect(await inHand()).toEqual(['first']);
  vi.advanceTimersByTime(15_000);
  expect(await late).toBe('busy');
  finish('first');
  expect(await inHand()).toEqual([]);
});
