interface Searchable {
  description: string;
  merchantName: string | null;
}

const ACCENTED: Record<string, string> = {
  a: 'aàáâãäåą',
  c: 'cçćč',
  e: 'eèéêëěę',
  i: 'iìíîï',
  n: 'nñńň',
  o: 'oòóôõöøő',
  s: 'sśšş',
  u: 'uùúûüůű',
  y: 'yýÿ',
  z: 'zźżž',
};

function patternFor(word: string): RegExp {
  const letters = [...word.normalize('NFD').replace(/[\u0300-\u036f]/g, '')];
  const source = letters.map((letter) =>
    letter in ACCENTED
      ? `[${ACCENTED[letter]}]`
      : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return new RegExp(source.join('').normalize(), 'i');
}

/** Matches rows whose merchant or description holds every word, whatever the case and accents. */
export function searchFor(text: string): (row: Searchable) => boolean {
  const patterns = text.toLowerCase().split(/\s+/).map(patternFor);
  return ({ description, merchantName }) =>
    patterns.every(
      (pattern) =>
        pattern.test(description) || pattern.test(merchantName ?? ''),
    );
}
