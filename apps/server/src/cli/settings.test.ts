import { afterEach, expect, test, vi } from 'vitest';
import { settingsFromEnvironment } from './settings';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PUBLIC_URL', 'money.example'],
  ['SIGN_UPS_PER_HOUR', 'none'],
])('%s=%s is refused by name', (name, value) => {
  vi.stubEnv(name, value);
  expect(settingsFromEnvironment).toThrow(`${name} must`);
});

test('proxies are listed by address, range or name', () => {
  const trustProxy = '127.0.0.1, 10.0.0.0/8,::1,loopback';
  vi.stubEnv('TRUST_PROXY', trustProxy);
  vi.stubEnv('SIGN_UPS_PER_HOUR', '0');
  expect(settingsFromEnvironment()).toMatchObject({
    trustProxy,
    signUpsPerHour: 0,
  });
});
