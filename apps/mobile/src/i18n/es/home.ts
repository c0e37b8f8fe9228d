import type { home as source } from '../en/home';

export const home: typeof source = {
  syncing: 'Sincronizando tus movimientos',
  month: {
    soFar: (month) => `Lo que va de ${month}`,
    through: (day) => `Mes hasta el ${day}`,
    cashFlow: 'Flujo de caja',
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
    Goals: 'Metas',
    Habits: 'Hábitos',
    Achievements: 'Logros',
    CashFlow: 'Flujo de caja',
    Analysis: 'Análisis',
    Planning: 'Planificación',
    WhatIf: 'Simulador',
    Games: 'Juegos',
    Personality: 'Personalidad',
  },
};
