import type { notices as source } from '../en/notices';

export const notices: typeof source = {
  title: 'Notificaciones',
  row: 'Avisos y horas de silencio',
  rowHint: 'Qué te contamos y cuándo',
  off: 'No',
  onCount: (on, all) => `${on} de ${all}`,
  open: 'Abrir',
  offer: {
    title: 'Entérate de lo importante',
    body: 'Como un cargo inusual. Tres al día como máximo, y nunca con importes.',
    action: 'Activar notificaciones',
  },
  denied: {
    title: 'Las notificaciones están desactivadas',
    body: 'Para recibirlas, abre los ajustes de esta app en tu teléfono y permite las notificaciones. Los consejos siguen apareciendo en la app.',
    action: 'Abrir ajustes',
  },
  about: 'Avísame de',
  limit: (most) =>
    `Como máximo ${most} al día, en este orden de importancia. Nunca muestran importes.`,
  types: {
    unusual: {
      title: 'Cargos inusuales',
      description: 'Mucho mayores de lo habitual o en un sitio nuevo',
    },
    relogin: {
      title: 'Acceso al banco',
      description: 'Cuando una cuenta deja de actualizarse',
    },
    bill: {
      title: 'Próximos recibos',
      description: 'Dos días antes, con Premium',
    },
    compass: {
      title: 'Brújula',
      description: 'Cuando el mes apunta muy por encima de lo habitual',
    },
    goal: {
      title: 'Metas',
      description: 'Consejos nuevos y recordatorios que pediste',
    },
    update: {
      title: 'Toca actualizar',
      description: 'Cuando un extracto tarda más de lo habitual',
    },
    weekly: {
      title: 'Acierto, Atención y Acción',
      description: 'Los lunes por la mañana',
    },
    badge: { title: 'Insignias', description: 'Cuando ganas una' },
  },
  quiet: {
    title: 'Horas de silencio',
    description: 'Los avisos esperan a que terminen',
  },
  quietStart: 'Desde',
  quietEnd: 'Hasta',
};
