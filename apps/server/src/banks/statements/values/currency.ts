const CODES = new Set(Intl.supportedValuesOf('currency'));

// "$", "kr" and "¥" each stand for several currencies, so they name none.
const BY_SYMBOL = new Map(
  Object.entries({
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    EUROA: 'EUR',
    '£': 'GBP',
    US$: 'USD',
    R$: 'BRL',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    S$: 'SGD',
    HK$: 'HKD',
    MX$: 'MXN',
    NT$: 'TWD',
    '₹': 'INR',
    '₩': 'KRW',
    원: 'KRW',
    円: 'JPY',
    RMB: 'CNY',
    '₪': 'ILS',
    '₺': 'TRY',
    TL: 'TRY',
    '₽': 'RUB',
    РУБ: 'RUB',
    RUR: 'RUB',
    '₴': 'UAH',
    ГРН: 'UAH',
    '₫': 'VND',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    FT: 'HUF',
    LEI: 'RON',
    RM: 'MYR',
    RP: 'IDR',
  }),
);

// The last few are what ¥ and £ become when a short file's encoding is mistaken.
const SHARED_SYMBOL =
  /^(\p{L}{0,3}\p{Sc}|KR|RS|FR|SFR|R|S\/|元|ЛВ|KSH|DH|\\|Ł|Ј|\uFFFD)$/u;

/** The ISO code for a code or symbol in any letter case. */
export function currencyOf(word: string): string | null {
  // Zł and Kč, whose second letter differs between code pages.
  if (/^z[^ -~]$/i.test(word)) return 'PLN';
  if (/^k[^ -~]$/i.test(word)) return 'CZK';
  const upper = word.normalize('NFKC').toUpperCase().replace(/\.$/, '');
  return BY_SYMBOL.get(upper) ?? (CODES.has(upper) ? upper : null);
}

export function isCurrencyMark(word: string): boolean {
  return currencyOf(word) !== null || SHARED_SYMBOL.test(word.toUpperCase());
}

/** The currency in a heading such as "Amount (EUR)". */
export function currencyIn(heading: string): string | null {
  const words = heading.match(/\p{L}+|\p{Sc}/gu) ?? [];
  return words.map(currencyOf).findLast((code) => code !== null) ?? null;
}
