import { HIGHEST_PERCENT, LOWEST_PERCENT } from '@finance-habit/core/scenarios';
import type * as en from '../en/scenarios';

export const scenarios: typeof en.scenarios = {
  problems: {
    oneChange: 'Indica un porcentaje o un importe semanal, no ambos.',
    percentInvalid: `Elige un porcentaje entero de ${LOWEST_PERCENT} a ${HIGHEST_PERCENT}, distinto de 0.`,
    amountInvalid: 'Escribe un importe semanal distinto de 0.',
  },
  unknownTarget:
    'Elige una categoría de gasto o un comercio al que hayas pagado.',
  tooMany: (most) =>
    `Puedes guardar hasta ${most} escenarios. Elimina uno para guardar otro.`,
};
