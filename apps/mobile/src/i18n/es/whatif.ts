import type { whatif as source } from '../en/whatif';

function period(months: number): string {
  if (months === 0) return 'tus días hasta ahora';
  return months === 1
    ? 'tu último mes completo'
    : `tus últimos ${months} meses completos`;
}

export const whatif: typeof source = {
  title: 'Simulador',
  scopes: { category: 'Categoría', merchant: 'Comercio' },
  target: 'Cambiar el gasto en',
  modes: { changePct: 'Porcentaje', weeklyAmount: 'Importe semanal' },
  directions: { less: 'Gastar menos', more: 'Gastar más' },
  eachWeek: 'Esta cantidad cada semana',
  chooseTarget: 'Elige algo en lo que suelas gastar.',
  problems: {
    changePct: 'Mueve el control para elegir un cambio.',
    weeklyAmount: 'Escribe un importe mayor que 0.',
  },
  noChange: 'Sin cambios',
  less: (size) => `${size} menos`,
  more: (size) => `${size} más`,
  perMonth: (amount) => `${amount} al mes`,
  perWeek: (amount) => `${amount} a la semana`,
  fromTo: (before, after) => `de ${before} a ${after}`,
  month: 'Gasto mensual',
  week: 'Gasto semanal',
  basedOn: (months) => `Según ${period(months)}`,
  averageNote: (months, average) =>
    `En ${period(months)}, la media es de ${average} al mes.`,
  rest: (month) => `Lo que queda de ${month}`,
  fromNow: (change, day) => `Después del ${day}, este mes gastarías ${change}.`,
  nothingLeft: 'No cambiaría nada en lo que queda de este mes.',
  finish: 'Cierre probable',
  compass: 'Brújula a fin de mes',
  noCompass:
    'El efecto en tu brújula aparece cuando tiene un estado y datos recientes de este mes.',
  goals: 'Tus metas',
  openGoals: 'Abrir',
  noGoals:
    'No afectaría a ninguna meta abierta. Crea una para ver cuánto antes llegas.',
  staleGoals: 'Actualiza tus datos para ver el efecto en tus metas.',
  goalAim: (name, target) => `${name} · objetivo ${target}`,
  savedBy: (day) => `Ahorrado a ${day}`,
  monthlyLevel: 'Gasto en 30 días',
  arrival: 'Llegada',
  noArrival: 'Sin fecha',
  assumesSaved: 'Supone que la diferencia va a tus ahorros o sale de ellos.',
  save: 'Guardar escenario',
  saved: 'Guardado',
  savedNow: 'Escenario guardado',
  savedList: 'Escenarios guardados',
  showing: (scenario) => `Mostrando ${scenario}`,
  deleted: 'Escenario eliminado',
  noSpending: 'Sin gasto habitual que comparar',
  learning: {
    title: 'Conociendo tus gastos',
    body: 'Hace falta un mes de gastos para saber qué es lo habitual en ti.',
  },
};
