import type { Category } from '../ledger';
import extract from './brands.generated.json';
import { SHORTEST_UNSPACED_NAME } from './nameBook';
import { endsAt, OWN_BRANDS, type Brand } from './ownBrands';
import type { Payee } from './payee';
import { isUnspaced, wordsOf } from './words';

/** The letters that a name needs: short ones are too often everyday words or another country's shop. */
const SHORTEST_NAME = {
  atHome: { alone: 4, amongWords: 7 },
  abroad: { alone: 6, amongWords: 9 },
};
const SHORTEST_CUT_NAME = 12;

interface Chain {
  letters: string;
  category: Category;
  /** The currencies of the countries that it trades in, or ANY. */
  homes: string;
  common: boolean;
  name: string;
}

const { lines } = extract;

/** The offset of the first line that is not before `letters`. */
function seek(letters: string): number {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const start = lines.lastIndexOf('\n', ((low + high) >>> 1) - 1) + 1;
    if (lines.slice(start, lines.indexOf('\t', start)) < letters) {
      low = lines.indexOf('\n', start) + 1;
    } else {
      high = start;
    }
  }
  return low;
}

function chainsStarting(start: string, offset: number): Chain[] {
  const chains: Chain[] = [];
  for (let at = offset; lines.startsWith(start, at);) {
    const end = lines.indexOf('\n', at);
    const [letters = '', category, homes = '', common, name = ''] = lines
      .slice(at, end)
      .split('\t');
    chains.push({
      letters,
      category: category as Category,
      homes,
      common: common !== '',
      name,
    });
    at = end + 1;
  }
  return chains;
}

/** The chain from open brand data that the payee names, when that is beyond reasonable doubt. */
export function openBrand(payee: Payee, currency: string): Brand | undefined {
  const { tokens, from, to } = payee;
  const isHome = ({ homes }: Chain): boolean =>
    homes.includes(currency) || homes.includes('ANY');
  let found: Chain | undefined;
  let letters = '';
  let offset = 0;
  for (let at = from; at < to; at++) {
    const word = tokens[at]?.word ?? '';
    if (at === from && word === 'the') continue;
    offset = seek((letters += word));
    if (!lines.startsWith(letters, offset)) break;
    const chains = chainsStarting(`${letters}\t`, offset);
    const chain = chains.find(isHome) ?? chains[0];
    if (chain && isSure(chain, isHome(chain), endsAt(payee, at + 1))) {
      found = chain;
    }
  }
  if (!found && payee.mayBeCut && letters.length >= SHORTEST_CUT_NAME) {
    found = chainsStarting(letters, offset).find(isHome);
  }
  if (!found && isUnspaced(payee.letters)) found = runningOn(payee, isHome);
  return (
    found && {
      name: found.name,
      key: wordsOf(found.name).join(' '),
      meaning: found.category,
    }
  );
}

/** The longest local name that the payee starts with. A shorter one than usual must be a word of its own. */
function runningOn(
  { letters, tokens, from }: Payee,
  isHome: (chain: Chain) => boolean,
): Chain | undefined {
  const shortest = Math.min(
    SHORTEST_UNSPACED_NAME + 1,
    tokens[from]?.word.length ?? 0,
  );
  for (let size = letters.length; size >= shortest; size--) {
    const start = letters.slice(0, size);
    const chain = chainsStarting(`${start}\t`, seek(start)).find(isHome);
    if (chain) return chain;
  }
  return undefined;
}

function isSure(chain: Chain, atHome: boolean, isAlone: boolean): boolean {
  const { alone, amongWords } = SHORTEST_NAME[atHome ? 'atHome' : 'abroad'];
  return (
    !chain.common && chain.letters.length >= (isAlone ? alone : amongWords)
  );
}

/** A local grocer or café whose short name is followed by its branch: "Costa Kettering". */
export function localBranch(payee: Payee, currency: string): Brand | undefined {
  const brand = OWN_BRANDS.at(payee.tokens, payee.from);
  if (brand?.meaning !== 'groceries' && brand?.meaning !== 'coffee')
    return undefined;
  const letters = payee.tokens
    .slice(payee.from, brand.next)
    .map(({ word }) => word)
    .join('');
  const isLocal = chainsStarting(`${letters}\t`, seek(letters)).some(
    (chain) =>
      chain.category === brand.meaning && chain.homes.includes(currency),
  );
  return isLocal ? brand : undefined;
}
