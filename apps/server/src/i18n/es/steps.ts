import { addDays } from '@finance-habit/core/calendar';
import {
  dueDay,
  gainOf,
  levelOf,
  type Reminder,
  type Step,
} from '@finance-habit/core/insights';
import { money, sumMoney, ZERO } from '@finance-habit/core/money';
import { prose, subjectName } from '../advice';
import type * as en from '../en/steps';
import type { Wording } from '../wording';
import { span, where } from './phrases';

const named = ({ subject }: Step, say: Wording): string =>
  subject ? subjectName(subject, say) : 'esta meta';
const at = ({ subject }: Step, say: Wording): string =>
  subject ? where(subject, say) : '';

function weekly({ habit }: Step, say: Wording): string {
  if (habit?.limitType !== 'count')
    return `${say.roundedMoney(money(habit?.limit ?? 0))} a la semana`;
  return `${habit.limit} ${habit.limit === 1 ? 'compra' : 'compras'} a la semana`;
}

function name(step: Step, say: Wording): string {
  const about = say.roundedMoney;
  switch (step.kind) {
    case 'transfer':
      return `Pasar ${about(step.monthly)}${step.due ? ' al ahorro' : ' al mes al ahorro el día de cobro'}`;
    case 'cap':
      return step.until || (step.habit && step.monthly === 0)
        ? `No pasar de ${weekly(step, say)} ${at(step, say)}`
        : `No pasar de ${about(levelOf(step))} al mes ${at(step, say)}`;
    case 'cancel':
      return `Dar de baja ${named(step, say)}`;
    case 'review':
      return step.subject
        ? `Pedir a ${named(step, say)} el precio anterior`
        : 'Revisar esta meta';
    case 'fees':
      return 'Evitar comisiones';
  }
}

function reminder({ step, amount, goalName }: Reminder, say: Wording): string {
  if (step.kind === 'transfer')
    return `Pasa ${say.roundedMoney(amount)} al ahorro${goalName ? ` para ${goalName}` : ''}`;
  return step.subject ? name(step, say) : `Mira cómo va ${goalName}`;
}

