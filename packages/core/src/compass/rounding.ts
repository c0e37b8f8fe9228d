import { money, wholeUnits, type Money } from '../money';

/** An estimate to about three figures, so that it does not pass for a fact. Never below `floor`. */
export function roughly(estimate: number, floor: number = 0): Money {
  if (estimate <= floor) return money(Math.round(estimate));
  const step = 10 ** Math.max(0, Math.floor(Math.log10(estimate / 5)) - 1);
  const rounded = Math.round(estimate / step) * step;
  return money(rounded < floor ? rounded + step : rounded);
}

/** A limit in whole units and two figures, rounded down so that keeping to it is enough. */
export function roundedDown(limit: number, currency: string): Money {
  const step = Math.max(
    wholeUnits(1, currency),
    10 ** (Math.floor(Math.log10(Math.max(1, limit))) - 1),
  );
  return money(Math.max(0, Math.floor(limit / step) * step));
}
