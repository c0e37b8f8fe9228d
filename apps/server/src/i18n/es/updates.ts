import type * as en from '../en/updates';

export const updates: typeof en.updates = {
  tooManyKeys: (most) => `Ya tienes ${most} claves de envío. Revoca una antes.`,
  keyEnded:
    'Esta clave de envío no funciona. Puede que se revocara o que caducara al cambiar la contraseña. Crea otra en Ajustes.',
  noFiles: 'Envía cada extracto como una parte multipart llamada «file».',
  unreadable: (fileName, cause) => `${fileName}: ${cause}`,
  tooManyWaiting:
    'Hay demasiados extractos esperando respuesta. Responde o descarta alguno en la app y vuelve a enviar este.',
  firstMonth: (month, spent) => ({
    headline: `Tu primer mes completo: ${month}`,
    reason: `Sumó ${spent}. La brújula mide a partir de aquí.`,
  }),
  noLongerWaiting: 'Este extracto ya no está en espera. Vuelve a enviarlo.',
};
