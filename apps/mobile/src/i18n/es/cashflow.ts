import type { cashflow as source } from '../en/cashflow';

export const cashflow: typeof source = {
  title: 'Flujo de caja',
  period: (weeks) => `${weeks} semanas`,
  allAccounts: 'Todas las cuentas',
  flows: { in: 'Entradas', out: 'Salidas', any: 'Entradas y salidas' },
  weekly: 'Entradas y salidas por semana',
  weeks: 'Semana a semana',
  inAndOut: (moneyIn, moneyOut) => `Entra ${moneyIn} · Sale ${moneyOut}`,
  noData: 'Sin datos',
  partial: 'Faltan días',
  balance: 'Evolución del saldo',
  change: 'Variación acumulada',
  noBalance: (accounts) =>
    `No se conoce el saldo de ${accounts} en estas semanas, así que se muestra la variación desde la primera.`,
  partBalance: (accounts) =>
    `La línea se corta donde faltan los extractos de ${accounts}.`,
  net: 'Variación neta',
  startedAt: (amount) => `Desde ${amount}`,
  countsEverything:
    'A diferencia de los ingresos y los gastos, el flujo de caja cuenta los traspasos y los movimientos excluidos, para cuadrar con tu saldo.',
  internal:
    'Los traspasos entre tus cuentas quedan fuera si se compensan en la misma semana.',
  pending: 'Incluye los movimientos pendientes.',
  otherCurrencies: (currency) =>
    `Estas cifras están en ${currency}. Elige una cuenta para ver otra moneda.`,
};
