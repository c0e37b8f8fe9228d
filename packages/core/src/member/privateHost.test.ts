import { expect, test } from 'vitest';
import { isPrivateHost } from './privateHost';

test.each(
  `localhost nas nas.local nas.lan money.home.arpa db.internal 127.0.0.1 10.1.2.3 172.16.0.1
  172.31.0.2 192.168.1.20 100.64.0.1 100.127.255.254 [::1] [fd7a:115c::1]`.split(
    /\s+/,
  ),
)('%s is private', (host) => expect(isPrivateHost(host)).toBe(true));

test.each(
  `example.com lan.example.com example.milan nas.local.example.com 10.0.0.1.example.com
  172.15.0.1 172.32.0.2 192.169.0.1 100.63.255.255 100.128.0.1 134744072 [2001:db8::1] [fd::1]`.split(
    /\s+/,
  ),
)('%s is public', (host) => expect(isPrivateHost(host)).toBe(false));
