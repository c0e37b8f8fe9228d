import type { Category } from '@finance-habit/core/ledger';
import {
  COSTLY_DAY_WINDOW_WEEKS,
  savingOf,
  type Effect,
  type FollowUp,
  type Lever,
  type Subject,
} from '@finance-habit/core/insights';
import { money } from '@finance-habit/core/money';
import {
  isVisited,
  subjectName,
  weekdayName,
  type CardWriters,
  type NamedGoal,
} from '../advice';
import type { Wording } from '../wording';

const dias = (count: number): string =>
  `${count} ${count === 1 ? 'día' : 'días'}`;
const noun = (category: Category, say: Wording): string =>
  say.category(category).toLowerCase();

/** "en Copper Kettle" o "en restaurantes" */
export function where({ category, merchant }: Subject, say: Wording): string {
  return `en ${merchant?.name ?? noun(category, say)}`;
}

function frees(
  { amount, days }: Effect,
  goal: NamedGoal,
  say: Wording,
): string {
  const monthly = `unos ${say.roundedMoney(amount)} al mes`;
  if (goal.type === 'reduce')
    return `recorta ${monthly}, lo que ayuda a ${goal.name}`;
  return days
    ? `libera ${monthly} y adelanta ${goal.name} ${dias(days)}`
    : `libera ${monthly} para ${goal.name}`;
}

function setsAside({ days }: Effect, goal: NamedGoal): string {
  return days
    ? `adelanta ${goal.name} ${dias(days)}`
    : `los reserva para ${goal.name}`;
}

export function lever({ now, managed }: Lever, say: Wording): string {
  const level = say.roundedMoney(managed.amount);
  const lower = managed.month
    ? `En ${say.month(managed.month)} te bastaron ${level}.`
    : `Una décima parte menos serían ${level}.`;
  return `${say.roundedMoney(now.amount)} en ${say.month(now.month)}, un mes típico últimamente. ${lower}`;
}

export function outcome(followUp: FollowUp, say: Wording): string {
  const { result, amount, expected, elsewhere } = followUp;
  const about = say.roundedMoney;
  if (result === 'moved')
    return `En esos 28 días llegaron a tu ahorro ${about(amount)} más de lo habitual.`;
  if (result === 'notMoved') {
    return `El plan era ahorrar ${about(expected)} más. En 28 días ${amount > 0 ? `vimos ${about(amount)}` : 'no vimos ningún traspaso extra'}.`;
  }
  const spent = `Gastaste ${about(amount)} en 28 días`;
  if (result !== 'clearChange')
    return `${spent}, frente a los ${about(expected)} habituales.`;
  const { gross, net } = savingOf(followUp);
  const less = `${spent}, ${about(gross)} menos de lo habitual.`;
  if (elsewhere === 0) return less;
  const rest =
    net > 0
      ? `así que en total gastaste ${about(net)} menos`
      : 'lo que anula ese ahorro';
  return `${less} El resto del gasto flexible subió ${about(elsewhere)}, ${rest}.`;
}

const RESULTS: Record<FollowUp['result'], string> = {
  clearChange: 'Un cambio claro',
  backToUsual: 'De vuelta a lo habitual',
  noChange: 'Aún sin cambios',
  moved: 'El traspaso llegó',
  notMoved: 'Aún sin ahorro extra',
};

function followedSubject(
  subject: Subject | null,
  { result }: FollowUp,
  say: Wording,
): string {
  if (result === 'moved' || result === 'notMoved') return '';
  return `: ${subject ? subjectName(subject, say) : 'Gasto flexible'}`;
}

