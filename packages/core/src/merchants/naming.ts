import { announcesReference, isCode, type Payee } from './payee';
import { wordSet, type Token } from './words';

const SHORTEST_ACCOUNT_NUMBER = 4;
const BANK_CODE_LETTERS = 2;
const SMALL_WORDS = wordSet('of the and de del la y du des di da von und');
/** Words that say what kind of payee it is, and leave it to a number to say which. */
const NUMBERED = wordSet(
  'account acct acc iban konto cuenta compte check cheque chq savings sav checking chk card crd',
);

const NUMBER_WORDS = wordSet('ending in no nr payment autopay');

export interface Merchant {
  name: string | null;
  /** Empty when the row names nobody. */
  key: string;
}

/** A merchant that no list knows, named by the bank's own words. */
export function writtenName(
  text: string,
  payee: Payee,
  isTransfer: boolean,
): Merchant {
  const { tokens, from, to, carrier } = payee;
  const words = tokens.slice(from, to);
  if (words.length === 0 && carrier) return carrier;
  const account = accountNumber(payee, isTransfer);
  const first = words[0];
  const last = words[words.length - 1];
  const name = first && last ? readable(text.slice(first.start, last.end)) : '';
  const keyWords = words
    .map(({ word }) => word)
    .filter((word, at) => at > 0 || word !== 'the' || words.length === 1);
  if (!account) return { name: name || null, key: keyWords.join(' ') };
  return {
    name: `${name} ${account.toUpperCase()}`.trim(),
    key: [...keyWords, account].join(' '),
  };
}

// Two standing orders may differ by nothing but the account that they pay.
function accountNumber(
  { tokens, from, to }: Payee,
  isTransfer: boolean,
): string | undefined {
  const at = tokens.findIndex(
    (token, at) =>
      (at >= to || from === to) &&
      token.digits >= SHORTEST_ACCOUNT_NUMBER &&
      !announcesReference(tokens, at - 1) &&
      !isInDate(token, tokens[at + 1]),
  );
  const number = tokens[at]?.word.replace(/^x+/, '');
  if (!number) return undefined;
  if (from === to) return isTransfer ? number : undefined;
  const between = tokens.slice(to, at).filter((token) => !isCode(token));
  const before = (between[between.length - 1] ?? tokens[to - 1])?.word ?? '';
  if (isTransfer && before.length === BANK_CODE_LETTERS) {
    return between.length > 0 ? `${before} ${number}` : number;
  }
  const isNumbered = NUMBERED.has(tokens[to - 1]?.word ?? '');
  return isNumbered && between.every(({ word }) => NUMBER_WORDS.has(word))
    ? number
    : undefined;
}

function isInDate(token: Token, following: Token | undefined): boolean {
  const isJoined = [token.gap, following?.gap].some((gap) =>
    /^[./-]$/.test(gap ?? ''),
  );
  return isJoined && /^(19|20)\d\d$/.test(token.word);
}

/** A name in the bank's own mixed case stays as it is. */
function readable(written: string): string {
  const text = written.normalize('NFKC').replace(/[\s_]+/g, ' ');
  const lower = text.toLowerCase();
  if (text !== lower && text !== text.toUpperCase()) return capitalised(text);
  return lower.replace(/[^\s./&-]+/g, (word, at: number) => {
    if (at > 0 && SMALL_WORDS.has(word)) return word;
    const isInitials =
      /^([b-df-hj-np-tv-xz]{2,4}|atm|uk|usa)$/.test(word) &&
      !/^(st|mrs?|dr)$/.test(word);
    return isInitials ? word.toUpperCase() : capitalised(word);
  });
}

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
