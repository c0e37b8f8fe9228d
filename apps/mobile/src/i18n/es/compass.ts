import type { compass as source } from '../en/compass';

export const compass: typeof source = {
  title: 'Brújula de gasto',
  caption: (month) => `Brújula de ${month}`,
  openHint: 'Abre los motivos y la previsión',
  states: {
    on_track: 'En rumbo',
    drifting: 'Desviándote',
    off_course: 'Fuera de rumbo',
  },
  unrated: {
    learning: 'Conociendo tus gastos',
    missingDays: 'Esperando datos',
    noUsual: 'Aún no hay gasto habitual con el que comparar',
  },
  calm: 'Suele estabilizarse',
  early: 'Estimación inicial',
  ofUsualPace: 'tu ritmo habitual',
  spokenRatio: (ratio) => `${ratio} veces tu ritmo habitual`,
  ofDays: (days) => `de ${days} días`,
  asOf: (day) => `Datos hasta el ${day}`,
  stale: (day) => `Datos hasta el ${day}. Actualízalos`,
  update: 'Actualizar tus datos',
  addHistory: 'Añadir extractos anteriores',
  spent: 'Gastado',
  expected: 'Ritmo habitual',
  monthEnd: 'Fin de mes',
  clearsOn: (day) =>
    `A tu ritmo habitual, la brújula vuelve a estar en rumbo el ${day}.`,
  empty: {
    title: 'Aún no hay brújula',
    body: 'Vincula una cuenta y la brújula comparará este mes con tu mes habitual.',
  },
  chart: {
    title: 'El mes, día a día',
    likely: 'Probable',
    range: 'Rango probable',
    usual: 'Otros meses',
    billPaid: 'Recibo pagado',
    billsPaid: (count) => `${count} recibos pagados`,
    billsDue: (count) => `${count} recibos previstos`,
    billDue: 'Recibo previsto',
    between: (low, high) => `de ${low} a ${high}`,
    hint: 'Desliza para ver cualquier día.',
  },
  why: {
    title: 'Qué mueve la brújula',
    lead: 'Cada línea es la diferencia con tu ritmo habitual.',
    timing: 'Fechas de los recibos',
    paidEarly: (name) => `Ya pagados, sobre todo ${name}`,
    dueLater: (name) => `Por llegar, sobre todo ${name}`,
    billChanges: 'Cambios en recibos',
    mostly: (name) => `Sobre todo ${name}`,
    purchase: 'Una compra grande',
    rest: 'Todo lo demás',
    above: 'Por encima de tu ritmo',
    below: 'Por debajo de tu ritmo',
    usualNote: (amount) =>
      `${amount} frente a tu ritmo habitual. Aún no hay nada este mes: estos son de los meses que forman tu media.`,
    note: (amount) => `${amount} frente a tu ritmo habitual.`,
  },
  outlook: {
    title: 'Hacia dónde va el mes',
    range: (low, high) => `Probablemente entre ${low} y ${high}.`,
    usual: (amount) => `Tu mes habitual es de ${amount}.`,
    spent: 'Gastado hasta ahora',
    billsDue: 'Recibos por pagar',
    lastPayments: 'El último pago de cada recibo que falta por pagar.',
    everyday: 'Gasto diario por venir',
    everydayNote: 'Según lo que sueles gastar en estos días',
    accuracy: (percent, months) =>
      `En tu caso, la previsión del día 15 suele acertar con un margen del ${percent}, en los últimos ${months} meses.`,
    noAccuracy: 'Tras tres meses completos, verás aquí cuánto ha acertado.',
  },
  wayBack: {
    title: 'Cómo recuperar el rumbo',
    on_track: (perDay, days) =>
      `No pases de ${perDay} al día ${days === 1 ? 'mañana' : `en los ${days} días que quedan`}, recibos aparte, y el mes acaba en rumbo.`,
    drifting: (perDay) =>
      `Este mes ya no da para volver al rumbo. Si no pasas de ${perDay} al día, recibos aparte, se queda en un desvío leve.`,
    holding: (day) =>
      `Este mes ya no da para volver al rumbo, pero con días normales se queda en un desvío leve. La brújula empieza de nuevo el ${day}.`,
    next_month: (day) =>
      `Este mes acabará por encima de lo habitual, y un mes no es un hábito. La brújula empieza de nuevo el ${day}.`,
    perDay: 'Margen al día',
    usualPerDay: 'Tu día habitual',
    cut: (category, percent) => `${category}: un ${percent} menos`,
    cutNote: (amount, usual) =>
      `${amount} menos de los ${usual} que aún gastarías`,
    landing: (amount) => `Así el mes acabaría cerca de ${amount}.`,
    backOn: (amount, day) =>
      `Así el mes acabaría cerca de ${amount}, en rumbo desde el ${day}.`,
  },
  sum: {
    title: 'Cómo se calcula',
    expected: 'Mes habitual × parte del mes transcurrida',
    ratio: 'Gastado ÷ ritmo habitual',
    bands: (onTrack, drifting) =>
      `Hasta ${onTrack} vas en rumbo, hasta ${drifting} te desvías y por encima estás fuera de rumbo.`,
    averaged: 'Tu mes habitual es la media de',
    dailyMean:
      'Aún no hay un mes completo, así que tu mes habitual es tu media diaria por los días de este mes.',
    oneOff: (amount, name) => `Elevado por un pago de ${amount} a ${name}`,
  },
  calendar: {
    title: 'Cada día',
  },
  monthEnds: {
    title: 'Cómo acabaron los meses',
    ended: 'Total del mes',
    forecast: 'Previsión del día 15',
    said: (amount) => `Previsión del día 15: ${amount}`,
  },
  counted: {
    title: 'Qué se cuenta',
    through: (day) => `Contada hasta el ${day}`,
    holdingBack: (day) =>
      `Acaba el ${day}, y la brújula se detiene ahí. Actualízala o márcala como cerrada`,
    omitted: 'Fuera de la comparación hasta que tenga un mes completo',
    pending: 'Pendiente, sí cuenta',
    transfers: 'Traspasos, no cuentan',
    excluded: 'Excluido por ti',
    refunds: 'Reembolsos, no se restan',
    otherCurrency: (currency) => `Gastado en ${currency}, no cuenta`,
    rows: (count) => (count === 1 ? '1 movimiento' : `${count} movimientos`),
  },
};