export const cards: CardWriters = {
  realityCheck(facts, goal, say) {
    const about = say.roundedMoney;
    const title = `${goal.name} pide mucho`;
    if (facts.type === 'reduce') {
      return {
        title,
        body: `Sueles gastar ${about(facts.usual)} al mes en ${noun(facts.category, say)}, y el más bajo de tus últimos ${facts.months} meses fue de ${about(facts.best)}. Un objetivo de ${about(facts.target)} queda por debajo de todos. Uno más cercano es más fácil de cumplir.`,
      };
    }
    const start = facts.sharesLeftOver ? 'Tras tus otras metas, en' : 'En';
    const usual =
      facts.usual > 0 ? `sobran ${about(facts.usual)}` : 'no sobra nada';
    const had =
      facts.best > 0
        ? `${start} un mes normal ${usual}, y en el mejor de los últimos ${facts.months} sobraron ${about(facts.best)}.`
        : `${start} los últimos ${facts.months} meses no sobró nada.`;
    return { title, body: `Necesita ${about(facts.needed)} al mes. ${had}` };
  },

  slipping(facts, goal, say) {
    const about = say.roundedMoney;
    if (facts.type === 'reduce') {
      return {
        title: `${goal.name} va ${about(facts.gap)} por encima del plan`,
        body: `Gastaste ${about(facts.amount)} en ${noun(facts.category, say)} en los últimos 30 días, y el plan permite ${about(money(facts.amount - facts.gap))} a estas alturas. Unos ${about(facts.weeklyCut)} menos a la semana cierran la diferencia.`,
      };
    }
    const {
      amount,
      gap,
      cause,
      lever: best,
      weeklyNeed,
      plannedWeekly,
      laterWeekly,
    } = facts;
    const stands =
      amount < 0
        ? `Desde que la creaste han salido ${about(money(-amount))} más de los que entraron.`
        : `Llevas ${about(amount)} de los ${about(money(amount + gap))} previstos para tu último cobro.`;
    const why = cause
      ? ` Un pago de ${about(cause.amount)} a ${cause.name} la hizo retroceder.`
      : '';
    if (weeklyNeed === null) {
      return {
        title: `${goal.name} necesita más tiempo`,
        body: `${stands}${why} Con una fecha posterior bastan los ${about(plannedWeekly)} a la semana que elegiste.`,
      };
    }
    const step = best
      ? ` Gastar ${about(best.managed.amount)} al mes ${where(best.subject, say)}, y no ${about(best.now.amount)}, liberaría ${about(best.effect.amount)}.`
      : '';
    const later = laterWeekly
      ? ` Con una fecha posterior bastan ${about(laterWeekly)} a la semana${laterWeekly === plannedWeekly ? '' : ', tu ritmo reciente'}.`
      : '';
    return {
      title:
        amount < 0
          ? `${goal.name} ha retrocedido`
          : `${goal.name} lleva ${about(gap)} de retraso`,
      body: `${stands}${why} Ahora necesita ${about(weeklyNeed)} a la semana, en vez de ${about(plannedWeekly)}.${step}${later}`,
    };
  },

  ahead: (facts, goal, say) => ({
    title: `${goal.name} va con ${dias(facts.daysEarly)} de adelanto`,
    body: `Llevas ${say.roundedMoney(facts.amount)} y vienes sumando unos ${say.roundedMoney(facts.monthlyRate)} al mes. A ese ritmo llegas hacia el ${say.dayAndYear(facts.arrival)}.`,
  }),

  bestLever: (facts, goal, say) => ({
    title: `Hay margen para gastar menos ${where(facts.subject, say)}`,
    body: `Gastaste ${lever(facts, say)} Quedarte en ese nivel ${frees(facts.effect, goal, say)}.`,
  }),

  moreVisits: (
    { subject, visits, usualVisits, backTo, effect },
    goal,
    say,
  ) => ({
    title: isVisited(subject)
      ? `Más visitas a ${subjectName(subject, say)}`
      : `Más compras ${where(subject, say)}`,
    body: `${visits} ${isVisited(subject) ? 'visitas' : 'compras'} en cuatro semanas, cuando lo habitual es ${usualVisits}. ${backTo === usualVisits ? 'Volver a' : 'Quedarte en'} ${backTo} ${frees(effect, goal, say)}.`,
  }),

  biggerTickets: ({ subject, before, after, visits, effect }, goal, say) => ({
    title: `Gastas más cada vez ${where(subject, say)}`,
    body: `Tus últimas ${visits} compras rondaron los ${say.money(after)}, frente a ${say.money(before)} antes. Volver a lo habitual ${frees(effect, goal, say)}.`,
  }),

  costlyDay({ subject, weekday, spent, percent, weeks, effect }, goal, say) {
    const days = weekdayName(weekday, say).replace(/o$/, 'os');
    return {
      title: `Los ${days} son el ${percent} % de tu gasto ${where(subject, say)}`,
      body: `${weeks} de los últimos ${COSTLY_DAY_WINDOW_WEEKS} ${days} sumaron ${say.roundedMoney(spent)}. Saltarte uno de cada dos ${frees(effect, goal, say)}.`,
    };
  },

  paydaySurge: ({ category, daily, usualDaily, effect }, goal, say) => ({
    title: 'El gasto sube después de cobrar',
    body: `En los tres días siguientes a cada uno de tus tres últimos cobros, el gasto ${category ? `en ${noun(category, say)}` : 'flexible'} fue de ${say.roundedMoney(daily)} al día, frente a ${say.roundedMoney(usualDaily)} el resto. Vivirlos como días normales ${frees(effect, goal, say)}.`,
  }),

  roomToSave: ({ smallestSurplus, effect }, goal, say) => ({
    title: `Hay margen para apartar ${say.roundedMoney(effect.amount)}`,
    body: `Ya has cobrado, y en cada uno de tus tres últimos meses de sueldo sobraron al menos ${say.roundedMoney(smallestSurplus)}. Pasar ahora ${say.roundedMoney(effect.amount)} al ahorro ${setsAside(effect, goal)}.`,
  }),

  missedContribution: ({ expectedOn, effect }, goal, say) => ({
    title: 'Tu traspaso habitual al ahorro no ha llegado',
    body: `Tras tres seguidos, tocaban unos ${say.roundedMoney(effect.amount)} el ${say.day(expectedOn)}. ${effect.days ? `Saltártelo retrasa ${goal.name} ${dias(effect.days)}.` : `Hacerlo ahora reserva ese dinero para ${goal.name}.`}`,
  }),

  priceRise: ({ subject, before, after, costByDeadline }, goal, say) => ({
    title: `${subjectName(subject, say)} ha subido`,
    body: `Cobró ${say.money(after)}, cuando venía cobrando ${say.money(before)}. Son ${say.roundedMoney(costByDeadline)} más hasta la fecha de ${goal.name}. Quizá convenga preguntar por qué.`,
  }),

  freedMoney: ({ subject, lastCharged, effect }, goal, say) => ({
    title: `${subjectName(subject, say)} ha dejado de cobrar`,
    body: `Su último cargo fue el ${say.day(lastCharged)} y nada lo ha sustituido. Ahorrar ese dinero ${frees(effect, goal, say)}.`,
  }),

  windfall: ({ payer, deposit, excess, effect }, goal, say) => ({
    title: `Han entrado ${say.roundedMoney(excess)} extra`,
    body: `${payer} te pagó ${say.roundedMoney(deposit)}, muy por encima de tu sueldo habitual. Si no tiene ya destino, apartar ${say.roundedMoney(effect.amount)} ${setsAside(effect, goal)}.`,
  }),

  reduceRunway: (
    { category, month, spent, target, daysLeft, leftPerWeek },
    goal,
    say,
  ) => ({
    title: `Quedan ${say.roundedMoney(money(target - spent))} para ${noun(category, say)} en ${say.month(month)}`,
    body: `Has usado ${say.roundedMoney(spent)} de los ${say.roundedMoney(target)} de ${goal.name}, y faltan ${dias(daysLeft)}. Eso deja unos ${say.roundedMoney(leftPerWeek)} a la semana.`,
  }),

  substitution: ({ category, drop, subject, rise, net }, goal, say) => ({
    title: `Menos en ${noun(category, say)}, más ${where(subject, say)}`,
    body: `${goal.name} funciona: gastaste ${say.roundedMoney(drop)} menos de lo habitual en cuatro semanas. Pero gastaste ${say.roundedMoney(rise)} más ${where(subject, say)}, ${net ? `así que el ahorro neto es de ${say.roundedMoney(net)}` : 'lo que anula ese ahorro'}.`,
  }),

  reached(facts, goal, say) {
    const about = say.roundedMoney;
    if (facts.type === 'save') {
      return {
        title: `Has conseguido ${goal.name}`,
        body: `Ya tienes los ${about(facts.target)}${facts.daysEarly > 0 ? `, con ${dias(facts.daysEarly)} de adelanto` : ''}. Cierra la meta cuando vayas a usarlos.`,
      };
    }
    return {
      title: `En ${say.month(facts.month)} cumpliste ${goal.name}`,
      body: `Gastaste ${about(facts.amount)} en ${noun(facts.category, say)}: dentro de tus ${about(facts.target)} y ${about(money(facts.baseline - facts.amount))} menos que al empezar.`,
    };
  },

  suggestion: ({ lever: best, baseline, target }, _goal, say) => ({
    title: `Una meta para probar: menos ${where(best.subject, say)}`,
    body: `Sueles gastar ${say.roundedMoney(baseline)} al mes${best.managed.month ? `, y en ${say.month(best.managed.month)} te bastaron ${say.roundedMoney(best.managed.amount)}` : ''}. Apuntar a ${say.roundedMoney(target)} libera unos ${say.roundedMoney(money(baseline - target))} al mes.`,
  }),

  followUp: ({ subject, followUp }, goal, say) => ({
    title: `${RESULTS[followUp.result]}${followedSubject(subject, followUp, say)}`,
    body: `${outcome(followUp, say)} Es el seguimiento del paso que diste para ${goal.name}.`,
  }),
};
