import { prose, subjectName } from '../advice';
import type * as en from '../en/insights';
import { goalCards } from './goalCards';
import { newsCards } from './newsCards';
import { noun } from './phrases';

const NAMES: Record<string, string> = {
  plan: 'Planes',
  step: 'Un paso de un plan',
  slipping: 'Retrasos',
  ahead: 'Adelantos',
  monthResult: 'Resultados del mes',
  reduceRunway: 'Lo que queda este mes',
  reached: 'Objetivos cumplidos',
  followUp: 'Seguimientos',
  suggestion: 'Ideas de metas',
  windfall: 'Ingresos extra',
  missedContribution: 'Traspasos que faltan',
  payChange: 'Cambios de sueldo',
  billChange: 'Cambios en recibos',
  categoryRise: 'Gasto al alza',
  driftingMerchant: 'Gasto al alza',
  weeklyWatch: 'Gasto al alza',
  weeklyWin: 'Logros de la semana',
  weeklyMove: 'Ideas de la semana',
  realityCheck: 'Un objetivo exigente',
  bestLever: 'Margen para gastar menos',
  moreVisits: 'Más compras de lo habitual',
  biggerTickets: 'Compras más caras',
  costlyDay: 'Un día caro de la semana',
  paydaySurge: 'Gasto después de cobrar',
  roomToSave: 'Margen para ahorrar',
  substitution: 'Gasto que cambia de sitio',
  retired: 'Consejos anteriores',
};

export const insights: typeof en.insights = {
  cards: {
    ...goalCards,
    ...newsCards,
    retired: ({ was, subject, amount }, say) => ({
      title: `${NAMES[was]}${subject ? `: ${subjectName(subject, say)}` : ''}`,
      body: prose(
        `Es un consejo anterior${say.goal ? ` para ${say.goal}` : ''}, sobre ${say.roundedMoney(amount)}.`,
        '«¿Por qué?» abre sus movimientos.',
      ),
      notice: '',
    }),
  },
  lesson({ type, rule, subject, until }, say) {
    const name = subject && subjectName(subject, say);
    if (type === 'essential' && name)
      return {
        title: `Gasto esencial: ${name}`,
        body: 'Nunca te proponemos recortarlo.',
      };
    const title = name ? `${NAMES[rule]}: ${name}` : `${NAMES[rule]}`;
    if (until)
      return {
        title,
        body: `En pausa hasta el ${say.day(until)}, tras tres descartes.`,
      };
    if (rule === 'step')
      return { title, body: 'Queda fuera, porque lo cambiaste.' };
    return {
      title,
      body:
        type === 'more'
          ? 'Tiene más prioridad, porque lo pusiste en práctica.'
          : 'Aparece menos, porque lo descartaste.',
    };
  },
  largest: ([first, second], say) =>
    first && second
      ? `Sus dos pagos mayores fueron de ${say.roundedMoney(first.amount)}${first.name === second.name ? '' : ` a ${first.name}`} y ${say.roundedMoney(second.amount)} a ${second.name}.`
      : first
        ? `Su mayor pago fue de ${say.roundedMoney(first.amount)} a ${first.name}.`
        : '',
  before: ({ date, level }, category, say) =>
    `Cuando te avisamos el ${say.day(date)}, 30 días de ${noun(category, say)} sumaban ${say.roundedMoney(level)}.`,
  expired: 'Este consejo ya no se aplica.',
  tooLateToUndo:
    'Fue hace más de dos semanas, o ha cambiado desde entonces. Edita la meta o el hábito.',
};
