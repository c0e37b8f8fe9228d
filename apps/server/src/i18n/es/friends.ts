import { FRIEND_CODE_LENGTH } from '@finance-habit/core/personality';
import type * as en from '../en/friends';

export const friends: typeof en.friends = {
  malformed: `Un código de amistad tiene ${FRIEND_CODE_LENGTH} letras y cifras.`,
  own: 'Ese es tu propio código. Escribe el de la otra persona.',
  unknown: 'Nadie tiene ese código. Compruébalo con la otra persona.',
  tooMany: (most) =>
    `Tienes ${most} amistades y solicitudes. Quita una para añadir otra.`,
};
