import type * as en from '../en/series';

export const series: typeof en.series = {
  notACharge:
    'Elige un pago ya contabilizado, con beneficiario y en tu moneda principal.',
  planned: 'Ese pago ya está en tu planificación.',
  stopped:
    'Ese pago no se ha repetido con esa frecuencia. Elige uno más reciente o un intervalo más largo.',
  tooMany: (most) =>
    `Puedes añadir hasta ${most} pagos recurrentes. Quita uno para añadir otro.`,
};
