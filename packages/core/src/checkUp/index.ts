// The app edits through these, since intake's own index would bring the brand lists with it.
export { directionOf, type Direction } from '../intake/choices';
export type { Ledger, LedgerRow } from '../intake/ledger';
export * from '../intake/ledgerEdit';
export * from './answer';
export * from './guess';
export * from './payees';
export * from './pressing';
export * from './questions';
export * from './setAside';
export * from './usualMonthOf';
