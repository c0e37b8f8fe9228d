import type { LedgerRow } from '../intake/ledger';
import { groupBy } from '../ledger';

/** A shorter start is shared by chance. */
const SHORTEST_STEM = 8;
/** What is left of "Limited", or a country. */
const LONGEST_ENDING = 4;

/**
 * Rows by who they name. A bank spells and cuts one unknown name in several ways,
 * and each would otherwise cost the member a question.
 */
export function payeesOf(rows: readonly LedgerRow[]): Map<string, LedgerRow[]> {
  const payees = groupBy(rows, (row) => row.merchantKey || row.description);
  const unknown = [...payees]
    .filter(
      ([key, [row]]) =>
        row?.merchantKey && row.found === 'other' && !/\d/.test(key),
    )
    .map(([key]) => ({ key, letters: key.replaceAll(' ', '') }))
    .sort((a, b) => (a.letters < b.letters ? -1 : 1));
  let stem: Spelling | undefined;
  for (const name of unknown) {
    if (stem && isSpellingOf(stem, name)) {
      payees.get(stem.key)?.push(...(payees.get(name.key) ?? []));
      payees.delete(name.key);
    } else {
      stem = name;
    }
  }
  return payees;
}

interface Spelling {
  key: string;
  letters: string;
}

function isSpellingOf(stem: Spelling, { key, letters }: Spelling): boolean {
  if (letters === stem.letters) return true;
  if (stem.letters.length < SHORTEST_STEM || !letters.startsWith(stem.letters))
    return false;
  const isCutInWord = key.startsWith(stem.key) && key[stem.key.length] !== ' ';
  return isCutInWord || letters.length - stem.letters.length <= LONGEST_ENDING;
}
