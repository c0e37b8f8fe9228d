import type { planning as source } from '../en/planning';

const cadences = {
  weekly: 'Cada semana',
  fortnightly: 'Cada dos semanas',
  twiceMonthly: 'Dos veces al mes',
  monthly: 'Cada mes',
  quarterly: 'Cada tres meses',
  yearly: 'Cada año',
};

export const planning: typeof source = {
  title: 'Planificación',
  total: 'Próximos 30 días',
  summary: (count) =>
    count === 0
      ? 'No vence ningún pago recurrente.'
      : `${count} ${count === 1 ? 'pago recurrente' : 'pagos recurrentes'}.\nToca uno para confirmarlo o ignorarlo.`,
  soon: 'Próximamente',
  later: 'Más adelante',
  wasDue: (day) => `Vencía el ${day}`,
  likely: {
    title: 'Quizá este mes',
    meaning:
      'Vistos una o dos veces. Tu previsión cuenta con ellos, y al tercer cobro entran en tu plan.',
  },
  varies: 'Variable',
  missed: (day) => `Sin cargo el ${day}`,
  statuses: {
    detected: 'Detectado',
    confirmed: 'Confirmado',
    ignored: 'Ignorado',
  },
  cadence: ({ cadence, cadenceDays }) =>
    cadence === 'other' ? `Cada ${cadenceDays} días` : cadences[cadence],
  cadences,
  add: {
    title: 'Añadir a Planificación',
    hint: 'Para un recibo que se repite',
    question: '¿Cada cuánto lo pagas?',
    done: (name) => `${name} está en tu plan`,
    see: 'Verlo en Planificación',
    meaning:
      'Añadiste este pago. Está en tu plan, en tu previsión y en los avisos de recibos.',
    remove: 'Quitar',
    removed: (name) => `Has quitado ${name} de tu plan`,
  },
  next: 'Próximo pago',
  charges: (count) =>
    count === 1 ? 'Ver el último cobro' : `Ver los últimos ${count} cobros`,
  meaning: {
    detected:
      'Aparece en tus movimientos. Ignóralo si no es un recibo o si ya lo has cancelado.',
    confirmed: 'Tu brújula cuenta con este pago en su previsión.',
    ignored:
      'Queda fuera de tu plan, de los avisos y de los recibos de tu previsión.',
  },
  decide: {
    confirmed: 'Confirmar',
    ignored: 'Ignorar',
    detected: 'Dejar de ignorar',
  },
  decided: {
    confirmed: (name) => `Has confirmado ${name}`,
    ignored: (name) => `Has ignorado ${name}`,
    detected: (name) => `${name} vuelve a tu plan`,
  },
  stale: (day) =>
    `Tus datos terminan el ${day}, así que estas fechas pueden haber cambiado.`,
  empty: {
    title: 'Aún no hay pagos recurrentes',
    body: 'Un recibo o una suscripción aparece aquí tras tres cobros a intervalos regulares, o dos con un año de diferencia.',
  },
  addData: 'Añadir más historial',
};
