import { expect, test } from 'vitest';
import { passwordProblem } from '.';

test.each([
  ['short', 'tooShort'],
  ['Password1234', 'guessable'],
  ['qwertyuiop123', 'guessable'],
  ['abababababab', 'guessable'],
  ['longmember2027', 'guessable'],
  ['copper kettle at noon', null],
  ['x7!Rk2mq9Z', null],
])('the password "%s" is %s', (password, problem) => {
  expect(passwordProblem(password, 'longmember@example.com')).toBe(problem);
});
