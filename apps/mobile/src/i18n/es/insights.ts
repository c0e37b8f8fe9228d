import type { insights as source } from '../en/insights';

export const insights: typeof source = {
  card: 'Consejo',
  today: 'El consejo de hoy',
  filters: { all: 'Todo', goal: 'Metas', daily: 'Día', weekly: 'Semana' },
  kinds: {
    change: 'Cambio',
    unusual: 'Inusual',
    goal: 'Meta',
    win: 'Acierto',
    watch: 'Atención',
    move: 'Acción',
    drift: 'Tendencia',
  },
  followUp: 'Seguimiento',
  new: 'Nuevo',
  expired: 'Desactualizado',
  why: '¿Por qué?',
  latestRows: (shown, all) => `Los últimos ${shown} de ${all} movimientos`,
  whyTitle: 'Detrás de este consejo',
  markRead: 'Ya lo leí',
  openGoal: 'Ver meta',
  tryWhatIf: 'Probar en el simulador',
  dismissed: 'Consejo descartado',
  wrongNote:
    'Toca un movimiento para cambiar su categoría. El consejo se calcula de nuevo.',
  dismiss: {
    title: 'Descartar este consejo',
    note: 'El motivo es opcional. Cambia lo que verás después.',
    plain: 'Solo descartar',
    reasons: {
      essential: { title: 'Esencial', body: 'No me propongas recortarlo' },
      oneOff: { title: 'Algo puntual', body: 'No suelo gastar así' },
      wrong: { title: 'Incorrecto', body: 'Quiero corregir los movimientos' },
      later: {
        title: 'Más tarde',
        body: 'Pregúntame en 14 días, si sigue igual',
      },
    },
  },
  empty: {
    title: 'Nada requiere tu atención',
    body: 'Los consejos aparecen cuando hay algo nuevo, más o menos una vez por semana. Con una meta, también te dicen qué la acercaría.',
    action: 'Ver metas',
  },
  noneFiltered: { title: 'No hay consejos de este tipo', action: 'Ver todos' },
  gone: {
    title: 'Este consejo ya no está',
    body: 'Se descartó, o han cambiado los movimientos en que se basaba.',
  },
  reminders: {
    title: 'Recordatorios',
    cancel: (title) => `Cancelar recordatorio: ${title}`,
    cancelled: 'Recordatorio cancelado',
  },
  lessons: {
    title: 'Lo que hemos aprendido',
    intro:
      'Tus respuestas afinan los consejos. Puedes restablecer cualquiera: los que descartaste no vuelven.',
    reset: 'Restablecer',
    resetAll: 'Restablecer todo',
    confirmTitle: '¿Restablecer todo lo aprendido?',
    confirmBody:
      'Los consejos se ordenan como el primer día, incluido lo que marcaste como esencial.',
    emptyTitle: 'Aún no hemos aprendido nada',
    emptyBody:
      'Si sigues un consejo, verás más como ese. Si lo descartas, verás menos.',
    emptyAction: 'Volver a los consejos',
  },
};
