import { addressProblem } from './address';

test.each([
  ['https://money.example.com', null],
  ['http://127.0.0.1:8080', null],
  ['http://localhost:8080', null],
  ['http://192.168.1.20:8080', null],
  ['http://172.31.0.2', null],
  ['http://laptop.local', null],
  ['http://172.32.0.2', 'insecure'],
  ['http://money.example.com', 'insecure'],
  ['http://10.0.0.1.example.com', 'insecure'],
  ['http://localhost@example.com', 'insecure'],
  ['money.example.com', 'missing'],
  ['', 'missing'],
])('a release build judges "%s" as %s', (address, problem) => {
  expect(addressProblem(address, true)).toBe(problem);
});

test('a development build may use plain HTTP anywhere', () => {
  expect(addressProblem('http://money.example.com', false)).toBeNull();
});
