import type { transactions as source } from '../en/transactions';

export const transactions: typeof source = {
  search: 'Buscar movimientos',
  count: (count, shown) =>
    count === 1 ? '1 movimiento' : `${shown} movimientos`,
  loadingOlder: 'cargando los anteriores',
  missing: (month) => `los de ${month} y anteriores necesitan conexión`,
  totals: {
    spend: 'Gastos',
    income: 'Ingresos',
    refunds: 'Reembolsos',
    moneyIn: 'Entradas',
    moneyOut: 'Salidas',
  },
  filters: {
    periods: {
      all: 'Todo',
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
      last90: 'Últimos 90 días',
    },
    dates: 'Elegir fechas',
    account: 'Cuenta',
    clear: 'Quitar',
  },
  noResults: {
    title: 'Ningún movimiento coincide',
    body: 'Prueba con un comercio, una categoría o un importe, o con un periodo más largo.',
    clear: 'Quitar búsqueda y filtros',
  },
  noEvidence: {
    title: 'Aquí no hay movimientos',
    gone: 'No hubo ninguno, o se cambiaron o eliminaron después.',
    offline: 'Los movimientos antiguos aparecerán cuando tengas conexión.',
  },
  detail: {
    title: 'Movimiento',
    always: 'Siempre para este comercio',
    alwaysHint: (merchant) => `Los pasados y los futuros en ${merchant}`,
    automatic: 'Usar la categoría automática',
    likeTheRest: (category) => `Usar ${category}, como los demás`,
    oneOff: 'Puntual',
    oneOffHint:
      'Fuera de tu mes habitual y de la brújula. El flujo de caja y las metas lo cuentan',
    note: 'Nota',
    addNote: 'Añadir una nota',
    noteHint: 'La búsqueda la encuentra y las exportaciones la incluyen.',
    transfer: 'Traspaso',
    transferHint: 'Entre tus propias cuentas: no es gasto ni ingreso',
    exclude: 'Excluir',
    excludeHint: 'Queda fuera de los totales, la brújula y los hábitos',
    account: 'Cuenta',
    bankText: 'En tu extracto',
    allAt: (merchant) => `Todo en ${merchant}`,
    otherLeg: 'El otro lado de este traspaso',
    unusual: {
      large: 'Más del triple de lo que sueles pagar aquí.',
      newMerchant: 'Un primer pago grande a este comercio.',
    },
    refund: {
      refund: 'Esta compra se reembolsó',
      purchase: 'La compra que se reembolsa',
      counted:
        'La compra cuenta como gasto, y el reembolso se muestra al lado.',
      excluded: 'La compra y su reembolso quedan aparte, fuera de tus totales.',
      exclude: 'Dejar ambos aparte',
      include: 'Volver a contarlos',
    },
    gone: {
      title: 'Este movimiento ya no está',
      body: 'Quizá era una retención que el banco liberó, o se quitó su cuenta.',
    },
  },
  aside: { oneOff: 'Puntual', returned: 'Devuelto' },
  merchant: {
    title: 'Comercio',
    covers:
      'Valen para los movimientos pasados y futuros, salvo los que cambiaste uno a uno.',
    out: 'Salidas',
    in: 'Entradas',
    automatic: 'Automática',
    rename: 'Cambiar el nombre',
    name: 'Nombre',
    nameHint: (found) =>
      `Se usa en todas partes. Déjalo vacío para volver a «${found}».`,
    renamedFrom: (found) => `Antes ${found}`,
  },
};
