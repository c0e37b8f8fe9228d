import type { planning as source } from '../en/planning';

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
  statuses: {
    detected: 'Detectado',
    confirmed: 'Confirmado',
    ignored: 'Ignorado',
  },
  cadence: ({ cadence, cadenceDays }) =>
    ({
      weekly: 'Cada semana',
      fortnightly: 'Cada dos semanas',
      twiceMonthly: 'Dos veces al mes',
      monthly: 'Cada mes',
      quarterly: 'Cada tres meses',
      yearly: 'Cada año',
      other: `Cada ${cadenceDays} días`,
    })[cadence],
  next: 'Próximo pago',
  charges: (count) => `Ver los últimos ${count} cobros`,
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
    body: 'Un recibo o una suscripción aparece aquí tras tres cobros parecidos a intervalos regulares.',
  },
  addData: 'Añadir más historial',
};
