import type { compass as source } from '../en/compass';

export const compass: typeof source = {
  title: 'Brújula de gasto',
  daysLeft: (month, days) =>
    `${month} · ${['último día', 'queda 1 día'][days] ?? `quedan ${days} días`}`,
  openHint: 'Abre los motivos y la previsión',
  states: {
    on_track: 'En rumbo',
    drifting: 'Desviándote',
    off_course: 'Fuera de rumbo',
  },
  calm: 'Suele estabilizarse',
  early: 'Estimación inicial',
  about: 'Unos',
  ratio: (ratio) => `${ratio}× tu ritmo habitual`,
  leftOut: (account) => `No cuenta ${account} hasta que tenga un mes completo`,
  spokenRatio: (ratio) => `${ratio} veces tu ritmo habitual`,
  ofDays: (days) => `de ${days} días`,
  freshness: {
    current: 'Al día',
    asOf: (day) => `Datos hasta el ${day}`,
    since: (day, amount) => `Estimado tras el ${day}: +${amount}`,
    newMonth: (day, month, amount) =>
      `Datos hasta el ${day}. Estimado en ${month}: ${amount}`,
    stale: (day, account) =>
      `Datos hasta el ${day}. Actualiza ${account ?? 'tus datos'}`,
    addHistory: 'Con extractos anteriores empieza ya',
  },
  spentBy: (day) => `Gastado al ${day}`,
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
    bills: 'Recibos',
    billPaid: 'Recibo pagado',
    billsPaid: (count) => `${count} recibos pagados`,
    billsDue: (count) => `${count} recibos previstos`,
    billDue: 'Recibo previsto',
    between: (low, high) => `de ${low} a ${high}`,
    hint: 'Desliza para ver cualquier día.',
  },
  why: {
    title: 'Qué mueve la brújula',
    timing: 'Fechas de los recibos',
    paidEarly: (name) => `Ya pagados, sobre todo ${name}`,
    dueLater: (name) => `Por llegar, sobre todo ${name}`,
    billChanges: 'Cambios en recibos',
    mostly: (name) => `Sobre todo ${name}`,
    purchase: 'Una compra grande',
    rest: 'Todo lo demás',
    above: 'Por encima de tu ritmo',
    below: 'Por debajo de tu ritmo',
  },
  evidence: {
    spent:
      'Lo que cuenta la brújula: también los pagos pendientes, pero no traspasos, reembolsos ni lo apartado.',
    usualPace: (months, average, share, pace) =>
      `${months > 0 ? `Divididos entre ${months}` : 'Repartidos en un mes'}, dan tu mes habitual de ${average}. Pasados ${share} de este, el ritmo habitual es ${pace}.`,
    monthEnd: (spent, bills, everyday, end) =>
      `Suman ${spent} hasta ahora. Con ${bills} de recibos por pagar y ${everyday} de gasto diario por venir, el mes acaba cerca de ${end}.`,
    everyday: (months, day, amount) =>
      `Lo que gastaste en el resto ${months > 1 ? `de cada uno de los últimos ${months} meses` : 'del mes anterior'}, recibos aparte. Los ${amount} previstos tras el ${day} son el valor central de tramos así en el último año, y una compra grande no lo mueve.`,
    category: (spent, usual, gap) =>
      `Suman ${spent}. A estas alturas sueles llevar ${usual}, así que la diferencia es ${gap}.`,
    nothingYet: (usual) =>
      `Aún no hay nada este mes. Estos son de los meses que forman tu media, y a su ritmo llevarías ${usual}.`,
    purchase: 'Es tan grande que cuenta aparte, y entera.',
    timing: (gap) =>
      `La brújula reparte los recibos por todo el mes, pero cada uno sale en su día. Por ahora la diferencia es ${gap}, y desaparece a fin de mes. De un recibo por pagar se muestra su último pago.`,
    billChanges: (gap) =>
      `Estos recibos son nuevos, han terminado o no tienen su importe habitual. En lo que va de mes, eso supone ${gap}.`,
    cut: (days, usual) =>
      `Son de los meses que forman tu media. A su ritmo gastarías ${usual} en ${days === 1 ? 'el último día' : `los ${days} días que quedan`}.`,
    month: (spent, usual, state) =>
      `Suman ${spent}, frente a un mes habitual de ${usual} entonces: ${state}.`,
  },
  cash: {
    title: 'Hasta el día de cobro',
    cashFlow: 'Flujo de caja',
    lowest: (account, day, payday) =>
      `Lo más bajo previsto en ${account}, el ${day}, antes de cobrar el ${payday}.`,
    usualLow: (low) => `En los últimos meses bajaste hasta ${low}.`,
    method:
      'Su último saldo, menos recibos, traspasos periódicos y gasto habitual.',
  },
  outlook: {
    title: (day) => `Por venir tras el ${day}`,
    range: (end, low, high) =>
      `Así el mes acaba cerca de ${end}, probablemente entre ${low} y ${high}.`,
    varies: 'variable',
    usual: (amount) => `Tu mes habitual es de ${amount}.`,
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
    drifting: (perDay, days) =>
      `Este mes ya no da para volver al rumbo. Si no pasas de ${perDay} al día ${days === 1 ? 'mañana' : `en los ${days} días que quedan`}, recibos aparte, acaba solo algo por encima.`,
    next_month:
      'Este mes acabará por encima de lo habitual, y un mes no es un hábito.',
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
