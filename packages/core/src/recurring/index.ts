export { billsOf, isKnownIn, stillDue, type Bill, type DueBill } from './bills';
export * from './cadence';
export {
  hasBillCategory,
  haveOnePrice,
  isPayAsYouGo,
  latestOf,
} from './charges';
export * from './comingPay';
export * from './decision';
export type { AddedSeries } from './follow';
export * from './pay';
export * from './replacement';
export { rhythmOf, slackOf } from './rhythm';
export * from './series';
