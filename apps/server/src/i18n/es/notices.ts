import { badgeOf } from '@finance-habit/core/achievements';
import { wordCard } from '../advice';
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
        return facts.others
          ? {
              title: `Se acercan ${facts.others + 1} recibos`,
              body: `Vencen el ${say.day(facts.due)}, y el mayor es ${facts.merchantName}.`,
            }
          : {
              title: 'Se acerca un recibo',
              body: `${facts.merchantName} vence el ${say.day(facts.due)}.`,
            };
      case 'cash':
        return {
          title: 'Podrías no llegar al día de cobro',
          body: `Los recibos y tu gasto habitual bajarían demasiado tu saldo antes del ${say.day(facts.payday)}.`,
        };
      case 'compass':
        return {
          title: 'Este mes viene alto',
          body: 'Vas bastante por encima de lo habitual. Mira cómo recuperar el rumbo.',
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
