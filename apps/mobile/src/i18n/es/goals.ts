import type { goals as source } from '../en/goals';

export const goals: typeof source = {
  title: 'Metas',
  detail: 'Meta',
  add: 'Nueva meta',
  edit: 'Editar meta',
  first: {
    title: 'Ponte una meta',
    intro:
      'La medimos con tus movimientos y te decimos qué cambio la acerca más. No anotas nada a mano.',
    skip: 'Ahora no',
  },
  empty: {
    title: '¿Qué quieres conseguir?',
    body: 'Ahorra una cantidad o baja una categoría. Te proponemos un objetivo según tus propios meses y lo seguimos por ti.',
    action: 'Crear una meta',
  },
  gone: 'Esta meta ya no existe',
  finished: 'Terminadas',
  summary: {
    caption: 'Ahorrado para tus metas',
    needs: (monthly) => `Juntas necesitan ${monthly} al mes.`,
  },
  statuses: {
    measuring: 'Midiendo',
    onPace: 'A buen ritmo',
    behind: 'Con retraso',
    achieved: 'Conseguida',
    overdue: 'Vencida',
    closed: 'Cerrada',
    stale: 'Faltan datos',
    resting: 'En pausa',
  },
  saved: (amount, target) => `${amount} de ${target}`,
  spent: (amount, target) => `${amount} en 30 días; objetivo, ${target}`,
  by: (day) => `Para el ${day}`,
  progress: (name) => `Avance de ${name}`,
  lines: {
    arrives: (month) => `A tu ritmo habitual llegas en ${month.toLowerCase()}.`,
    needs: (monthly) => `Necesita ${monthly} al mes a partir de ahora.`,
    behind: (gap) => `${gap} por detrás del plan en tu último cobro.`,
    shortfall: (amount) =>
      `Desde que la creaste han salido ${amount} más de los que entraron.`,
    over: (gap) => `${gap} por encima del plan, de momento.`,
    under: (gap) => `${gap} por debajo del plan, de momento.`,
    firstPayday: 'Verás su ritmo tras una semana de datos y tu próximo cobro.',
    firstWeek: 'Verás su ritmo tras una semana de datos.',
    unlinked: 'Vincula una cuenta y empezamos a medir.',
    unsent: 'Su plan aparece en cuanto se envíe.',
    reached: (day) => `Lo lograste el ${day}.`,
    unsettled: (day) =>
      `Su fecha ya pasó, pero tus datos terminan el ${day}. Actualízalos para ver cómo acabó la meta.`,
    overdue: 'Su fecha ya pasó. Amplíala o ciérrala.',
    closed: 'Ya no se mide.',
    stale: 'Tus datos no están al día, así que no valoramos su ritmo.',
    resting: (currency) =>
      `Está en ${currency} y queda en pausa mientras tu moneda principal sea otra.`,
  },
  figures: {
    saved: 'Ahorrado',
    target: 'Objetivo',
    last30: 'Últimos 30 días',
    final30: 'Sus 30 días finales',
    monthlyTarget: 'Objetivo mensual',
    baseline: 'Antes gastabas',
    monthlyNeed: 'Falta al mes',
    deadline: 'Fecha objetivo',
  },
  methods: {
    savings:
      'Cuenta lo que pasas al ahorro y a inversiones, menos lo que sacas. Su ritmo se valora en cada cobro.',
    leftOver:
      'El ahorro y las inversiones cuentan el mismo día. Lo demás que no gastes se suma en cada cobro.',
    reduce: 'La decide el último mes completo antes de la fecha objetivo.',
  },
  chart: {
    title: 'Avance',
    label: (name) => `${name} frente a su plan`,
    plan: 'Plan',
    projected: 'A tu ritmo habitual',
  },
  cards: 'Consejos',
  plan: {
    title: 'Tu plan',
    verdicts: {
      enough: 'Sin cambios',
      closes: 'Cubre la diferencia',
      short: 'No alcanza',
    },
    learning: 'Sus pasos aparecen cuando haya un mes completo de movimientos.',
    days: (days) =>
      days >= 14
        ? `${Math.round(days / 7)} semanas antes`
        : `${days} ${days === 1 ? 'día' : 'días'} antes`,
    monthly: (amount) => `+${amount} al mes`,
    start: 'Empezar',
    startAll: 'Empezar todo el plan',
    started: 'En marcha. Te contamos cómo fue en cosa de un mes.',
    change: 'Cambiar',
    why: '¿Por qué?',
    swap: 'Cambiar por otro paso',
    swapNote: 'Sale de este plan, con su hábito o recordatorio',
    essential: 'Esto es esencial',
    essentialNote: 'No proponer nunca recortarlo',
    swapped: 'Hemos rehecho el plan',
    works: 'Con estos pasos, esto sí funcionaría:',
    takeDate: (day) => `Mover la fecha al ${day}`,
    takeAmount: (amount) => `Apuntar a ${amount}`,
    putAway: 'Apartado hasta hoy',
    spentLess: 'Gastado de menos',
    spentMore: 'Gastado de más',
  },
  sources: {
    putAway: 'Apartado',
    leftOver: 'Sin gastar',
    save: 'De dónde viene el avance',
    reduce: 'En qué se fueron los últimos 30 días',
    reduceEnded: 'En qué se fueron sus 30 días finales',
    shared:
      'Una meta cuenta solo desde el día en que la creas, y comparte lo ahorrado con tus otras metas de ahorro.',
  },
  history: {
    title: 'Cómo fueron los consejos anteriores',
    results: {
      clearChange: 'Cambio claro',
      lower: 'Más bajo',
      backToUsual: 'Como de costumbre',
      noChange: 'Aún sin cambios',
      moved: 'Traspasado',
      notMoved: 'Aún sin traspasar',
    },
  },
  actions: {
    extend: 'Ampliar',
    close: 'Cerrar meta',
    closed: 'Meta cerrada',
    reopen: 'Reabrir meta',
    update: 'Actualizar tus datos',
    delete: 'Eliminar meta',
    deleteTitle: (name) => `¿Eliminar ${name}?`,
    deleteBody:
      'Sus consejos y recordatorios se van con ella. Tus hábitos, logros y movimientos se quedan.',
  },
  form: {
    type: 'Quiero',
    types: { save: 'Ahorrar', reduce: 'Gastar menos' },
    name: 'Nombre',
    saveName: 'Fondo para imprevistos',
    reduceName: (category) => `Menos en ${category.toLowerCase()}`,
    amount: 'Importe objetivo',
    monthly: 'Objetivo mensual',
    usually: (amount) => `Sueles gastar ${amount} al mes.`,
    date: 'Fecha objetivo',
    create: 'Crear meta',
    problems: {
      nameMissing: 'Ponle un nombre a la meta.',
      nameTooLong: 'Elige un nombre más corto.',
      categoryMissing: 'Elige una categoría.',
      noBaseline:
        'Aún no hay un mes completo con gasto aquí, así que no hay con qué comparar.',
      amountInvalid: 'Escribe un importe mayor que cero, como 1200 o 49,50.',
      amountNotBelowBaseline:
        'Elige un nivel mensual por debajo de lo que sueles gastar.',
      dateInvalid: 'Elige una fecha.',
      dateNotFuture: 'Elige una fecha posterior a hoy.',
      dateBeforeMonthEnd:
        'Elige el fin de este mes o después: esta meta se decide con un mes completo.',
      dateTooFar: 'Elige una fecha más cercana.',
    },
  },
  realism: {
    verdicts: {
      realistic: 'Parece realista',
      stretch: 'Exigente',
      beyond: 'Más de lo que permiten tus últimos meses',
    },
    needs: (needed) => `Necesita ${needed} al mes.`,
    leaves: (usual, best) =>
      `En un mes normal ${usual ? `te sobran ${usual}` : 'no te sobra nada'}, y en el mejor sobraron ${best}.`,
    leavesNothing: 'En tus últimos meses no sobró nada.',
    planFinds: 'Su plan encuentra el resto.',
    afterOthers: 'Ya descontadas tus otras metas.',
    met: (met, months) =>
      `Lo cumpliste en ${met} de tus últimos ${months} meses.`,
    lowest: (lowest, months) =>
      `El más bajo de tus últimos ${months} meses fue de ${lowest}.`,
    takeDate: (day) => `Usar el ${day}`,
    takeAmount: (amount) => `Usar ${amount}`,
    unknown:
      'Con dos meses completos de datos podremos decirte si un objetivo es realista.',
  },
};
