import { GIVEN_NAMES, TITLES } from './lists/givenNames';
import type { Payee } from './payee';
import { wordSet } from './words';

const MAX_NAME_WORDS = 4;
const titles = wordSet(TITLES);
const givenNames = wordSet(GIVEN_NAMES);
const COMPANY_WORDS = wordSet(
  'ltd limited plc llp llc inc corp gmbh bv sl sarl srl co company group sons services',
);

/** Shops are named after people too, so this counts only on a bank transfer. */
export function readsAsPerson({ tokens, from, to }: Payee): boolean {
  const size = to - from;
  if (size < 1 || size > MAX_NAME_WORDS) return false;
  if (tokens.slice(from, to + 1).some(({ word }) => COMPANY_WORDS.has(word))) {
    return false;
  }
  const first = tokens[from]?.word ?? '';
  const isInitial =
    first.length === 1 && /^[. ]+$/.test(tokens[from + 1]?.gap ?? '');
  return (
    givenNames.has(first) || (size > 1 && (isInitial || titles.has(first)))
  );
}
