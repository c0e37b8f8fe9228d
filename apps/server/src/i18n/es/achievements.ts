import type * as en from '../en/achievements';
import { badgeFamilies } from './badgeFamilies';

export const achievements: typeof en.achievements = {
  families: badgeFamilies,
  steps: {
    linkAccount: () => 'Vincula una cuenta para empezar.',
    addData: () => 'Actualiza tus cuentas para ver cómo va tu meta.',
    figuresMet: () => 'Las cifras ya están.',
    moreMonths: ({ count }) =>
      count === 1
        ? 'Falta un mes completo.'
        : `Faltan ${count} meses completos.`,
    roomLeft: ({ month, amount }) =>
      `Este mes cuenta si gastas como mucho ${amount} más en ${month}.`,
    overBy: ({ month, amount }) =>
      `En ${month} vas ${amount} por encima. El mes que viene empiezas de cero.`,
    afterHardMonth: () =>
      'Se abre después de un mes que termine fuera de rumbo.',
    afterWarning: () =>
      'Se abre cuando un mes apunta muy por encima de lo habitual.',
    ahead: ({ month, amount }) => `En ${month} llevas ${amount} a favor.`,
    behind: ({ month, amount }) => `En ${month} llevas ${amount} en contra.`,
    keepMore: ({ amount }) =>
      `Conserva en tres meses ${amount} más que en los tres últimos.`,
    holdACushion: () => 'Hacen falta los saldos y un mes completo de gastos.',
    holdMore: ({ amount, against }) =>
      `Llega a ${amount} y mantenlo 30 días. En tu día más bajo reciente faltaron ${against}.`,
    stayAbove: ({ amount, day }) =>
      `Mantente por encima de ${amount} hasta el ${day}.`,
    holdLonger: ({ day }) => `Sigue así hasta el ${day}.`,
    savedEnough: ({ month, amount }) =>
      `Llevas ${amount} ahorrados en ${month}, que es suficiente.`,
    saveMore: ({ month, amount }) =>
      `Pasa ${amount} más al ahorro en ${month}.`,
    setSaveGoal: () => 'Crea una meta de ahorro para empezar.',
    goalMore: ({ name, amount }) => `${amount} más para ${name}.`,
    setReduceGoal: () => 'Crea una meta para gastar menos en una categoría.',
    startHabit: () => 'Crea un hábito para empezar.',
    moreDays: ({ name, count }) =>
      `Mantén «${name}» ${count === 1 ? 'un día más' : `${count} días más`}.`,
    moreWeeks: ({ name, count }) =>
      `Mantén «${name}» ${count === 1 ? 'una semana más' : `${count} semanas más`}.`,
    spendLess: ({ amount }) =>
      `En los tres últimos meses faltó recortar ${amount}.`,
    noDebt: () => 'Tus cuentas vinculadas no arrastran deuda de tarjetas.',
    payDown: ({ amount }) =>
      `Baja la deuda de tarjetas a ${amount} y mantenla ahí.`,
    stayBelow: ({ amount, day }) =>
      `Mantén la deuda de tarjetas en ${amount} o menos hasta el ${day}.`,
    noFees: () =>
      'Tus cuentas vinculadas no muestran comisiones repetidas que evitar.',
    noFeesYet: ({ month }) => `Sin comisiones en ${month} por ahora.`,
    feesCharged: ({ month }) =>
      `Hubo comisiones en ${month}. La cuenta empieza de nuevo el mes que viene.`,
    noSubscriptions: () =>
      'Tus cuentas vinculadas no muestran suscripciones activas.',
    cancelOne: () => 'Cancela una suscripción que ya no uses.',
    oneMoreMiss: ({ name, day }) =>
      `${name} ha dejado de cobrar. Cuenta si no hay cargo hacia el ${day}.`,
    takeAdvice: () =>
      'Sigue un consejo de tus metas que proponga gastar menos.',
  },
  holds: {
    uncovered: ({ month }) =>
      `Faltan algunos días ${month ? `de ${month} ` : ''}en tus cuentas. Añádelos y lo revisaremos.`,
    stale: ({ day }) =>
      `Tus datos terminan el ${day}. Actualízalos y lo que hayas ganado desde entonces llevará su fecha real.`,
    quiet: ({ month }) =>
      `Hay muy poca actividad ${month ? `en ${month} ` : ''}para distinguir el ahorro de la falta de datos, así que no cuenta.`,
    edits: () =>
      'Depende de movimientos excluidos, recategorizados o marcados como traspaso a mano. Tus cambios se mantienen; las insignias se guían por lo que informó el banco. Si vinculas la otra cuenta, el traspaso cuenta.',
    pending: () =>
      'Depende de compras que siguen pendientes. Lo decidiremos cuando se confirmen.',
    circle: () =>
      'Parte del dinero volvió poco después de traspasarse, así que no cuenta como ingreso.',
    accountRemoved: () =>
      'Se quitó una cuenta, así que se vuelve a contar desde el próximo mes completo. Si la vinculas de nuevo, recuperas los anteriores.',
    accountsDiffer: () =>
      'En estos meses gastaste desde cuentas distintas, así que aún no se pueden comparar.',
    cashNotUp: () =>
      'El dinero se ha movido, pero tu saldo menos la deuda de tarjetas aún no ha crecido tanto. Contará cuando lo haga.',
    spendingMoved: () =>
      'El gasto bajó aquí y subió en otro sitio. Contará cuando baje también el total.',
    noBalances: () =>
      'Necesitamos el saldo de cada cuenta corriente y tarjeta. Añade un extracto que lo muestre.',
    otherDebt: () =>
      'La deuda de tarjetas bajó, pero subió otra deuda. Contará cuando baje el total.',
    smallGoal: () =>
      'Tu meta sigue contando para tu puntuación. Las insignias piden más: ahorrar un cuarto de mes habitual o recortar un 10 % que valga el 1 % de ese mes.',
    easyHabit: () =>
      'Tu hábito sigue contando para tu puntuación. Esta insignia pide uno que habrías roto en cuatro de las ocho semanas anteriores a empezarlo.',
  },
  figures: {
    transactions: ({ number }) => ({
      label: 'Movimientos importados',
      value: number,
    }),
    monthSpent: ({ month, amount, against }) => ({
      label: month,
      value: `${amount} de gasto`,
      note: `Mes habitual: ${against}`,
    }),
    monthLeftOver: ({ month, amount, against }) => ({
      label: month,
      value: `${amount} de ingresos`,
      note: `${against} de gasto`,
    }),
    monthSaved: ({ month, amount, against }) => ({
      label: month,
      value: `${amount} de ahorro`,
      note: `Ingresos: ${against}`,
    }),
    monthInCategory: ({ month, amount, against }) => ({
      label: month,
      value: `${amount} de gasto`,
      note: `Antes: ${against}`,
    }),
    monthFees: ({ month, amount }) => ({
      label: month,
      value: `${amount} en comisiones`,
    }),
    income: ({ amount }) => ({ label: 'Ingresos', value: amount }),
    spending: ({ amount }) => ({ label: 'Gastos', value: amount }),
    kept: ({ amount, count }) => ({
      label: 'Conservado',
      value: amount,
      note: `${count} % de los ingresos`,
    }),
    forecast: ({ amount, day }) => ({
      label: 'Apuntaba a',
      value: amount,
      note: day,
    }),
    usualMonth: ({ amount }) => ({ label: 'Mes habitual', value: amount }),
    lowestBalance: ({ amount, day }) => ({
      label: 'Saldo más bajo, menos tarjetas',
      value: amount,
      note: day,
    }),
    goalTarget: ({ name, amount }) => ({
      label: name,
      value: amount,
      note: 'Objetivo',
    }),
    goalHeld: ({ amount, day }) => ({
      label: 'Mantenido 7 días',
      value: amount,
      note: `Desde el ${day}`,
    }),
    habitDays: ({ name, count }) => ({
      label: name,
      value: `${count} días seguidos`,
    }),
    flexibleBefore: ({ amount }) => ({
      label: 'Primeros tres meses',
      value: amount,
      note: 'Gasto flexible',
    }),
    flexibleAfter: ({ amount, count }) => ({
      label: 'Tres meses siguientes',
      value: amount,
      note: `Un ${count} % menos`,
    }),
    debtBefore: ({ amount, day }) => ({
      label: 'Deuda arrastrada',
      value: amount,
      note: `30 días hasta el ${day}`,
    }),
    debtAfter: ({ amount, day }) => ({
      label: 'Máximo posterior',
      value: amount,
      note: `30 días desde el ${day}`,
    }),
    monthlyPrice: ({ amount }) => ({
      label: 'Liberado cada mes',
      value: amount,
    }),
    missedCharge: ({ day }) => ({ label: day, value: 'Sin cargo' }),
    clearChange: ({ day, amount, against }) => ({
      label: `28 días hasta el ${day}`,
      value: `${amount} de gasto`,
      note: `Antes: ${against}`,
    }),
  },
};
