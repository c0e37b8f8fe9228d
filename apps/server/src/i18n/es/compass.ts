import type * as en from '../en/compass';

export const compass: typeof en.compass = {
  noData: 'Tus cuentas no cubren ese día.',
  learning: (days) =>
    days === 1
      ? 'Un día más de historial y tu brújula estará lista.'
      : `${days} días más de historial y tu brújula estará lista.`,
  missingDays: 'Faltan días de este mes. Añádelos para ver tu ritmo.',
  noUsual: 'La brújula empieza cuando hay un mes de gastos detrás.',
  onPace: 'Justo a tu ritmo habitual.',
  belowPace: (amount) => `${amount} por debajo de tu ritmo habitual.`,
  inflated: (amount, name, month) =>
    `Vas bien, incluso sin el pago de ${amount} a ${name} en ${month} que eleva tu media.`,
  onlyInflated: (amount, name, month) =>
    `Vas bien, pero solo porque un pago de ${amount} a ${name} en ${month} eleva tu media.`,
  billDue: (amount, name) =>
    `Vas bien por ahora, pero falta el pago de ${amount} a ${name}.`,
  spendsMoreLater: (forecast) =>
    `Vas bien por ahora, pero sueles gastar más a partir de aquí. Vas camino de unos ${forecast}.`,
  billEarly: (name) => `El pago a ${name} ya ha salido.`,
  nearUsual: (usual) =>
    `Es probable que cierres cerca de tus ${usual} habituales.`,
  belowUsual: (forecast) =>
    `Es probable que cierres por debajo de lo habitual, cerca de ${forecast}.`,
  spendsLessLater:
    'Vas por delante de tu ritmo, pero sueles gastar menos a partir de aquí.',
  categoryAbove: (category, amount) =>
    `El gasto en ${category} va ${amount} por encima de lo habitual.`,
  peopleAbove: (amount) =>
    `Los pagos a personas van ${amount} por encima de lo habitual.`,
  cashAbove: (amount) =>
    `Las retiradas de efectivo van ${amount} por encima de lo habitual.`,
  uncategorisedAbove: (amount) =>
    `El gasto sin categoría va ${amount} por encima de lo habitual.`,
  purchase: (amount, name) =>
    `Un pago de ${amount} a ${name} te pone por encima de lo habitual.`,
  billsAbove: (amount, name) =>
    `Los recibos van ${amount} por encima de lo habitual, sobre todo ${name}.`,
  roughUsual:
    'Hasta tener un mes completo, los recibos mensuales inflan esta lectura.',
  aboveOverall: 'El gasto va por encima de lo habitual.',
  comesTo: (total) => `El mes suma ${total}.`,
  headingFor: (forecast) => `Vas camino de unos ${forecast}.`,
};
