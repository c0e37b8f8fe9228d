import type * as en from '../en/updates';

export const updates: typeof en.updates = {
  title: 'Actualizar',
  invitation: {
    title: 'Pon tu mes al día',
    body: 'Descarga tu último extracto y elígelo aquí, o compártelo con esta app.',
  },
  choose: 'Elegir un extracto',
  chooseAnother: 'Elegir otro',
  ends: 'Con datos hasta',
  overlap: 'Los extractos pueden solaparse. Nada se cuenta dos veces.',
  sending: 'Enviando',
  reading: 'Leyendo tu extracto',
  consent: '¿Añadir esto a tus cuentas?',
  send: 'Añadirlo',
  notSent: 'Aún sin enviar',
  refused: 'No se añadió nada',
  nothingNew: {
    title: 'Nada nuevo',
    body: 'Ya tenías todo lo que trae ese extracto.',
  },
  waiting: {
    title: (count) =>
      count === 1
        ? 'Un extracto espera tu respuesta'
        : `${count} extractos esperan tu respuesta`,
    body: 'No se cuenta nada hasta que le eches un vistazo.',
    open: 'Abrir',
    answer: 'Echar un vistazo',
    keptUntil: (when) => `Se guarda hasta el ${when}`,
    discard: (name) => `Descartar ${name}`,
  },
  arrived: { title: 'Llegó un extracto nuevo', open: 'Ver qué cambió' },
  keys: {
    title: 'Claves de envío',
    hint: 'Para que los extractos lleguen solos',
    about:
      'Con una clave, un atajo, un filtro de correo o una carpeta de tu ordenador pueden enviar extractos por ti. La clave no puede leer nada ni hacer otra cosa.',
    make: 'Crear una clave',
    yours: 'Tu nueva clave',
    shownOnce: 'Cópiala ahora. Solo se muestra esta vez.',
    copyKey: 'Copiar clave',
    command: 'Para enviar un archivo',
    copyCommand: 'Copiar comando',
    saved: 'Ya la copié',
    name: (ending) => `Clave terminada en ${ending}`,
    lastUsed: (when) => `Último uso: ${when}`,
    neverUsed: 'Aún sin usar',
    ending: 'Al cambiar la contraseña caducan todas las claves.',
    revoke: 'Revocar',
    revokeTitle: (ending) => `¿Revocar la clave terminada en ${ending}?`,
    revokeBody: 'Deja de funcionar al instante. Lo que ya envió se conserva.',
    revokeConfirm: 'Revocar clave',
    revoked: 'Clave revocada',
  },
};
