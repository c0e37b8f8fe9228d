import { MAX_HABIT_COUNT } from '@finance-habit/core/habits';
import type { habits as source } from '../en/habits';

const NOW = { day: 'hoy', week: 'esta semana' };
const EACH = { day: 'al día', week: 'por semana' };
const WHOLE = { day: 'todo el día', week: 'toda la semana' };

export const habits: typeof source = {
  title: 'Hábitos',
  streaks: 'Rachas',
  intro:
    'Elige un límite y tus movimientos llevan la racha por ti. No hay nada que marcar.',
  start: 'Empieza un hábito',
  startHint: 'Cada día de racha suma a tu puntuación',
  custom: 'Tu propia regla',
  customHint: 'Cualquier categoría o comercio, por compras o importe',
  templates: {
    cookAtHome: 'Cocinar en casa',
    fewerMealsOut: 'Comer menos fuera',
    brewAtHome: 'Café en casa',
    shopLess: 'Comprar menos veces',
  },

  purchases: (count) => (count === 1 ? '1 compra' : `${count} compras`),
  rule: (subject, most, period) => `${subject}: hasta ${most} ${EACH[period]}`,
  ruleOfNone: (subject, period) =>
    `${subject}: sin compras en ${WHOLE[period]}`,
  length: {
    day: (days) => (days === 1 ? '1 día' : `${days} días`),
    week: (weeks) => (weeks === 1 ? '1 semana' : `${weeks} semanas`),
  },
  current: 'Racha actual',
  best: 'Mejor racha',
  outcomes: {
    kept: 'cumplido',
    broken: 'superado',
    waiting: 'esperando datos',
  },
  startsOn: (day) => `Empieza el lunes ${day}`,
  waiting: 'Esperando datos',
  otherCurrency: 'Cambió tu moneda principal. Edita el límite para seguir.',
  nothingYet: {
    day: 'Hoy, nada por ahora',
    week: 'Esta semana, nada por ahora',
  },
  within: (used, period) => `Llevas ${used} ${NOW[period]}`,
  over: (used, period) => `Límite superado: ${used} ${NOW[period]}`,
  lastBreach: (when) => `Superado por última vez: ${when}`,
  corrected: 'Esta racha se volvió a contar',
  purchaseAdded:
    'Una compra que llegó tarde o se editó superó un límite anterior.',
  purchaseRemoved: 'Una compra que la había roto ya no cuenta.',

  create: 'Nuevo hábito',
  edit: 'Editar hábito',
  editNamed: (name) => `Editar ${name}`,
  begin: 'Empezar hábito',
  name: 'Nombre',
  namePlaceholder: 'Llevar la comida de casa',
  scope: 'Qué vigilar',
  scopes: { category: 'Categoría', merchant: 'Comercio' },
  noMerchants: 'Los comercios aparecen aquí al vincular una cuenta.',
  limitType: 'Limitar por',
  limitTypes: { count: 'Compras', amount: 'Importe' },
  limit: 'Como máximo',
  limitHint: 'Llegar justo al límite mantiene la racha.',
  period: 'Cada',
  periods: { day: 'Día', week: 'Semana' },
  periodHints: {
    day: 'Hoy ya cuenta.',
    week: 'De lunes a domingo, desde la primera semana completa.',
  },
  restarts: 'Una regla nueva reinicia la racha actual. Conservas la mejor.',
  outlook: {
    broken: (broken, weeks) =>
      `Lo superaste en ${broken} de las últimas ${weeks} semanas`,
    qualifies: 'Cuenta para todas las insignias de racha.',
    tooEasy:
      'No te has acercado a este límite en un año. Suma a tu puntuación y solo gana la insignia de 7 días.',
  },
  problems: {
    nameMissing: 'Ponle un nombre al hábito.',
    nameTooLong: 'Usa un nombre más corto.',
    categoryMissing: 'Elige una categoría.',
    merchantMissing: 'Elige un comercio.',
    countInvalid: `Escribe un número entero de 0 a ${MAX_HABIT_COUNT}.`,
    amountInvalid: 'Escribe un importe, como 40 o 12,50.',
  },
  remove: {
    action: 'Eliminar hábito',
    title: (name) => `¿Eliminar ${name}?`,
    body: 'Su racha deja de sumar a tu puntuación. Conservas las insignias ganadas.',
  },
};
