import type * as en from '../en/milestones';

const span = (months: number): string =>
  months >= 12 ? 'un año' : `${months} meses`;

const QUARTERS: Record<number, string> = {
  25: 'Un cuarto del camino',
  50: 'La mitad del camino',
  75: 'Tres cuartos del camino',
  100: 'Todo el camino',
};

export const milestones: typeof en.milestones = {
  withinTarget: ({ month, name, category, amount, against }) => ({
    title: `En ${month} cumpliste «${name}»`,
    body: `${category}: ${amount} frente a un objetivo de ${against}, y tu gasto total también bajó.`,
  }),
  lightest: ({ month, category, count, amount, against }) => ({
    title: `Tu mes de menos gasto ${category ? `en ${category.toLowerCase()}` : 'flexible'} en ${span(count)}`,
    body: `${amount}${category ? '' : ' en comida, compras, viajes y similares'} en ${month}, cuando lo típico era ${against}.`,
  }),
  mostKept: ({ month, count, amount, against }) => ({
    title: `Lo más que has conservado en ${span(count)}`,
    body: `De ${against} que entraron en ${month}, quedaron ${amount} sin gastar.`,
  }),
  spentLess: ({ amount, against, count }) => ({
    title: `${amount} menos de gasto desde que empezaste`,
    body: `En ${count === 1 ? 'un mes completo' : `${count} meses completos`}, frente a tu ritmo anterior de ${against} al mes.`,
  }),
  putAway: ({ amount, against, day, month }) => ({
    title: `${amount} apartados desde que empezaste`,
    body: `Del ${day} a finales de ${month}, entraron en ahorro e inversión ${against} más de los que salieron.`,
  }),
  monthOnTrack: ({ month, count, amount, against }) => ({
    title:
      count === 1
        ? `Terminaste ${month} con buen rumbo`
        : `Con ${month}, ya son ${count} meses seguidos con buen rumbo`,
    body: `Gastaste ${amount}, frente a un mes habitual de ${against}.`,
  }),
  savingRun: ({ month, count, amount, against }) => ({
    title: `${count} meses seguidos apartando dinero`,
    body: `${amount} en ${month}, y ${against} en toda la racha.`,
  }),
  monthKept: ({ month, count, amount, against }) => ({
    title: `Conservaste el ${count} % de los ingresos de ${month}`,
    body: `De ${against} que entraron, quedaron ${amount} sin gastar.`,
  }),
  goalQuarter: ({ name, count, amount, against }) => ({
    title: `${QUARTERS[count]} hacia «${name}»`,
    body: `Llevas ${amount} de ${against}.`,
  }),
  longestStreak: ({ name, count }) => ({
    title: `Tu racha más larga: ${count} días`,
    body: `Mantuviste «${name}» sin interrupción.`,
  }),
  stepHeld: ({ name, category, amount, day }) =>
    category
      ? {
          title: `Tu paso en ${name || category.toLowerCase()} se mantuvo`,
          body: `Desde el ${day}, gastaste ahí ${amount} menos de lo habitual, descontado lo que pasó a otras cosas.`,
        }
      : {
          title: 'Tu paso para ahorrar más se mantuvo',
          body: `En dos meses desde el ${day}, apartaste ${amount} por encima de lo habitual.`,
        },
};
