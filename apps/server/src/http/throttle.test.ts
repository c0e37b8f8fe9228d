import { expect, test } from 'vitest';
import { networkOf } from './throttle';

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s share their limits: %s', (one, other, isShared) => {
  expect(networkOf(one) === networkOf(other)).toBe(isShared);
});
