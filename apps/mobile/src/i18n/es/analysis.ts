import type { analysis as source } from '../en/analysis';

const ofEarlierMonths = (count: number): string =>
  count === 1
    ? 'del último mes completo'
    : `de los últimos ${count} meses completos`;

export const analysis: typeof source = {
  title: 'Análisis',
  missingDays: 'Faltan días de este mes, así que los totales pueden ser bajos.',
  tooNew: (accounts) =>
    `Sin historial para comparar, y por eso fuera de subidas y medias: ${accounts}.`,
  drivers: 'Mayores gastos',
  ledBy: (merchant) => `destaca ${merchant}`,
  noSpending: 'Aún no hay gastos este mes.',
  drift: 'Comercios al alza',
  driftDays: (days) => `${days}, frente a tu media mensual anterior.`,
  noDrift:
    'Nada está subiendo. Un comercio aparece aquí cuando 30 días cuestan al menos un cuarto más que su media anterior, lo que requiere dos meses de historial.',
  billingTiming: 'Fecha de cobro',
  recent: '30 días',
  priorNote: (average) =>
    `La media es de ${average} por cada 30 días que cubren tus datos.`,
  versus: 'Frente a tu media',
  sameDays: (months) =>
    `Comparado con los mismos días ${ofEarlierMonths(months)}.`,
  noAverage: 'Tu media aparece tras un mes completo.',
  spent: 'Gasto',
  average: 'Media',
  averageNote: (months, average) =>
    `Los mismos días ${ofEarlierMonths(months)}. La media es de ${average} al mes.`,
  trend: 'Tendencia',
  months: (count) => `${count} meses`,
  allSpending: 'Todo el gasto',
  partMonth: 'Parte del mes',
  noData: 'Sin datos',
  moneyFlow: 'Adónde va el dinero',
  views: { merchant: 'Por comercio', account: 'Por cuenta' },
  noMerchant: 'Sin comercio',
  payments: (count) => (count === 1 ? '1 pago' : `${count} pagos`),
};
