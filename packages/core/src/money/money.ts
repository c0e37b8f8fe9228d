declare const minorUnits: unique symbol;

/** A whole number of a currency's minor units. In the ledger, positive is money out. */
export type Money = number & { readonly [minorUnits]: true };

export function money(units: number): Money {
  if (!Number.isSafeInteger(units)) {
    throw new RangeError(`Money must be whole minor units, not ${units}`);
  }
  // Adding 0 turns -0 into 0, which would otherwise print with a sign.
  return (units + 0) as Money;
}

export const ZERO: Money = money(0);

/** Rounds half away from zero, so that money in and money out round alike. */
export function roundMoney(units: number): Money {
  return money(Math.sign(units) * Math.round(Math.abs(units)));
}

export function sumMoney(amounts: readonly Money[]): Money {
  let sum = 0;
  for (const amount of amounts) sum += amount;
  return money(sum);
}

export function total(rows: readonly { amount: Money }[]): Money {
  let sum = 0;
  for (const row of rows) sum += row.amount;
  return money(sum);
}

/** Rounds exact parts by largest remainder, so that they still add up to `whole`. */
export function apportion(parts: readonly number[], whole: Money): Money[] {
  const floors = parts.map(Math.floor);
  const spare = whole - floors.reduce((sum, part) => sum + part, 0);
  const roundedUp = new Set(
    parts
      .map((part, index) => ({ index, remainder: part - Math.floor(part) }))
      .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
      .slice(0, Math.max(0, spare))
      .map(({ index }) => index),
  );
  return floors.map((part, index) =>
    money(roundedUp.has(index) ? part + 1 : part),
  );
}
