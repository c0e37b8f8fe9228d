import type * as en from '../en/compass';

export const compass: typeof en.compass = {
  noData: 'Tus cuentas no cubren ese día.',
  states: {
    on_track: 'En rumbo',
    drifting: 'Desviándote',
    off_course: 'Fuera de rumbo',
  },
  learning: 'Conociendo tus gastos',
  learningFor: (days) =>
    days === 1
      ? 'Un día más de historial y tu brújula estará lista.'
      : `${days} días más de historial y tu brújula estará lista.`,
  waiting: 'Esperando datos',
  gap: (account, from, to) =>
    to ? `${account} del ${from} al ${to}` : `${account} del ${from}`,
  missing: (gaps) => `Falta el extracto de ${gaps.join(' y de ')}.`,
  noUsual: 'Aún no hay gasto habitual con el que comparar',
  noUsualYet: 'La brújula empieza cuando hay un mes de gastos detrás.',
  question: 'Una cosa por aclarar',
  dependsOnAnswer: (state) =>
    `${state} sobre el papel, pero depende de tu respuesta.`,
  stale: 'Toca actualizar',
  endsOn: (day) => `Tus datos acaban el ${day}.`,
  tooEarly: 'Aún es pronto',
  roughUsual:
    'los recibos mensuales inflan la lectura hasta tener un mes completo',

  headingFor: (forecast, usual) =>
    `Vas camino de unos ${forecast}, frente a tus ${usual} habituales.`,
  spare: (amount, goal) =>
    `Hay margen para apartar unos ${amount} para ${goal}.`,
  inflated: (amount, name, month) =>
    `Tu mes habitual es alto, tras un pago de ${amount} a ${name} en ${month}.`,
  soFar: 'En rumbo por ahora',
  billDue: (amount, name) => `Pero falta el pago de ${amount} a ${name}.`,
  moreLater: (forecast, usual) =>
    `Pero el mes va camino de unos ${forecast}, más que tus ${usual} habituales.`,
  usualMonth: 'Camino de un mes normal',
  lighterMonth: 'Camino de un mes más ligero',
  overUsual: (amount) => `Camino de unos ${amount} de más`,
  onPaper: (state, why) => `${state} sobre el papel: ${why}.`,

  billLeft: (name, day) => `pagaste a ${name} el ${day}`,
  purchase: (amount, name) => `pagaste ${amount} a ${name}`,
  above: (amount, what, isPast) =>
    `${isPast ? 'gastaste' : 'llevas'} ${amount} más de lo habitual en ${what}`,
  below: (amount, what) => `gastaste ${amount} menos de lo habitual en ${what}`,
  plusPurchase: (first, amount, name) => `${first}, más ${amount} a ${name}`,
  plusAbove: (first, amount, what) =>
    `${first}, más ${amount} extra en ${what}`,
  billsLedBy: (name) => `recibos, sobre todo ${name}`,
  spentOn: {
    people: 'pagos a personas',
    cash: 'efectivo',
    other: 'pagos sin categoría',
  },
  aboveOverall: 'muchos gastos pequeños han ido sumando',

  endings: {
    on_track: 'en rumbo',
    drifting: 'algo por encima',
    off_course: 'fuera de rumbo',
  },
  ended: (month, ending) => `${month} acabó ${ending}`,
  likelyEnded: (month, ending) => `${month} habrá acabado ${ending}`,
  cameTo: (total, usual, why) =>
    `Sumó ${total}, frente a tus ${usual} habituales${why ? `: ${why}` : ''}.`,
  likelyCameTo: (total, usual) =>
    `Unos ${total}, frente a tus ${usual} habituales.`,

  shortOfPayday: 'No llegas al día de cobro',
  deeperThanUsual: 'Más descubierto de lo habitual',
  couldFall: (low, day) => `Tu saldo podría bajar a ${low} para el ${day}.`,
  moveMoney: 'Ingresa dinero si puedes.',

  about: (amount, note) => `Unos ${amount} ${note}.`,
  daily: {
    stay: 'al día para seguir en rumbo',
    back: 'al día para volver al rumbo',
    finish: 'al día para acabar en rumbo',
    limit: 'al día para limitar el exceso',
    plan: 'al día para cumplir tu plan',
    cash: 'al día para llegar al cobro',
    plenty: 'al día, y aún sobra',
    newMonth: (month) => `al día para ${month}`,
  },
  freshStart: (day) => `Empiezas de nuevo el ${day}.`,
};
