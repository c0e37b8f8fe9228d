import { daysBetween, lengthOf } from '@finance-habit/core/calendar';
import {
  isNeededBill,
  SUMMARY_DAYS,
  type Trend,
} from '@finance-habit/core/insights';
import { money, roundMoney } from '@finance-habit/core/money';
import {
  listOf,
  prose,
  subjectName,
  type CardWords,
  type Voice,
} from '../advice';
import type * as en from '../en/newsCards';
import { gain, loss, noun, span, where } from './phrases';
import { steps } from './steps';

function rise(
  { subject, range, spent, usual, purchases }: Trend,
  say: Voice,
): CardWords {
  const what = subject.category === 'cash' ? 'retiradas' : 'compras';
  return {
    title: `Más gasto ${where(subject, say)} últimamente`,
    body: prose(
      `Del ${span(range, say)}, ${purchases} ${what} sumaron ${say.roundedMoney(spent)}. ${subject.merchant ? 'En los 90 días anteriores, un mes eran' : lengthOf(range) < 30 ? 'Esos días suelen ser' : 'Un mes habitual son'} ${say.roundedMoney(usual)}.`,
      loss('Si sigue así, la diferencia', say),
    ),
    notice: `${purchases} ${what} en 30 días superan con mucho tu mes habitual.`,
  };
}

