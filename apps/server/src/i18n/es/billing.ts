import type * as en from '../en/billing';

export const billing: typeof en.billing = {
  trialUsed: 'Esta cuenta ya ha disfrutado de su prueba gratuita.',
  notForSale:
    'En este servidor no se puede comprar Premium. No se ha cobrado nada y tu plan sigue igual.',
};
