import type { common as source } from '../en/common';

export const common: typeof source = {
  appName: 'Finance Habit',
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  back: 'Atrás',
  done: 'Listo',
  edit: 'Editar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  dismiss: 'Descartar',
  retry: 'Reintentar',
  seeAll: 'Ver todo',
  showAll: (count) => `Ver todo (${count})`,
  showFewer: 'Ver menos',
  choose: 'Elegir',
  search: 'Buscar',
  clearSearch: 'Borrar la búsqueda',
  noMatches: 'Nada coincide con esa búsqueda.',
  loading: 'Cargando',
  today: 'Hoy',
  yesterday: 'Ayer',
  premium: 'Premium',
  category: 'Categoría',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  linkFirstAccount: 'Vincula tu primera cuenta',
  noLinks: {
    title: 'Mira cómo vas',
    body: 'Vincula una cuenta o sube un extracto. Tus ingresos, tus gastos y tu brújula aparecen al instante, sin configurar nada.',
  },
  noRows: {
    title: 'Aún no hay movimientos',
    body: 'Tus cuentas vinculadas todavía no han enviado ninguno.',
    action: 'Revisar las cuentas vinculadas',
  },
  checkFields: 'Revisa los campos marcados arriba.',
  queued: 'Guardado en este dispositivo. Se enviará cuando tengas conexión.',
  unreachable:
    'No podemos conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  unexpected: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
  couldNotLoad: 'No se pudo cargar',
  discard: {
    title: '¿Descartar los cambios?',
    body: 'Lo que escribiste no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  tabs: {
    Home: 'Inicio',
    Transactions: 'Movimientos',
    Insights: 'Consejos',
    Settings: 'Ajustes',
  },
  sync: {
    offline: 'Sin conexión',
    failed: 'No se pudo actualizar',
    slow: 'Actualizando',
    lastUpdated: (when) => `Última actualización: ${when}`,
    unsent: (count) =>
      count === 1 ? '1 cambio en espera' : `${count} cambios en espera`,
    refused: (count) =>
      count === 1
        ? 'No se guardó un cambio'
        : `No se guardaron ${count} cambios`,
    storageFull: 'Este dispositivo no tiene espacio',
    storageFullBody: 'Deja la app abierta hasta que se envíen tus cambios.',
  },
  crash: {
    title: 'Algo salió mal',
    body: 'Tus datos están a salvo en el servidor. Recarga para continuar.',
    action: 'Recargar',
  },
  otherTab: {
    title: 'Abierta en otra pestaña',
    body: 'La app funciona en una sola pestaña a la vez, para que tus cambios guardados no se separen.',
    action: 'Usarla aquí',
  },
  calendar: {
    earlierYear: 'Año anterior',
    laterYear: 'Año siguiente',
    earlierMonth: 'Mes anterior',
    laterMonth: 'Mes siguiente',
    chooseFirst: 'Toca el primer día y luego el último.',
    chooseLast: 'Ahora toca el último día.',
    show: (days) => `Ver ${days}`,
    earlierHour: 'Una hora antes',
    laterHour: 'Una hora después',
  },
  address: {
    title: 'Esta versión no tiene una dirección de servidor segura',
    missing: 'Compila la app con EXPO_PUBLIC_API_URL apuntando a tu servidor.',
    insecure:
      'Un servidor en internet debe usar https para que tus datos viajen cifrados.',
  },
  row: {
    pending: 'Pendiente',
    unusual: 'Inusual',
    excluded: 'Excluido',
  },
  accountTypes: {
    checking: 'Corriente',
    savings: 'Ahorro',
    credit: 'Tarjeta de crédito',
    other: 'Otra',
  },
};
