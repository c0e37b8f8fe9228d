import type { checkUp as en } from '../en/checkUp';

export const checkUp: typeof en = {
  title: 'Revisión',
  sort: 'Clasificar comercios',
  intro:
    'Un extracto no dice qué es cada pago. Con un toque por pregunta, tus cifras serán correctas.',
  position: (number, of) => `Pregunta ${number} de ${of}`,
  left: (count, shown) => (count === 1 ? 'El último' : `Quedan ${shown}`),
  paid: (amount, count) =>
    count === 1 ? `Salieron ${amount}` : `Salieron ${amount} en ${count} pagos`,
  received: (amount, count) =>
    count === 1 ? `Entraron ${amount}` : `Entraron ${amount} en ${count} pagos`,
  seeAll: (count) => (count === 1 ? 'Ver el movimiento' : `Ver los ${count}`),
  whatIsIt: '¿Qué es esto?',
  whatIs: (payee) => `¿Qué es ${payee}?`,
  guesses: {
    own: 'Parece dinero que se mueve entre cuentas tuyas.',
    investing: 'Las sumas redondas como estas suelen ser ahorro o inversión.',
    payout: 'Puede ser un ingreso, o dinero que vuelve de una inversión.',
    oneOff: 'Es mucho mayor que tus movimientos habituales.',
    passing: 'Una suma muy grande, y casi toda volvió a salir en pocos días.',
    housing:
      'Un mismo importe alto cada mes suele ser el alquiler o la hipoteca.',
    bill: 'Un importe parecido cada mes parece un recibo.',
    pay: 'Llega con regularidad, así que parece un ingreso.',
    sideIncome:
      'Llega casi todos los meses: parece un ingreso o gastos que te devuelven.',
    person: 'Parece el nombre de una persona.',
    receipt: 'No sabemos de dónde vino este dinero.',
    large: 'Un pago grande a un nombre que no reconocemos.',
    purchase: 'No reconocemos este nombre.',
  },
  labels: {
    transfer: 'Una cuenta mía',
    investing: 'Ahorro o inversión',
    oneOff: 'Algo puntual',
  },
  somethingElse: 'Otra cosa',
  notSure: 'No lo sé',
  notNow: 'Ahora no',
  previous: 'Anterior',
  skip: 'Omitir todo',
  changed: {
    moved: (is, was) => `Tu mes habitual es de ${is}, no de ${was}`,
    same: (is) => `Tu mes habitual es de ${is}`,
    learning: 'Tu mes habitual aparece tras 30 días de movimientos',
    answered:
      'Puedes cambiar cualquier respuesta desde Movimientos, en Clasificar comercios.',
    unanswered:
      'Si un pago puede cambiar el panorama, te preguntaremos en Inicio.',
  },
  others: {
    title: '¿Gastas con otra cuenta o tarjeta?',
    body: 'La brújula solo ve lo que añades. Con todas las cuentas con las que gastas, ve el mes entero.',
    card: 'Pagas una tarjeta que no está aquí. Hasta que la añadas, esos pagos cuentan en lugar de lo que compraste con ella.',
    add: 'Añadir otra cuenta',
    no: 'No, eso es todo',
  },
  due: {
    title: 'Revisa qué son tus mayores pagos',
    body: 'Cinco toques como mucho. Hasta entonces, tus cifras pueden contar dinero que no gastaste.',
    start: 'Empezar la revisión',
  },
  stakes: {
    dial: 'Tu respuesta puede cambiar hacia dónde apunta la brújula.',
    usualMonth:
      'Tu respuesta puede cambiar las cifras en que se basa tu brújula.',
    goal: 'Tu respuesta puede cambiar si una meta va a buen ritmo.',
  },
  waiting:
    'Respuesta guardada. La brújula se pondrá al día cuando vuelva la conexión.',
  aside: {
    title: 'Aparte este mes',
    received: (amount) => `Entraron ${amount}`,
    note: 'No están en la brújula ni en tu mes habitual. Abre uno para volver a contarlo.',
  },
  finished: {
    title: 'No queda nada por clasificar',
    body: 'Aquí aparecerá cualquier comercio que no sepamos clasificar.',
  },
  answers: {
    title: 'Tus respuestas',
    payees: 'Comercios y personas',
    single: 'Pagos puntuales y sueltos',
    none: {
      title: 'Aún no hay respuestas',
      body: 'Aquí verás lo que nos digas de cada comercio, y todo lo que marques como puntual.',
    },
  },
};
