import { addDays, addMonths } from '@finance-habit/core/calendar';
import {
  categorySubject,
  gainOf,
  wentWell,
  type FollowUp,
  type Step,
} from '@finance-habit/core/insights';
import { money, roundMoney } from '@finance-habit/core/money';
import { listOf, lowerFirst, prose, subjectName } from '../advice';
import type * as en from '../en/goalCards';
import type { Wording } from '../wording';
import {
  capitalised,
  duration,
  gain,
  loss,
  noun,
  span,
  where,
} from './phrases';
import { steps } from './steps';

const NEWS: Record<FollowUp['result'], string> = {
  clearChange: 'quedó claramente por debajo de lo habitual',
  lower: 'quedó por debajo de lo habitual',
  backToUsual: 'costó más o menos lo de antes',
  noChange: 'costó más que antes',
  moved: 'apartaste todo lo previsto',
  notMoved: 'apartaste menos de lo previsto',
};

function verdictOn(step: Step, followUp: FollowUp, say: Wording): string {
  const { result, elsewhere } = followUp;
  const isLower = wentWell(followUp);
  if (!step.subject)
    return isLower ? 'Tu ahorro extra llegó' : 'Tu ahorro extra se quedó corto';
  const [at, name] = [where(step.subject, say), subjectName(step.subject, say)];
  if (step.kind === 'cancel')
    return isLower ? `${name} ya no cobra` : `${name} sigue cobrando`;
  if (step.kind === 'review')
    return isLower ? `${name} ha bajado` : `${name} no ha bajado`;
  if (isLower && elsewhere >= gainOf(followUp))
    return `Menos ${at}, pero más en otras cosas`;
  if (isLower)
    return result === 'lower' ? `Baja el gasto ${at}` : `Un cambio claro ${at}`;
  return result === 'backToUsual' && step.monthly === 0
    ? `De vuelta a lo habitual ${at}`
    : `Aún sin cambios ${at}`;
}

