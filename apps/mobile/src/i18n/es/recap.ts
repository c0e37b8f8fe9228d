import type * as en from '../en/recap';

export const recap: typeof en.recap = {
  title: 'Qué cambió',
  none: 'No hay ninguna actualización',
  arrived: (count, written) =>
    count === 0
      ? 'Sin movimientos nuevos'
      : `${written} ${count === 1 ? 'movimiento nuevo' : 'movimientos nuevos'}`,
  onlyQuietDays: 'Ahora constan más días sin gastos.',
  spent: (amount) => `${amount} de gasto`,
  received: (amount) => `${amount} de ingresos`,
  kept: (amount) => `Te quedaron ${amount} de lo que entró.`,
  short: (amount) => `Salieron ${amount} más de lo que entró.`,
  soFar: (month) => `En lo que va de ${month}`,
  earlier: (amount, day) => `El ${day} eran ${amount}`,
  movements: 'Metas y rachas',
  goal: {
    save: {
      up: (amount) => `${amount} más cerca`,
      down: (amount) => `${amount} más lejos`,
    },
    reduce: {
      up: (amount) => `Sube ${amount} al mes`,
      down: (amount) => `Baja ${amount} al mes`,
    },
  },
  streakGrew: (length) => `Ya llevas ${length}`,
  streakEnded: (length) => `Terminó una racha de ${length}`,
  unusual: 'Fuera de lo habitual',
};
