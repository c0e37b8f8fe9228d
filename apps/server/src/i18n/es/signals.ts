import { daysBetween } from '@finance-habit/core/calendar';
import { SUMMARY_DAYS } from '@finance-habit/core/insights/plain';
import { money } from '@finance-habit/core/money';
import type * as en from '../en/signals';

export const signals: typeof en.signals = {
  card(facts, say) {
    const about = say.roundedMoney;
    switch (facts.rule) {
      case 'summary': {
        const { count, from, to, spent, largest, unsorted } = facts;
        const read = `Leímos ${say.number(count)} ${count === 1 ? 'movimiento' : 'movimientos'} del ${say.dayAndYear(from)} al ${say.dayAndYear(to)}.`;
        const most = largest
          ? `, con ${about(largest.spent)} en ${say.category(largest.category)}`
          : '';
        const toSort = unsorted
          ? ` Quedan ${about(unsorted)} sin categoría: toca «¿Por qué?» para clasificarlos.`
          : '';
        return {
          title: 'Tu historial ya está aquí',
          body: `${read} El gasto de ${daysBetween(from, to) < SUMMARY_DAYS ? 'ese periodo' : 'sus últimos 30 días'} suma ${about(spent)}${most}.${toSort}`,
        };
      }
      case 'unusualCharge': {
        const { merchantName, amount, date, usual } = facts;
        const paid = `Pagaste ${say.money(amount)} el ${say.day(date)}.`;
        return facts.reason === 'large'
          ? {
              title: `Más de lo habitual en ${merchantName}`,
              body: `${paid} Un cargo típico allí es de ${say.money(usual)}.`,
            }
          : {
              title: `Primer pago a ${merchantName}`,
              body: `${paid} Si no lo reconoces, consulta con tu banco.`,
            };
      }
      case 'driftingMerchant':
        return {
          title: `Más gasto en ${facts.merchantName}`,
          body: `${facts.charges} cargos suman ${about(facts.recent)} en los últimos 30 días. Antes, un mes rondaba los ${about(facts.priorAverage)}.`,
        };
      case 'categoryRise':
        return {
          title: `${say.category(facts.category)}: ${about(money(facts.spent - facts.usual))} más de lo habitual`,
          body: `${facts.purchases} movimientos suman ${about(facts.spent)} hasta el ${say.day(facts.through)}. A esa altura del mes sueles llevar ${about(facts.usual)}.`,
        };
      case 'weeklyWin':
        return {
          title: `Menos en ${say.category(facts.category)}`,
          body: `Gastaste ${about(facts.recent)} en los últimos 30 días, ${about(money(facts.average - facts.recent))} menos que en tu mes habitual.`,
        };
      case 'weeklyWatch':
        return {
          title: `Sube ${facts.merchantName}`,
          body: `Suma ${about(facts.recent)} en los últimos 30 días, frente a unos ${about(facts.priorAverage)} al mes.`,
        };
      case 'weeklyMove':
        return {
          title: `Prueba un ${facts.percent} % menos en ${say.category(facts.category)}`,
          body: `Liberarías unos ${about(facts.monthlySaving)} al mes de tus ${about(facts.average)} habituales.`,
        };
    }
  },
};
