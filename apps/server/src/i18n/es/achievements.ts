import type * as en from '../en/achievements';
import { badgeFamilies } from './badgeFamilies';
import { milestones } from './milestones';

export const achievements: typeof en.achievements = {
  families: badgeFamilies,
  milestones,
  notMeasured: 'Aún sin medir',
  steps: {
    linkAccount: () => 'Vincula una cuenta para empezar.',
    finishCheckUp: () =>
      'Termina u omite la revisión para ver tu punto de partida.',
    figuresMet: () => 'Ya lo tienes. Llegará cuando entren los últimos cargos.',
    moreMonths: ({ count }) =>
      `Mantén tus cuentas al día ${count === 1 ? 'un mes completo más' : `${count} meses completos más`}.`,
    roomLeft: ({ month, amount }) =>
      `Gasta menos de ${amount} en lo que queda de ${month}.`,
    goalRoomLeft: ({ month, amount, name }) =>
      `Para «${name}», gasta menos de ${amount} en lo que queda de ${month}.`,
    overBy: ({ month, amount }) =>
      `En ${month} vas ${amount} por encima. Empieza de cero el mes que viene.`,
    nextMonth: ({ name, amount }) =>
      `Para «${name}», no pases de ${amount} el mes que viene.`,
    afterHardMonth: () =>
      'Se abre después de un mes que termine fuera de rumbo.',
    afterWarning: () =>
      'Se abre cuando un mes apunta muy por encima de lo habitual.',
    ahead: ({ month, amount }) =>
      `En ${month} llevas ${amount} a favor. Sigue así hasta el final.`,
    behind: ({ month, amount }) =>
      `Termina ${month} con más ingresos que gastos. Llevas ${amount} en contra.`,
    keepMore: ({ amount }) =>
      `Conserva ${amount} más al mes durante tres meses.`,
    holdACushion: () => 'Mantén tus cuentas al día un mes completo.',
    holdMore: ({ amount, against }) =>
      `Añade ${against} para llegar a ${amount} y mantenlo 30 días.`,
    stayAbove: ({ amount, day }) =>
      `Mantente por encima de ${amount} hasta el ${day}.`,
    holdLonger: ({ day, name, category }) =>
      `Mantén bajo tu gasto en ${name || category.toLowerCase()} hasta el ${day}.`,
    savedEnough: ({ month, amount }) =>
      `No toques los ${amount} que apartaste en ${month}.`,
    saveMore: ({ month, amount }) =>
      `Pasa ${amount} más al ahorro en ${month}.`,
    setSaveGoal: () => 'Crea una meta de ahorro para empezar.',
    goalMore: ({ name, amount }) => `Aparta ${amount} más para «${name}».`,
    setReduceGoal: () => 'Crea una meta para gastar menos en una categoría.',
    startHabit: () => 'Crea un hábito para empezar.',
    moreDays: ({ name, count }) =>
      `Mantén «${name}» ${count === 1 ? 'un día más' : `${count} días más`}.`,
    moreWeeks: ({ name, count }) =>
      `Mantén «${name}» ${count === 1 ? 'una semana más' : `${count} semanas más`}.`,
    spendLess: ({ amount }) =>
      `Gasta unos ${amount} menos al mes en lo cotidiano.`,
    noDebt: () => 'Tus cuentas vinculadas no arrastran deuda de tarjetas.',
    addBalance: () =>
      'Necesitamos el saldo de cada cuenta corriente y tarjeta. Añade un extracto que lo muestre.',
    payDown: ({ amount }) =>
      `Baja la deuda de tarjetas a ${amount} y mantenla ahí.`,
    stayBelow: ({ amount, day }) =>
      `Mantén la deuda de tarjetas en ${amount} o menos hasta el ${day}.`,
    noFees: () =>
      'Tus cuentas vinculadas no muestran comisiones repetidas que evitar.',
    noFeesYet: ({ month }) =>
      `Termina ${month} sin comisiones, como hasta ahora.`,
    feesCharged: ({ month }) =>
      `Hubo comisiones en ${month}. La cuenta empieza de nuevo el mes que viene.`,
    noSubscriptions: () =>
      'Tus cuentas vinculadas no muestran suscripciones activas.',
    cancelOne: () => 'Cancela una suscripción que ya no uses.',
    oneMoreMiss: ({ name, day }) =>
      `${name} ha dejado de cobrar. Cuenta si no hay cargo hacia el ${day}.`,
    takeAdvice: () =>
      'Da un paso del plan de una meta que proponga gastar menos.',
  },
  holds: {
    uncovered: ({ month }) =>
      `Faltan algunos días ${month ? `de ${month} ` : ''}en tus cuentas. Añádelos y lo revisaremos.`,
    stale: ({ day }) =>
      `Tus datos terminan el ${day}. Actualízalos y lo que hayas ganado desde entonces llevará su fecha real.`,
    quiet: ({ month }) =>
      `Hay muy poca actividad ${month ? `en ${month} ` : ''}para distinguir el ahorro de la falta de datos, así que no cuenta.`,
    newCurrency: () =>
      'Tu moneda principal cambió, así que solo cuenta el tiempo desde entonces.',
    accountsDiffer: () =>
      'En estos meses gastaste desde cuentas distintas, así que aún no se pueden comparar.',
    spendingMoved: () =>
      'El gasto bajó aquí y subió en otro sitio. Contará cuando baje también el total.',
    noBalances: () =>
      'Necesitamos el saldo de cada cuenta corriente y tarjeta. Añade un extracto que lo muestre.',
    otherDebt: () =>
      'La deuda de tarjetas bajó, pero subió otra deuda. Contará cuando baje el total.',
    smallGoal: () =>
      'Tu meta es muy pequeña para una insignia. Ahorra la décima parte de un mes habitual o recorta un 5 % una categoría.',
    easyHabit: () =>
      'No te has acercado al límite de tu hábito en un año. Esta insignia pide uno que se pueda romper.',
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
    monthTotal: ({ month, amount }) => ({ label: month, value: amount }),
    monthKept: ({ month, amount, against }) => ({
      label: month,
      value: amount,
      note: `Resto de ${against} de ingresos`,
    }),
    monthMoved: ({ month, amount }) => ({
      label: month,
      value: amount,
      note: 'Apartado por encima de lo habitual',
    }),
    putAway: ({ amount, day }) => ({
      label: 'Apartado, menos retiradas',
      value: amount,
      note: `Desde el ${day}`,
    }),
    oldPace: ({ amount, against, count }) => ({
      label: 'A tu ritmo anterior',
      value: amount,
      note: `${count} × ${against}`,
    }),
    spentLess: ({ amount }) => ({ label: 'Gastado de menos', value: amount }),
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
    goalSaved: ({ amount, day }) => ({
      label: 'Ahorrado',
      value: amount,
      note: `Hasta el ${day}`,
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
