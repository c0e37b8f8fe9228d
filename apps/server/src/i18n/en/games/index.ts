import { borrowing } from './borrowing';
import { everyday } from './everyday';
import { future } from './future';
import { saving } from './saving';

export const games = { everyday, saving, borrowing, future };
