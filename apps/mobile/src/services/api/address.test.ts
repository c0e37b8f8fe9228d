import { isExposed, parseAddress } from './address';

test.each([
  ['money.example.com', 'https://money.example.com'],
  [' NAS.lan:4310 ', 'http://nas.lan:4310'],
  ['100.64.0.7:443', 'http://100.64.0.7:443'],
  ['https://nas.lan/', 'https://nas.lan'],
  ['http://nas.local:4310/?screen=Home', 'http://nas.local:4310'],
  ['https://example.com/money/', 'https://example.com/money'],
  ['http://localhost@example.com', null],
  ['me@example.com', null],
  ['ftp://nas.lan', null],
  ['my server', null],
  ['', null],
])('"%s" is read as %s', (typed, address) => {
  expect(parseAddress(typed)).toBe(address);
});

test.each([
  ['https://money.example.com', false],
  ['http://money.home.arpa', false],
  ['http://money.example.com', true],
  ['http://10.0.0.1.example.com', true],
])('%s is exposed: %s', (address, expected) => {
  expect(isExposed(address)).toBe(expected);
});
