export {
  findPaydays,
  LONGEST_CYCLE_DAYS,
  nextPayday,
  PAY_WINDOW_DAYS,
  payCycles,
  type Payday,
} from '../recurring';
