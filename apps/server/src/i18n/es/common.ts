import type * as en from '../en/common';

export const refusals: typeof en.refusals = {
  invalid: (cause) => `La solicitud no es válida. ${cause}`,
  notFound: 'Eso ya no existe.',
  signedOut: 'Inicia sesión de nuevo para continuar.',
  premiumRequired: 'Esto forma parte de Premium.',
  tooLarge: 'La solicitud es demasiado grande.',
  throttled: (minutes) =>
    `Demasiados intentos. Vuelve a probar en ${minutes} min.`,
  busy: 'Tu cuenta está ocupada con otro cambio. Vuelve a probar en un momento.',
  serverBusy: 'El servidor está ocupado. Vuelve a probar en un momento.',
  tooHeavy:
    'Eso necesita más tiempo o memoria de lo que permite el servidor, así que no se guardó nada. Prueba con un archivo más pequeño o un periodo más corto.',
  pastLimit: {
    rowsPerUpload: (most) =>
      `Cada subida admite como máximo ${most.toLocaleString('es')} filas. Envía menos archivos a la vez.`,
    rows: (most) =>
      `Puedes guardar como máximo ${most.toLocaleString('es')} movimientos. Exporta un periodo más corto o deshaz una subida antigua.`,
    uploadedRows: (most) =>
      `Tus subidas admiten como máximo ${most.toLocaleString('es')} filas, contando las repetidas. Deshaz subidas antiguas que otras más recientes repitan.`,
    accounts: (most) =>
      `Puedes vincular como máximo ${most.toLocaleString('es')} cuentas. Exporta menos o quita las que ya no uses.`,
    years: (most) =>
      `Tu historial puede abarcar como máximo ${most} años. Revisa las fechas y el periodo de este archivo, o deshaz una subida con fechas erróneas.`,
  },
  storageFull: 'El servidor se ha quedado sin espacio. No se guardó nada.',
  storageUnreachable:
    'El servidor no llega a su base de datos. Vuelve a probar en un momento.',
  unexpected:
    'Algo ha fallado por nuestra parte. Vuelve a probar en un momento.',
  unknownTimeZone: 'Elige una zona horaria como Europe/Madrid.',
  unknownCurrency: 'Ninguna de tus cuentas usa esa moneda.',
};
