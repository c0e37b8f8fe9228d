import {
  dueDay,
  type GoalRuleName,
  type HabitAction,
} from '@finance-habit/core/insights';
import { money } from '@finance-habit/core/money';
import { subjectName } from '../advice';
import type * as en from '../en/insights';
import type { Wording } from '../wording';
import { cards, lever, outcome, where } from './goalCards';

const RULE_NAMES: Record<GoalRuleName, string> = {
  realityCheck: 'Metas muy exigentes',
  slipping: 'Retrasos',
  ahead: 'Adelantos',
  bestLever: 'Meses en que gastaste menos',
  moreVisits: 'Más compras de lo habitual',
  biggerTickets: 'Compras más caras',
  costlyDay: 'Días caros de la semana',
  paydaySurge: 'Gasto después de cobrar',
  roomToSave: 'Margen para ahorrar',
  missedContribution: 'Traspasos que faltan',
  priceRise: 'Subidas de precio',
  freedMoney: 'Suscripciones terminadas',
  windfall: 'Ingresos extra',
  reduceRunway: 'Lo que queda este mes',
  substitution: 'Gasto que cambia de sitio',
  reached: 'Objetivos cumplidos',
  suggestion: 'Ideas de metas',
  followUp: 'Seguimientos',
};

function cap({ limitType, limit }: HabitAction, say: Wording): string {
  return limitType === 'count'
    ? `${limit} ${limit === 1 ? 'compra' : 'compras'} a la semana`
    : `${say.roundedMoney(money(limit))} a la semana`;
}

export const insights: typeof en.insights = {
  cards,
  lever,
  outcome,
  offer(action, say) {
    switch (action.type) {
      case 'habit':
        return `Limitar ${subjectName(action.subject, say)} a ${cap(action, say)}`;
      case 'retarget':
        return action.targetAmount === undefined
          ? `Mover la fecha al ${say.dayAndYear(action.targetDate)}`
          : `Apuntar a ${say.roundedMoney(action.targetAmount)}`;
      case 'closeGoal':
        return 'Cerrar esta meta';
      case 'createGoal':
        return 'Crear esta meta';
      case 'reminder':
        if (action.purpose === 'transfer')
          return `Recordarme apartar ${say.roundedMoney(action.amount)}`;
        if (action.purpose === 'payday') return 'Recordármelo al cobrar';
        return action.merchantName
          ? 'Recordarme revisarlo'
          : 'Recordármelo en una semana';
    }
  },
  done(action, acceptedOn, say) {
    switch (action.type) {
      case 'habit':
        return `Hábito iniciado: como mucho ${cap(action, say)} ${where(action.subject, say)}`;
      case 'retarget':
        return action.targetAmount === undefined
          ? `Fecha movida al ${say.dayAndYear(action.targetDate)}`
          : `Objetivo cambiado a ${say.roundedMoney(action.targetAmount)}`;
      case 'closeGoal':
        return 'Meta cerrada';
      case 'createGoal':
        return 'Meta creada';
      case 'reminder': {
        const set = `Recordatorio para el ${say.day(dueDay(action, acceptedOn))}`;
        if (action.purpose === 'transfer')
          return `${set}: apartar ${say.roundedMoney(action.amount)}`;
        if (action.purpose === 'payday') return `${set}: día de cobro`;
        return `${set}: revisar ${action.merchantName ?? 'esta meta'}`;
      }
    }
  },
  reminder({ purpose, amount, goalName, merchantName }, say) {
    if (purpose === 'transfer')
      return `Pasa ${say.roundedMoney(amount)} al ahorro para ${goalName}`;
    if (purpose === 'payday')
      return `Día de cobro: tres días tranquilos por ${goalName}`;
    return merchantName
      ? `Revisa ${merchantName}, ahora a ${say.money(amount)}`
      : `Mira cómo va ${goalName}`;
  },
  lesson({ type, rule, subject, until }, say) {
    const name = subject && subjectName(subject, say);
    if (type === 'essential' && name) {
      return {
        title: `Gasto esencial: ${name}`,
        body: 'Nunca te proponemos recortarlo.',
      };
    }
    const title = name ? `${RULE_NAMES[rule]}: ${name}` : RULE_NAMES[rule];
    if (until)
      return {
        title,
        body: `En pausa hasta el ${say.day(until)}, tras tres descartes.`,
      };
    return {
      title,
      body:
        type === 'more'
          ? 'Tiene más prioridad, porque lo pusiste en práctica.'
          : 'Aparece menos, porque lo descartaste.',
    };
  },
  habitName: (subject, say) => `${subjectName(subject, say)} con tope`,
  measuring: 'Te contamos cómo fue cuando haya 28 días de movimientos.',
  expired: 'Este consejo ya no se aplica.',
};
