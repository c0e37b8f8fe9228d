import { MAX_HABIT_COUNT } from '@finance-habit/core/habits';
import type * as en from '../en/habits';

export const habits: typeof en.habits = {
  problems: {
    categoryMissing: 'Elige una categoría de gasto.',
    merchantMissing: 'Elige un comercio de tus movimientos.',
    countInvalid: `Escribe un número entero de 0 a ${MAX_HABIT_COUNT}.`,
    amountInvalid: 'Escribe un importe de 0 o más.',
  },
  tooMany: (most) =>
    `Puedes tener hasta ${most} hábitos. Elimina uno para empezar otro.`,
};
