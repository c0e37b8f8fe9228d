import type { statements as english } from '../en/statements';

const INSTEAD = 'Descarga tus movimientos del banco en CSV, Excel, OFX o PDF.';
const SHORTER = 'Exporta periodos más cortos y súbelos juntos.';

const leftOut = (count: number, first: number): string =>
  count === 1
    ? `Se omitió la fila ${first}`
    : `Se omitieron ${count} filas, desde la ${first},`;

export const statements: typeof english = {
  questions: {
    dateOrder: (written, dayFirst, monthFirst) =>
      `¿${written} es el ${dayFirst} o el ${monthFirst}?`,
    dayFirst: (day) => `${day} (primero el día)`,
    monthFirst: (day) => `${day} (primero el mes)`,
    outflow: (amount, description) =>
      `¿${amount} de «${description}» es dinero que gastaste o que recibiste?`,
    spent: 'Dinero que gasté',
    received: 'Dinero que recibí',
    decimalMark: (amount) =>
      `En ${amount}, ¿el punto separa miles o decimales?`,
    thousands: 'Miles',
    decimals: 'Decimales',
    amountColumn: (columns) =>
      `¿Qué columna tiene el importe de cada movimiento: ${columns.join(' o ')}?`,
    column: (heading, number, example) =>
      `${heading || `Columna ${number}`} (${example})`,
  },
  refusals: {
    image: `Es una imagen y no podemos leerla. ${INSTEAD}`,
    scan: 'Este PDF es un escaneo o una foto, sin texto que leer. Descarga el extracto desde la web o la app de tu banco.',
    needsPassword:
      'Este PDF está protegido. Escribe la contraseña que te dio tu banco.',
    wrongPassword:
      'Esa contraseña no abre este PDF. El mensaje de tu banco suele decir cómo se forma.',
    lockedWorkbook:
      'Este libro está protegido. Ábrelo, guarda una copia sin contraseña y sube esa copia.',
    damaged:
      'El archivo está dañado o incompleto. Vuelve a descargarlo del banco.',
    archive:
      'Es una carpeta comprimida. Descomprímela y sube los extractos que contiene.',
    webPage: `Es una página web sin movimientos, quizá la de inicio de sesión. ${INSTEAD}`,
    empty: 'El archivo está vacío. Vuelve a descargarlo del banco.',
    notStatement: `No encontramos fechas con importes en este archivo. ${INSTEAD}`,
    noTransactions:
      'Este extracto no tiene movimientos. Descarga uno de un periodo más largo.',
    cutShort: 'El archivo está incompleto. Vuelve a descargarlo del banco.',
    tooMuchMoney:
      'Los importes de este archivo son demasiado grandes para sumarlos. Comprueba que la columna de importes no tenga números de cuenta o de referencia.',
    badDate: (row, value) =>
      `La fila ${row} tiene «${value}» en lugar de la fecha. Corrígela o vuelve a descargar el archivo.`,
    noYear: (row, value) =>
      `La fecha «${value}» de la fila ${row} no tiene año, y ningún título da un periodo que lo aclare. Exporta el archivo con fechas completas.`,
    badAmount: (row, value) =>
      `La fila ${row} tiene «${value}» en lugar del importe. Corrígelo o vuelve a descargar el archivo.`,
    tooPrecise: (row, value) =>
      `El importe «${value}» de la fila ${row} tiene decimales y esta moneda no los usa. Revisa la moneda.`,
  },
  limits: {
    tooLarge: (most) => `El archivo supera el límite de ${most} MB. ${SHORTER}`,
    tooManyRows: (most) =>
      `El archivo supera el límite de ${most} filas. ${SHORTER}`,
    tooManyPages: (most) =>
      `El PDF supera el límite de ${most} páginas. ${SHORTER}`,
    unpacksTooLarge: (most) =>
      `Descomprimido, el archivo supera el límite de ${most} MB. ${SHORTER}`,
    tooSlow: (most) =>
      `Abrir este libro superó el límite de ${most} segundos. ${SHORTER}`,
    lineTooLong: (most) =>
      `Una línea del archivo supera el límite de ${most} MB. ${INSTEAD}`,
    tooDeep: (most) =>
      `Las etiquetas del archivo superan el límite de ${most} niveles. ${INSTEAD}`,
  },
  doubts: {
    doesNotAddUp: (gap) =>
      `Los movimientos que leímos no cuadran con las cifras del propio extracto: hay ${gap} de diferencia.`,
    unclearRows:
      'No sabemos con certeza qué líneas de este PDF son movimientos, y no encontramos saldos ni totales con los que comprobarlas.',
  },
  otherFormat: 'Si tu banco ofrece CSV, Excel u OFX, sube ese archivo.',
  proofs: {
    closingBalance: 'Cuadra con el saldo final del extracto',
    runningBalance: 'Cuadra con el saldo de cada línea del extracto',
    totals: 'Cuadra con los totales del extracto',
    nothing:
      'Este PDF no tiene saldos ni totales con los que comprobarlo. Compara los movimientos antes de guardar.',
  },
  codePages: {
    'windows-1252': 'Europeo occidental',
    'windows-1250': 'Centroeuropeo',
    'iso-8859-2': 'Centroeuropeo',
    cp852: 'Centroeuropeo',
    'windows-1257': 'Báltico',
    'windows-1254': 'Turco',
    'windows-1251': 'Cirílico',
    'koi8-r': 'Cirílico',
    'windows-1253': 'Griego',
    'windows-1255': 'Hebreo',
    'windows-1256': 'Árabe',
    'windows-874': 'Tailandés',
    'windows-1258': 'Vietnamita',
    cp932: 'Japonés',
    cp949: 'Coreano',
    gb18030: 'Chino simplificado',
    big5: 'Chino tradicional',
    cp850: 'Europeo occidental',
    macintosh: 'Europeo occidental',
  },
  cautions: {
    cutAmount: (_count, row) =>
      `El archivo termina en el importe de la fila ${row}, que puede estar cortado. Revísalo o vuelve a descargar el archivo.`,
    neutral: (count, row) =>
      `${leftOut(count, row)} por no ser ni entrada ni salida de dinero.`,
    unlisted: (count, row) =>
      `${leftOut(count, row)} por no formar parte del saldo del extracto.`,
    notCash: (count, row) =>
      `${leftOut(count, row)} por ser el valor de un bien o de un préstamo.`,
    balanceGap: (count, row) =>
      `El saldo da ${count === 1 ? 'un salto' : `${count} saltos, el primero`} en la fila ${row}: puede que falten movimientos. Vuelve a exportar sin filtros.`,
    notCompleted: (count, row) =>
      `${leftOut(count, row)} por rechazo, anulación o pago aún no hecho.`,
    undated: (count, row) => `${leftOut(count, row)} por no tener fecha.`,
    noAmount: (count, row) => `${leftOut(count, row)} por no tener importe.`,
    otherTable: (count, row) =>
      `${leftOut(count, row)} por estar en una tabla con otras columnas.`,
  },
};
