import { MAX_GOAL_YEARS } from '@finance-habit/core/goals';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type * as en from '../en/goals';

export const goals: typeof en.goals = {
  problems: {
    nameMissing: 'Ponle un nombre a la meta.',
    nameTooLong: `El nombre admite hasta ${NAME_MAX_LENGTH} caracteres.`,
    categoryMissing: 'Elige una categoría de gasto.',
    noBaseline:
      'Aún no hay un mes completo con gasto en esta categoría, así que no hay con qué comparar.',
    amountInvalid: 'Escribe un importe mayor que cero, como 1200 o 49.50.',
    amountNotBelowBaseline:
      'Elige un nivel mensual por debajo de lo que sueles gastar.',
    dateInvalid: 'Escribe la fecha como AAAA-MM-DD.',
    dateNotFuture: 'Elige una fecha posterior a hoy.',
    dateBeforeMonthEnd:
      'Elige el fin de este mes o después: esta meta se decide con un mes completo.',
    dateTooFar: `Elige una fecha dentro de los próximos ${MAX_GOAL_YEARS} años.`,
  },
  fixedType: 'Una meta conserva su tipo y su categoría. Crea una nueva.',
  tooMany: (most) => `Puedes tener hasta ${most} metas. Elimina una antes.`,
  suggestedName: (category, say) =>
    `Menos en ${say.category(category).toLowerCase()}`,
};