export const goalCards: typeof en.goalCards = {
  plan(facts, say) {
    const { verdict, works } = facts;
    const list = listOf(
      facts.steps.map((step) => lowerFirst(steps.name(step, say))),
      say,
    );
    const summary = steps.summary(facts, say);
    if (verdict === 'enough')
      return {
        title: `${say.goal} no necesita cambios`,
        body: summary,
        notice: 'Tus meses habituales bastan para llegar.',
      };
    if (verdict === 'closes')
      return {
        title: `Tu plan para ${say.goal}`,
        body: `${summary} Qué hacer: ${list}.`,
        notice: 'Sus pasos cubren la diferencia y salen de tus propios meses.',
      };
    const ways = [
      works.targetDate && `llegarías en ${say.monthAndYear(works.targetDate)}`,
      works.targetAmount &&
        `un objetivo de ${say.roundedMoney(works.targetAmount)} está a tu alcance`,
    ].filter(Boolean);
    return {
      title: `${say.goal} pide más de lo que dan tus meses`,
      body: prose(
        summary,
        ways.length > 0 && `Según tus propios meses, ${ways.join(', o ')}.`,
      ),
      notice: 'Funcionaría con otra fecha o un objetivo más cercano.',
    };
  },

  slipping: ({ on, amount, gap, need, planned, cause }, say) => ({
    title: `${say.goal} se ha retrasado`,
    body: prose(
      `El ${say.day(on)} llevaba ${say.roundedMoney(money(Math.max(0, amount)))}, ${say.roundedMoney(gap)} menos de lo previsto en tu último cobro.`,
      cause &&
        `La retrasó un pago de ${say.roundedMoney(cause.amount)} a ${cause.name}.`,
      `Ahora necesita ${say.roundedMoney(need)} al mes, en vez de ${say.roundedMoney(planned)}.`,
    ),
    notice:
      'Le falta casi un mes de ahorro, o más. Su plan muestra cómo recuperarlo.',
  }),

  ahead({ news, on, amount, lead, need }, say) {
    const [title, notice] = {
      back: ['recupera el ritmo', 'Has cubierto la diferencia.'],
      ahead: [
        'va muy por delante',
        'Llevas dos meses de ahorro de ventaja, o más.',
      ],
      steady: [
        'mantiene el ritmo',
        `El ${say.day(on)} llevaba todo lo que pide su fecha.`,
      ],
    }[news] as [string, string];
    return {
      title: `${say.goal} ${title}`,
      body: `El ${say.day(on)} llevaba ${say.roundedMoney(amount)}, ${say.roundedMoney(lead)} más de lo previsto. Desde ahora bastan ${say.roundedMoney(need)} al mes.`,
      notice,
    };
  },

  monthResult(
    { category, month, spent, target, previous, run, main, spentLess },
    say,
  ) {
    const about = say.roundedMoney;
    const name = say.month(month);
    const came = `En ${name} gastaste ${about(spent)} en ${noun(category, say)}`;
    const after =
      previous === null
        ? ''
        : `, tras ${about(previous)} en ${say.month(addMonths(month, -1))}`;
    if (spent <= target)
      return {
        title:
          run > 1
            ? `Con ${name} van ${run} meses cumpliendo ${say.goal}`
            : `${capitalised(name)} cumplió el objetivo de ${say.goal}`,
        body: prose(
          `${came}, dentro de tus ${about(target)}${after}.`,
          spentLess > 0 &&
            previous !== null &&
            `Desde que creaste la meta has gastado ${about(spentLess)} menos de lo que solías.`,
        ),
        notice: `El gasto en ${noun(category, say)} quedó dentro de tu objetivo en ${name}.`,
      };
    const isCloser =
      previous !== null &&
      run > 1 &&
      spent < previous &&
      2 * spent < 3 * target;
    return {
      title: `${capitalised(name)} ${isCloser ? 'se acercó al' : 'superó el'} objetivo de ${say.goal}`,
      body: prose(
        `${came}, ${about(money(spent - target))} por encima de tus ${about(target)}${after}.`,
        main &&
          `${main.amount === spent ? 'Todo fue' : `${about(main.amount)} fueron`} a ${main.name}, en ${main.purchases === 1 ? 'una compra' : `${main.purchases} compras`}.`,
      ),
      notice: `El gasto en ${noun(category, say)} cerró ${name} por encima de tu objetivo. Mira por qué.`,
    };
  },

  reduceRunway: ({ category, through, spent, target, daysLeft }, say) => ({
    title: `Queda poco para ${noun(category, say)} en ${say.month(through)}`,
    body: `Hasta el ${say.day(through)} habías usado ${say.roundedMoney(spent)} de los ${say.roundedMoney(target)} de ${say.goal}. Quedan ${say.roundedMoney(money(target - spent))} para los últimos ${daysLeft} días.`,
    notice: `Con ${daysLeft} días tranquilos, ${say.goal} cumple su objetivo.`,
  }),

  reached(facts, say) {
    const about = say.roundedMoney;
    const title = `Has logrado ${say.goal}`;
    if (facts.type === 'reduce')
      return {
        title,
        body: `En ${say.month(facts.on)} gastaste ${about(facts.spent)} en ${noun(facts.category, say)}, dentro de tus ${about(facts.target)}. Al empezar, un mes eran ${about(facts.baseline)}.`,
        notice: `${capitalised(say.month(facts.on))} lo decidía, y quedó dentro de tu objetivo.`,
      };
    const { target, putAway, daysEarly, on } = facts;
    const early =
      daysEarly > 0 ? `, ${duration(daysEarly)} antes de tiempo` : '';
    return {
      title,
      body: prose(
        `El ${say.day(on)} ya tenías los ${about(target)}${early}.`,
        putAway < target &&
          `${putAway > 0 ? `Apartaste ${about(putAway)}, y el resto es` : 'Es'} dinero que entró y no se gastó.`,
      ),
      notice: `Ya está todo${early}.`,
    };
  },

  followUp: ({ step, followUp }, say) => ({
    title: verdictOn(step, followUp, say),
    body: prose(
      steps.outcome(step, followUp, say),
      say.goal && `Es un paso que diste por ${say.goal}.`,
    ),
    notice: `Del ${span({ from: followUp.from, to: addDays(followUp.date, -1) }, say)} ${NEWS[followUp.result]}.`,
  }),

  suggestion: ({ category, baseline, target }, say) => ({
    title: `Una meta para probar: menos ${where(categorySubject(category), say)}`,
    body: `La media de tus últimos meses completos es de ${say.roundedMoney(baseline)}. Bajar a ${say.roundedMoney(target)} al mes libera unos ${say.roundedMoney(roundMoney((baseline - target) * 12))} al año.`,
    notice: 'Sale de tus propios meses.',
  }),

  windfall: ({ payer, date, deposit, toSave }, say) => ({
    title: `Llegó un ingreso grande de ${payer}`,
    body: prose(
      `Fueron ${say.roundedMoney(deposit)} el ${say.day(date)}, bastante más que tu sueldo habitual.`,
      gain(
        `Si no tiene ya destino, apartar ${say.roundedMoney(toSave)}`,
        say,
        'aún necesita',
      ) || `Una parte podría ir a ${say.goal}.`,
    ),
    notice: `Una parte podría ir a ${say.goal}.`,
  }),

  missedContribution: ({ name, due, amount }, say) => ({
    title: 'Tu traspaso habitual al ahorro no ha llegado',
    body: prose(
      `Tras tres mensuales (${name}), tocaban ${say.roundedMoney(amount)} el ${say.day(due)}.`,
      loss('Saltarlo', say, 'aún necesita') || `Cuenta para ${say.goal}.`,
    ),
    notice: `Tocaba el ${say.day(due)}, y ${say.goal} cuenta con él.`,
  }),

  step: ({ step }, say) => ({
    title: steps.name(step, say),
    body: `${steps.detail(step, say)} De tu plan para ${say.goal}.`,
    notice: '',
  }),
};