export const newsCards: typeof en.newsCards = {
  summary({ count, from, to, spent, largest, unsorted }, say) {
    const about = say.roundedMoney;
    const most = largest
      ? `, con ${about(largest.spent)} en ${say.category(largest.category)}`
      : '';
    return {
      title: 'Tu historial ya está aquí',
      body: prose(
        `Leímos ${say.number(count)} ${count === 1 ? 'movimiento' : 'movimientos'} del ${say.dayAndYear(from)} al ${say.dayAndYear(to)}.`,
        `El gasto de ${daysBetween(from, to) < SUMMARY_DAYS ? 'ese periodo' : 'sus últimos 30 días'} suma ${about(spent)}${most}.`,
        !!unsorted &&
          `Quedan ${about(unsorted)} sin categoría: toca «¿Por qué?» para clasificarlos.`,
      ),
      notice: '',
    };
  },

  unusualCharge({ reason, merchantName, amount, date, usual, percent }, say) {
    const paid = `Pagaste ${say.money(amount)} el ${say.day(date)}.`;
    if (reason === 'large')
      return {
        title: `Más de lo habitual en ${merchantName}`,
        body: `${paid} Un cargo típico allí es de ${say.money(usual)}.`,
        notice: `El cargo del ${say.day(date)} supera el triple de uno típico.`,
      };
    return {
      title: `Primer pago a ${merchantName}`,
      body: prose(
        paid,
        !!percent && `Es el ${percent} % de un mes habitual.`,
        (percent ?? 0) >= 10 &&
          'Si fue algo puntual, márcalo así y tu mes habitual no lo contará.',
      ),
      notice: `Salió el ${say.day(date)}, y para ti es un importe alto.`,
    };
  },

  categoryRise: rise,
  driftingMerchant: rise,
  weeklyWatch: rise,

  weeklyWin: ({ subject, range, spent, usual }, say) => ({
    title: `Menos ${where(subject, say)}`,
    body: prose(
      `Del ${span(range, say)} ${spent > 0 ? `gastaste ${say.roundedMoney(spent)}` : 'no gastaste nada'}, frente a un mes habitual de ${say.roundedMoney(usual)}.`,
      gain('Si la mantienes y la ahorras, la diferencia', say),
    ),
    notice: `Los 30 días hasta el ${say.day(range.to)} quedaron muy por debajo de tu mes habitual.`,
  }),

  weeklyMove({ step, range, was }, say) {
    const about = say.roundedMoney;
    const subject = step.subject ?? { category: 'other', merchant: null };
    const percent = Math.round((100 * step.monthly) / step.usual);
    const year = about(roundMoney(step.monthly * 12));
    const means = prose(
      !!was && `La última vez que lo propusimos, un mes eran ${about(was)}.`,
      gain('Ahorrarlo', say),
    );
    if (step.kind === 'cap')
      return {
        title: `Prueba a gastar algo menos ${where(subject, say)}`,
        body: prose(
          `Del ${span(range, say)} rondó los ${about(step.usual)} al mes. Un ${percent} % menos libera ${year} al año.`,
          means,
        ),
        notice: `Es uno de tus gastos más constantes, y un ${percent} % menos se nota en un año.`,
      };
    return {
      title:
        step.kind === 'cancel'
          ? `¿Sigues usando ${subjectName(subject, say)}?`
          : steps.name(step, say),
      body: prose(steps.detail(step, say), `Son ${year} al año.`, means),
      notice: 'Vuelve cada mes, así que en un año se nota.',
    };
  },

  payChange({ change, payer, since, before, after, each = after }, say) {
    const about = say.roundedMoney;
    const way = after > before ? 'más' : 'menos';
    const means =
      after > before
        ? gain('Ahorrar la mitad de la subida', say)
        : loss('Si el gasto no baja, eso', say);
    if (change === 'stopped')
      return {
        title: `No ha llegado el sueldo de ${payer}`,
        body: prose(
          `Solían entrar unos ${about(before)} al mes, y el siguiente tocaba el ${say.day(since)}. Si ahora llega a otra cuenta, añádela.`,
          !!say.goal &&
            `Si ha terminado, ${say.goal} puede esperar: puedes mover su fecha.`,
        ),
        notice: `Tocaba el ${say.day(since)}.`,
      };
    if (change === 'newPayer')
      return {
        title: `Tu sueldo ahora viene de ${payer}`,
        body: prose(
          `Desde el ${say.day(since)} ronda los ${about(after)} al mes, y antes eran ${about(before)}.`,
          means,
        ),
        notice: `Empezó el ${say.day(since)}.`,
      };
    return {
      title: change === 'rose' ? 'Tu sueldo ha subido' : 'Tu sueldo ha bajado',
      body: prose(
        `Desde el ${say.day(since)}, ${payer} paga ${about(each)} cada vez. Son ${about(money(Math.abs(after - before)))} ${way} al mes.`,
        means,
      ),
      notice: `${payer} ha pagado ${way} dos veces seguidas, desde el ${say.day(since)}.`,
    };
  },

  billChange({ change, subject, since, before, after, replaces }, say) {
    const [name, day] = [subjectName(subject, say), say.day(since)];
    const isMore = after > before;
    const means = isMore ? loss('Eso', say) : gain('Ahorrarlo', say);
    const difference =
      after !== before &&
      `Son ${say.roundedMoney(money(Math.abs(after - before) * 12))} ${isMore ? 'más' : 'menos'} al año.`;
    if (change === 'ended')
      return {
        title: `${name} ha dejado de cobrar`,
        body: prose(
          `Sus últimos ${say.money(before)} salieron el ${day}, y faltan dos cargos desde entonces.`,
          isNeededBill(subject)
            ? 'Si no lo diste de baja, comprueba que se sigue pagando.'
            : difference,
          means,
        ),
        notice: `Su último cargo fue el ${day}.`,
      };
    if (change === 'began')
      return {
        title: replaces
          ? `${name} sustituye a ${replaces}`
          : `Un recibo mensual nuevo: ${name}`,
        body: prose(
          `Empezó el ${day} y son ${say.money(after)} al mes${replaces ? `, frente a ${say.money(before)} de ${replaces}` : ''}.`,
          difference,
          means,
        ),
        notice: `Cobra cada mes desde el ${day}.`,
      };
    return {
      title: `${name} ha ${isMore ? 'subido' : 'bajado'}`,
      body: prose(
        `Desde el ${day} cobra ${say.money(after)} al mes, y antes eran ${say.money(before)}.`,
        difference,
        means,
      ),
      notice: `Ha cobrado el precio nuevo dos veces, desde el ${day}.`,
    };
  },

  newNormal: ({ subject, range, before, after }, say) => ({
    title: `Tres meses gastando ${after > before ? 'más' : 'menos'} ${where(subject, say)}`,
    body: prose(
      `Del ${span(range, say)} la media fue de ${say.roundedMoney(after)} al mes, frente a ${say.roundedMoney(before)} antes.`,
      `En un año son ${say.roundedMoney(money(Math.abs(after - before) * 12))} ${after > before ? 'más' : 'menos'}.`,
      after > before ? loss('Eso', say) : gain('Ahorrarlo', say),
    ),
    notice: `Cada mes desde ${say.month(range.from)} ha quedado muy por ${after > before ? 'encima' : 'debajo'} de los anteriores.`,
  }),

  billsYear({ on, count, before, after, movers }, say) {
    const way = after > before ? 'más' : 'menos';
    const parts = movers.map(
      ({ category, amount }) =>
        `${say.roundedMoney(money(Math.abs(amount)))} ${way} en ${category === 'other' ? 'recibos sin categoría' : noun(category, say)}`,
    );
    return {
      title: `Tus recibos cuestan ${way} que hace un año`,
      body: `El ${say.day(on)}, ${count} recibos mensuales sumaban ${say.roundedMoney(after)} sin contar impuestos, frente a ${say.roundedMoney(before)} entonces. Lo que más cambió: ${listOf(parts, say)}.`,
      notice: `Hemos sumado los ${count}. Mira cuáles cambiaron más.`,
    };
  },

  trip: ({ range, spent, fees, largest }, say) => ({
    title: `Lo que costó el viaje de ${say.month(range.from)}`,
    body: prose(
      `Del ${span(range, say)}, los viajes y los sitios nuevos para ti sumaron ${say.roundedMoney(spent)}. Lo mayor fueron ${say.roundedMoney(largest.amount)} a ${largest.name}.`,
      100 * fees >= spent &&
        `${say.roundedMoney(fees)} fueron comisiones, que algunas tarjetas no cobran.`,
      loss('Eso', say, 'aún necesita'),
    ),
    notice: `Hemos sumado del ${span(range, say)}, que parecen días fuera de casa.`,
  }),
};
