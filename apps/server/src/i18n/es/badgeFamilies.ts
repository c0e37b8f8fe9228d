import type * as en from '../en/badgeFamilies';

const months = (count: number): string =>
  count < 1 ? '¼ de mes' : count === 1 ? '1 mes' : `${count} meses`;
const fullMonths = (count: number): string =>
  count === 1 ? 'un mes completo' : `${count} meses completos seguidos`;
const usualMonths = (count: number): string =>
  count < 1
    ? 'un cuarto de mes habitual'
    : count === 1
      ? 'un mes habitual'
      : `${count} meses habituales`;

const inMonths = {
  tierName: months,
  status: (have: string, tier: number) => `${have} de ${months(tier)}`,
};
const percent = (tier: number): string => `${tier} %`;

export const badgeFamilies: typeof en.badgeFamilies = {
  first_link: {
    title: 'Primer vínculo',
    rule: () => 'Vincula una cuenta que tenga movimientos.',
    claim: () => 'Un primer vistazo a dónde va el dinero.',
  },
  on_course: {
    ...inMonths,
    title: 'Buen rumbo',
    rule: (tier) =>
      tier === 1
        ? 'Termina un mes completo con buen rumbo: como mucho un 5 % por encima de tu mes habitual.'
        : `Termina ${tier} meses completos con buen rumbo, seguidos o no: como mucho un 5 % por encima de tu mes habitual.`,
    claim: (tier) =>
      tier === 1
        ? 'Un mes terminado con buen rumbo.'
        : `${tier} meses terminados con buen rumbo.`,
  },
  comeback: {
    title: 'Remontada',
    rule: () =>
      'Tras un mes más de un 20 % por encima de lo habitual, termina el siguiente como mucho un 5 % por encima de lo que era habitual antes.',
    claim: () => 'De vuelta al buen rumbo tras un mes caro.',
  },
  course_corrected: {
    title: 'Golpe de timón',
    rule: () =>
      'Termina un mes con buen rumbo después de que su previsión superara lo habitual en más de un 20 % tres días seguidos, a partir del día 10.',
    claim: () => 'Un mes enderezado antes de terminar.',
  },
  in_the_black: {
    ...inMonths,
    title: 'En positivo',
    rule: (tier) =>
      `Gasta menos de lo que ingresas durante ${fullMonths(tier)}.`,
    claim: (tier) => `Menos gastos que ingresos durante ${fullMonths(tier)}.`,
  },
  keeper: {
    tierName: percent,
    status: (have) => `${have} % conservado`,
    title: 'Buena hucha',
    rule: (tier) =>
      `Conserva al menos el ${tier} % de tus ingresos durante tres meses completos seguidos.`,
    claim: (tier) =>
      `El ${tier} % de los ingresos conservado durante tres meses.`,
  },
  cushion: {
    ...inMonths,
    title: 'Colchón',
    rule: (tier) =>
      `Mantén tu saldo, descontada la deuda de tarjetas, en al menos ${usualMonths(tier)} de gasto durante 30 días.`,
    claim: (tier) => `Una reserva de ${usualMonths(tier)} de gasto.`,
  },
  steady_saver: {
    ...inMonths,
    title: 'Ahorro constante',
    rule: (tier) =>
      `Ahorra o invierte al menos el 2 % de tus ingresos, descontadas las retiradas, durante ${fullMonths(tier)}.`,
    claim: (tier) => `Algo ahorrado durante ${fullMonths(tier)}.`,
  },
  goal_getter: {
    tierName: percent,
    status: (have) => `${have} % ahorrado`,
    title: 'Hacia la meta',
    rule: (tier) => `Alcanza el ${tier} % de una meta de ahorro.`,
    claim: (tier) =>
      tier === 100
        ? 'Una meta de ahorro cumplida.'
        : `El ${tier} % de una meta, ya ahorrado.`,
  },
  new_normal: {
    ...inMonths,
    title: 'Nuevo ritmo',
    rule: (tier) =>
      `Cumple una meta de gastar menos durante ${fullMonths(tier)}.`,
    claim: (tier) =>
      `El gasto en un nivel nuevo y más bajo durante ${fullMonths(tier)}.`,
  },
  streak: {
    title: 'Racha',
    tierName: (tier) => `${tier} días`,
    status: (have, tier) => `${have} de ${tier} días`,
    rule: (tier) =>
      tier === 7
        ? 'Mantén cualquier hábito 7 días seguidos.'
        : `Mantén un hábito ${tier} días seguidos.`,
    claim: (tier) => `Un hábito de dinero mantenido ${tier} días seguidos.`,
  },
  lighter_living: {
    tierName: percent,
    status: (have) => `${have} % menos`,
    title: 'Vida ligera',
    rule: (tier) =>
      `Gasta al menos un ${tier} % menos en lo flexible, como restaurantes, compras y supermercado, en tres meses completos que en los tres anteriores.`,
    claim: (tier) =>
      `Un ${tier} % menos de gasto cotidiano durante tres meses.`,
  },
  debt_down: {
    tierName: percent,
    status: (have) => `${have} % saldado`,
    title: 'Menos deuda',
    rule: (tier) =>
      `${tier === 100 ? 'No debas nada en tus tarjetas' : `Mantén la deuda de tarjetas al menos un ${tier} % por debajo de la mayor que arrastraste`} durante 30 días, sin endeudarte por otro lado.`,
    claim: (tier) =>
      tier === 100
        ? 'Toda la deuda de tarjetas, saldada.'
        : `La deuda de tarjetas, reducida un ${tier} %.`,
  },
  fee_free: {
    ...inMonths,
    title: 'Sin comisiones',
    rule: (tier) =>
      `No pagues comisiones ni intereses durante ${fullMonths(tier)}, tras pagarlos en dos meses de seis.`,
    claim: (tier) => `${months(tier)} sin comisiones bancarias.`,
  },
  trimmed: {
    title: 'Tijeretazo',
    rule: () =>
      'Cancela una suscripción cobrada al menos tres veces: pasan dos fechas de cobro y nada la sustituye.',
    claim: () => 'Una suscripción menos.',
  },
  made_it_stick: {
    title: 'Cambio que dura',
    rule: () =>
      'Da un paso hacia una meta y gasta claramente menos en eso durante ocho semanas.',
    claim: () => 'Un cambio de gasto mantenido ocho semanas.',
  },
};
