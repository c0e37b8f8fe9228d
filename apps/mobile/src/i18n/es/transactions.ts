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
        'La compra sigue contando como gasto. Si la excluyes, el reembolso también queda fuera.',
      partial:
        'Solo volvió una parte. Al excluir quedan fuera toda la compra y el reembolso.',
      excluded: 'La compra y su reembolso quedan fuera de tus totales.',
      exclude: 'Excluir esta compra devuelta',
      include: 'Volver a contarlos',
    },
    gone: {
      title: 'Este movimiento ya no está',
      body: 'Quizá era una retención que el banco liberó, o se quitó su cuenta.',
    },
  },
  review: {
    title: 'Clasificar comercios',
    prompt: 'Clasificar comercios',
    intro: (count) =>
      count === 1
        ? 'Un comercio aún no tiene categoría. Un toque clasifica sus pagos pasados y futuros.'
        : `${count} comercios aún no tienen categoría. Los mayores van primero, y un toque clasifica los pagos pasados y futuros.`,
    more: 'Ver más',
    sorted: (merchant, category) => `${merchant} ahora es ${category}`,
    finished: {
      title: 'Todo está clasificado',
      body: 'Aquí aparecerá cualquier comercio que no sepamos clasificar.',
    },
  },
};