export const steps: typeof en.steps = {
  name,
  reminder,

  detail(step, say) {
    const about = say.roundedMoney;
    switch (step.kind) {
      case 'transfer':
        return prose(
          'Sale de lo que tus meses suelen dejar sin gastar.',
          step.usual > 0 && `Ya apartas ${about(step.usual)} al mes.`,
        );
      case 'cap':
        return `Sueles gastar ${about(step.usual)}.${step.habit ? ` Desde ahora serían unos ${weekly(step, say)}.` : ''}`;
      case 'cancel':
        return `Cobra ${say.money(step.usual)} al mes. Si lo usas, consérvalo.`;
      case 'review':
        return `Subió de ${say.money(levelOf(step))} a ${say.money(step.usual)} al mes.`;
      case 'fees':
        return `Las de usar tu cuenta suman unos ${about(step.monthly)} al mes. Otra cuenta o tarjeta quizá no las cobre.`;
    }
  },

  summary(
    { verdict, category, need, usual, gap, steps: all, isSavedByMoving },
    say,
  ) {
    const about = say.roundedMoney;
    const sum = about(sumMoney(all.map(({ monthly }) => monthly)));
    const start = category
      ? `Sueles gastar ${about(usual)} al mes ${where({ category, merchant: null }, say)} y quieres llegar a ${about(need)}.`
      : `Necesita ${about(need)} al mes y ${usual > 0 ? `sueles ${verdict === 'enough' ? 'ahorrar' : 'apartar'} ${about(usual)}` : 'no sueles apartar nada'}.`;
    if (verdict === 'enough') return `${start} Sigue así.`;
    if (all.length === 0)
      return `${start} No vemos ningún paso que cubra los ${about(gap)} de diferencia.`;
    const these =
      all.length === 1 ? 'Un paso aporta' : `${all.length} pasos aportan`;
    return `${start} La diferencia es de ${about(gap)}. ${these} ${verdict === 'short' ? 'solo ' : ''}${sum} al mes.${isSavedByMoving && all.some(({ subject }) => subject) ? ' Pasa también al ahorro lo que gastes de menos.' : ''}`;
  },

  offer(action, say) {
    if (action.type === 'closeGoal') return 'Cerrar esta meta';
    if (action.type === 'createGoal') return 'Crear esta meta';
    if (action.type === 'retarget')
      return action.targetDate
        ? `Mover la fecha al ${say.dayAndYear(action.targetDate)}`
        : `Apuntar a ${say.roundedMoney(action.targetAmount ?? ZERO)}`;
    const [step, another] = action.steps;
    if (!step || another) return `Empezar estos ${action.steps.length} pasos`;
    if (step.raisedBy)
      return `Sumar ${say.roundedMoney(step.raisedBy)} a mi traspaso mensual`;
    if (step.kind === 'transfer')
      return `Recordarme apartar ${say.roundedMoney(step.monthly)}${step.due ? '' : ' al mes'}`;
    if (step.kind === 'cancel')
      return `Recordarme dar de baja ${named(step, say)}`;
    if (step.kind === 'review') return 'Recordarme revisarlo';
    if (step.kind === 'fees') return 'Llevar la cuenta de mis comisiones';
    if (!step.habit) return name(step, say);
    return `Limitar ${named(step, say)} a ${weekly(step, say)}${step.until ? ` hasta el ${say.day(step.until)}` : ''}`;
  },

  done(action, { on, takings }, say) {
    if (action.type === 'closeGoal') return 'Meta cerrada';
    if (action.type === 'createGoal') return 'Meta creada';
    if (action.type === 'retarget')
      return action.targetDate
        ? `Fecha movida al ${say.dayAndYear(action.targetDate)}`
        : `Objetivo cambiado a ${say.roundedMoney(action.targetAmount ?? ZERO)}`;
    const [step, another] = action.steps;
    if (!step || another) return `${action.steps.length} pasos en marcha`;
    if (step.due)
      return `Recordatorio para el ${say.day(dueDay(step.due, on))}`;
    if (step.kind === 'transfer') return 'Recordatorio para cada día de cobro';
    return step.habit && takings.some(({ habitId }) => habitId)
      ? `Hábito iniciado: como mucho ${weekly(step, say)} ${at(step, say)}`
      : `Paso en marcha: ${name(step, say)}`;
  },

  soFar({ kind }, { range, amount, aim }, say) {
    const about = say.roundedMoney;
    if (kind === 'transfer')
      return `Llevas ${about(amount)} de ${about(aim)} apartados en ${say.month(range.from)}`;
    if (kind === 'cap')
      return `Llevas ${about(amount)} de ${about(aim)}, del ${span(range, say)}`;
    return `${amount > 0 ? `Cobrado: ${say.money(amount)}` : 'Ningún cargo'} en lo que va de ${say.month(range.from)}`;
  },

  outcome(step, followUp, say) {
    const { result, amount, expected, elsewhere, from, date } = followUp;
    const about = say.roundedMoney;
    const days = `Del ${span({ from, to: addDays(date, -1) }, say)}`;
    if (step.kind === 'transfer')
      return `${days} ${amount > 0 ? `apartaste ${about(amount)}` : 'no apartaste'} más de lo habitual. El plan era ${about(expected)}.`;
    if (step.kind === 'cancel' || step.kind === 'review')
      return `En ${say.month(from)} ${amount > 0 ? `cobró ${say.money(amount)}` : 'no cobró nada'}${amount < expected ? `, frente a ${say.money(expected)}` : ''}.`;
    const spent = `${days} ${amount > 0 ? `gastaste ${about(amount)}` : 'no gastaste nada'} ${at(step, say)}`;
    if (result === 'backToUsual' || result === 'noChange')
      return `${spent}, frente a los ${about(expected)} habituales en ese tiempo.`;
    const less = gainOf(followUp);
    const net = money(less - elsewhere);
    return prose(
      `${spent}, ${about(less)} menos de lo habitual en ese tiempo.`,
      10 * elsewhere > less &&
        `El resto del gasto diario subió ${about(elsewhere)}, ${net > 0 ? `así que gastaste ${about(net)} menos en total` : 'lo que anula ese ahorro'}.`,
      result === 'lower' && net > 0 && 'Otro mes dirá si se mantiene.',
    );
  },

  reminderNotice(one, say) {
    const { step, goalName, due } = one;
    const asked = 'Pediste que te lo recordáramos hoy.';
    if (step.kind !== 'transfer')
      return { title: reminder(one, say), body: asked };
    return {
      title: `Toca apartar dinero para ${goalName}`,
      body: step.due
        ? asked
        : `Tu plan tiene un traspaso el ${say.day(due)}, antes de que el mes se lo lleve.`,
    };
  },

  habitName: (subject, say) => `${subjectName(subject, say)} con tope`,
  measuring: 'Te contamos cómo fue cuando haya cerca de un mes de movimientos.',
};
