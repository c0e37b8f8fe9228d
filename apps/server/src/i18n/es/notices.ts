import { badgeOf } from '@finance-habit/core/achievements';
import { wordCard } from '../advice';
import { subjectOf } from '../cause';
import type * as en from '../en/notices';

export const notices: typeof en.notices = {
  notice(facts, say) {
    switch (facts.about) {
      case 'card': {
        const { title, notice: body } = wordCard(facts.card, say);
        return { title, body };
      }
      case 'relogin':
        return {
          title: `Vuelve a iniciar sesión en ${facts.institutionName}`,
          body: 'Tus movimientos no se actualizarán hasta entonces.',
        };
      case 'bill':
        return {
          title: `Se acerca el pago a ${facts.merchantName}`,
          body: `Vence el ${say.day(facts.due)}${['', ', con otro recibo menor'][facts.others] ?? `, con ${facts.others} recibos menores`}.`,
        };
      case 'cash':
        return {
          title: 'Podrías no llegar al día de cobro',
          body: `Los recibos y tu gasto habitual bajarían demasiado tu saldo antes del ${say.day(facts.payday)}.`,
        };
      case 'compass':
        return {
          title: `El mes de ${say.month(facts.month)} viene alto`,
          body: `${facts.cause ? `Lo que más pesa: ${subjectOf(facts.cause, say)}` : 'Vas bastante por encima de lo habitual'}. Mira qué ayudaría.`,
        };
      case 'reminder':
        return say.texts.steps.reminderNotice(facts.reminder, say);
      case 'update':
        return {
          title: `Toca actualizar ${facts.accountName}`,
          body: `Sus extractos llegan hasta el ${say.day(facts.through)}. Añade uno más reciente para ver cómo vas.`,
        };
      case 'badge': {
        const { family, tier } = badgeOf(facts.code);
        const { title, claim } = say.texts.achievements.families[family];
        return { title: `Nueva insignia: ${title}`, body: claim(tier) };
      }
    }
  },
};
