import { badgeOf } from '@finance-habit/core/achievements';
import type { ReminderPurpose } from '@finance-habit/core/insights';
import type * as en from '../en/notices';

const REMINDERS: Record<ReminderPurpose, string> = {
  transfer: 'Pediste un recordatorio para pasar dinero a tus ahorros.',
  payday: 'Llegó el día de cobro. Pediste una pausa antes de gastar.',
  review: 'Pediste revisar un recibo que ha subido.',
};

export const notices: typeof en.notices = {
  notice(facts, say) {
    switch (facts.about) {
      case 'unusual':
        return {
          title: 'Un cargo inusual',
          body: facts.isNewMerchant
            ? `Hay un primer pago a ${facts.merchantName}.`
            : `Un cargo en ${facts.merchantName} es mayor de lo habitual.`,
        };
      case 'relogin':
        return {
          title: `Vuelve a iniciar sesión en ${facts.institutionName}`,
          body: 'Tus movimientos no se actualizarán hasta entonces.',
        };
      case 'bill':
        return {
          title: 'Se acerca un recibo',
          body: `${facts.merchantName} vence el ${say.day(facts.due)}.`,
        };
      case 'compass':
        return {
          title: 'Este mes viene alto',
          body: 'Vas bastante por encima de lo habitual. Mira cómo recuperar el rumbo.',
        };
      case 'advice':
        return {
          title: facts.goalName ?? 'Un consejo para una meta',
          body: 'Hay un consejo nuevo basado en tus gastos.',
        };
      case 'reminder':
        return { title: facts.goalName, body: REMINDERS[facts.purpose] };
      case 'update':
        return {
          title: `Toca actualizar ${facts.accountName}`,
          body: `Sus extractos llegan hasta el ${say.day(facts.through)}. Añade uno más reciente para ver cómo vas.`,
        };
      case 'weekly':
        return {
          title: 'El resumen de tu semana',
          body: 'Mira qué funciona y qué puedes ajustar.',
        };
      case 'badge': {
        const { family, tier } = badgeOf(facts.code);
        const { title, claim } = say.texts.achievements.families[family];
        return { title: `Nueva insignia: ${title}`, body: claim(tier) };
      }
    }
  },
};
