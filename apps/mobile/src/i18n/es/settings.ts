import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  name: {
    title: 'Tu nombre',
    label: 'Nombre visible',
    hint: 'Los amigos que añadas verán este nombre.',
  },
  linkedAccounts: 'Cuentas vinculadas',
  accountCount: (count) =>
    ['Ninguna todavía', '1 cuenta'][count] ?? `${count} cuentas`,
  plans: {
    free: 'Tienes el plan gratuito',
    premium: 'Todo está desbloqueado',
  },
  trialEnds: (when) => `Tu prueba termina el ${when}`,
  friends: 'Amigos',
  friendsHint: 'Tu código y tus solicitudes',
  preferences: 'Preferencias',
  appearance: 'Tema',
  appearances: { system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  languages: { en: 'English', es: 'Español' },
  currency: 'Moneda principal',
  currencyNote:
    'La usan la brújula, las metas y la puntuación. Puedes elegir la de cualquier cuenta vinculada. Los importes nunca se convierten.',
  timezone: 'Zona horaria',
  timezoneNote: 'Tus días y semanas terminan a medianoche en esta zona.',
  thisDevice: 'Este dispositivo',
  signOut: 'Cerrar sesión',
  unsent: {
    title: (count) =>
      count === 1
        ? 'Hay 1 cambio sin enviar'
        : `Hay ${count} cambios sin enviar`,
    body: 'Si cierras la sesión ahora, se descarta lo que no se envió. Si te quedas, se enviará cuando tengas conexión.',
    confirm: 'Descartar y cerrar sesión',
    cancel: 'Seguir con la sesión',
  },
  privacy: 'Tus datos se cifran en el servidor y nunca se venden.',
};
