import type { Kind } from './kind';
import { localBranch, openBrand } from './openBrands';
import { hiddenBrand, leadingBrand, type Brand } from './ownBrands';
import type { Payee } from './payee';
import { readsAsPerson } from './people';
import { cutTrade, joinedTrade, statedTrade, suggestedTrade } from './trades';

export interface Identity {
  brand?: Brand;
  kind: Kind | undefined;
}

/** Who the payee is, from the surest evidence to the weakest. */
export function identify(
  payee: Payee,
  currency: string,
  isTransfer: boolean,
): Identity {
  const { tokens, from, to, carrier, mayBeCut } = payee;
  const as = (brand: Brand): Identity => ({ brand, kind: brand.meaning });
  const own = leadingBrand(payee);
  if (own) return as(own);

  const stated = statedTrade(tokens, from, to);
  if (carrier?.meaning === 'personal' || (isTransfer && readsAsPerson(payee))) {
    // What the money was for says more than who got it: "Jane Doe, rent".
    return { kind: stated ?? statedTrade(tokens, to) ?? 'people' };
  }
  const chain = openBrand(payee, currency);
  if (chain && (!stated || stated === chain.meaning)) return as(chain);
  if (stated) return { kind: stated };
  const hidden = hiddenBrand(payee);
  if (hidden) return as(hidden);
  const guess =
    joinedTrade(tokens.slice(from, to)) ??
    statedTrade(tokens, to) ??
    (mayBeCut ? cutTrade : suggestedTrade)(tokens, from, to);
  if (guess) return { kind: guess };
  const branch = isTransfer ? undefined : localBranch(payee, currency);
  if (branch) return as(branch);
  // Toast serves only restaurants.
  return { kind: carrier?.key === 'toast' ? 'dining' : undefined };
}
