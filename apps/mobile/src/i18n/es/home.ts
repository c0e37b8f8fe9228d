import type { home as source } from '../en/home';

export const home: typeof source = {
  syncing: 'Sincronizando tus movimientos',
  month: {
    through: (day) => `Mes hasta el ${day}.`,
    beforePay: (day) => `Cobras el ${day}.`,
    payUnseen: (day) => `Sin el cobro del ${day}.`,
    low: (amount) => `Saldo mínimo hasta cobrar: ${amount}.`,
    notes: {
      income:
        'Lo que entra, sin reembolsos, préstamos ni traspasos entre tus cuentas.',
      spending:
        'Lo que sale, también lo pendiente, sin traspasos ni lo apartado.',
      refunds:
        'Dinero devuelto por compras. Cuenta en el neto y no se resta de tus gastos.',
      counted: 'Ingresos y reembolsos, menos tus gastos.',
    },
    income: 'Ingresos',
    spending: 'Gastos',
    refunds: 'Reembolsos',
    counted: 'Neto',
    spentIn: (currency) => `Gastos en ${currency}`,
    omitted: (currency) =>
      `Estas cifras están en ${currency}. Las demás monedas quedan fuera y nunca se convierten.`,
  },
  accounts: {
    title: 'Cuentas',
    manage: 'Gestionar',
    link: 'Vincular una cuenta',
  },
  recent: 'Movimientos recientes',
  explore: 'Explorar',
  places: {
    CashFlow: 'Flujo de caja',
    Analysis: 'Análisis',
    Planning: 'Planificación',
    WhatIf: 'Simulador',
    Games: 'Juegos',
    Personality: 'Personalidad',
  },
};
