import type * as en from '../en/links';

const count = (number: number): string => number.toLocaleString('es');

export const links: typeof en.links = {
  sandboxName: 'Banco de prueba',
  expired:
    'Esta página ha caducado o ya se usó. Ciérrala y empieza de nuevo desde la app.',
  needsScript: 'Activa JavaScript para vincular una cuenta.',
  unreachable: 'No se llega al servidor. Revisa tu conexión y vuelve a probar.',
  unreadable:
    'No se pudo abrir el archivo. Guárdalo en este dispositivo y elígelo de nuevo.',
  sending: 'Enviando',
  working: 'Procesando',
  back: 'Atrás',
  backToApp: 'Volver a la app',
  start: {
    title: 'Vincula una cuenta',
    addTo: (name) => `Añade un extracto a ${name}`,
    lead: 'Tus movimientos se guardan cifrados y nunca se venden.',
    upload: 'Sube un extracto',
    uploadHint: 'Verás una vista previa antes de guardar nada.',
    formats: (megabytes, rows) =>
      `Descárgalo de tu banco como PDF, Excel, CSV, OFX, QIF, CAMT.053 o MT940. Puedes subir varios a la vez, hasta ${megabytes} MB en total y ${count(rows)} filas cada uno.`,
    samples: 'O prueba con datos de ejemplo',
    options: 'Opciones del banco de prueba',
    behaviour: 'Tras vincularlo, el banco',
  },
  profiles: {
    drifting: {
      name: 'Desviándose',
      about: 'Comer fuera ha subido este mes.',
    },
    steady: { name: 'Estable', about: 'Alquiler el día 1 y meses normales.' },
    saver: { name: 'Ahorrando', about: 'Ahorra y va saldando una tarjeta.' },
    newcomer: { name: 'Empezando', about: 'Solo 20 días de historial.' },
  },
  behaviours: {
    reliable: 'Sigue funcionando',
    relogin: 'Pide iniciar sesión de nuevo',
    reloginTomorrow: 'Pide iniciar sesión mañana',
    outage: 'Falla',
  },
  replace: {
    realTitle: '¿Eliminar tus extractos?',
    realBody:
      'Los datos de ejemplo y los reales nunca se mezclan. Al vincular el banco de prueba se eliminan tus cuentas vinculadas, sus movimientos y los cambios que les hiciste. Tus insignias se conservan.',
    realAction: 'Eliminarlos y vincular el ejemplo',
    sampleTitle: '¿Sustituir los datos de ejemplo?',
    sampleBody:
      'Se borran los movimientos de ejemplo que tienes ahora y lo que se ganó con ellos.',
    sampleAction: 'Sustituirlos',
    note: 'Los datos de ejemplo y los reales nunca se mezclan. Al guardar se borra el banco de prueba y lo que se ganó con él.',
  },
  reconnect: {
    reauthTitle: (name) => `Vuelve a iniciar sesión en ${name}`,
    title: (name) => `Vuelve a conectar ${name}`,
    body: 'El banco de prueba no pide contraseña. Los días que faltan llegan al momento.',
    action: 'Conectar de nuevo',
  },
  preview: {
    title: 'Revisa antes de guardar',
    lead: 'No se guarda nada hasta que lo confirmes.',
    counts: (added, known) =>
      `Nuevos: ${count(added)}. Ya estaban: ${count(known)}`,
    posted: (rows) => `Dejan de estar pendientes: ${count(rows)}`,
    period: (from, to) => `Del ${from} al ${to}`,
    outside: (rows, description, day) =>
      rows === 1
        ? `«${description}» tiene fecha del ${day}, fuera de este periodo. Se guarda con esa fecha.`
        : `${count(rows)} movimientos tienen fecha fuera de este periodo, como «${description}» del ${day}. Se guardan con esas fechas.`,
    gaps: 'Ningún extracto muestra estos días, así que cuentan como desconocidos y quedan fuera de tus promedios:',
    wasIdle: 'No usé la cuenta entonces: contarlos como días sin gastos',
    moneyOut: 'Salidas',
    moneyIn: 'Entradas',
    pending: 'Pendiente',
    latest: (rows) => `Los últimos de ${count(rows)}`,
    allRows: (rows) =>
      rows === 1 ? '1 movimiento' : `${count(rows)} movimientos`,
    account: 'Añadir a',
    newAccount: 'Una cuenta nueva',
    type: 'Tipo de cuenta',
    whichType: '¿Qué tipo de cuenta es?',
    name: 'Nombre',
    currency: 'Moneda',
    whichCurrency: 'El archivo no indica la moneda. ¿En cuál está la cuenta?',
    useCurrency: (name) => `Usar ${name}`,
    otherCurrency: 'U otra moneda',
    choose: 'Elegir',
    correct: '¿Algo no cuadra?',
    password: 'Contraseña del PDF',
    passwordHint: 'Solo sirve para abrir este archivo y nunca se guarda.',
    unlock: 'Abrir el PDF',
    trustRows: 'Ver lo que se leyó',
    encoding: 'Si las letras se ven mal, el alfabeto del archivo es',
    swapped: 'Las entradas y las salidas están al revés',
    dateOrder: 'Las fechas llevan',
    from: 'Primer día cubierto',
    to: 'Último día cubierto',
    badPeriod:
      'El primer día cubierto debe ir antes del último, y ninguno puede ser futuro.',
    noColumn: 'Ninguna',
    column: (place) => `Columna ${place}`,
    skip: 'Dejar fuera este archivo',
    skipped: 'Queda fuera.',
    include: 'Incluirlo de nuevo',
    insist: 'Sí es de esa cuenta: añadirlo igualmente',
    blocked: 'Resuelve los puntos de arriba para guardar.',
    save: (rows) =>
      rows === 1
        ? 'Guardar 1 movimiento'
        : `Guardar ${count(rows)} movimientos`,
    saveChanges: 'Guardar',
    clearAndSave: 'Borrar el ejemplo y guardar',
    nothingNew: 'Listo: no hay nada nuevo',
    otherFiles: 'Elegir otros archivos',
    noFiles: 'Elige un archivo para subir.',
    tooManyFiles: (most) => `Sube como máximo ${most} archivos a la vez.`,
  },
  accountTypes: {
    checking: 'Corriente',
    savings: 'Ahorro',
    credit: 'Tarjeta de crédito',
    other: 'Otra',
  },
  dateOrders: {
    dmy: 'Primero el día (31/12)',
    mdy: 'Primero el mes (12/31)',
  },
  columns: {
    date: 'Columna de fecha',
    description: 'Columna de concepto',
    amount: 'Columna de importe',
    moneyOut: 'Columna de salidas',
    moneyIn: 'Columna de entradas',
  },
  doubt: (name, why) => `Puede que este archivo no sea de ${name}: ${why}.`,
  doubts: {
    otherNumber: 'indica otro número de cuenta',
    otherRows: 'muestra otros movimientos para los mismos días',
    otherType: 'es de otro tipo de cuenta',
    otherShops: 'casi ninguno de sus comercios aparece allí',
  },
  done: {
    linked: 'Cuenta vinculada',
    saved: 'Guardado',
    unchanged: 'Ya estaba al día',
    close: 'Puedes cerrar esta página y volver a la app.',
  },
};
