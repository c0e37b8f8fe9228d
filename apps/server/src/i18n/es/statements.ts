import type { statements as english } from '../en/statements';

const INSTEAD =
  'Descarga tus movimientos del banco en CSV, OFX, QIF o CAMT.053.';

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
    pdf: `Es un PDF y no podemos leerlo. ${INSTEAD}`,
    image: `Es una imagen y no podemos leerla. ${INSTEAD}`,
    workbook:
      'Es un libro de hoja de cálculo. Ábrelo, guárdalo como CSV y sube ese archivo.',
    archive:
      'Es una carpeta comprimida. Descomprímela y sube los extractos que contiene.',
    webPage: `Es una página web, aunque su nombre diga otra cosa. ${INSTEAD}`,
    empty: 'El archivo está vacío. Vuelve a descargarlo del banco.',
    notStatement: `No encontramos fechas con importes en este archivo. ${INSTEAD}`,
    noTransactions:
      'Este extracto no tiene movimientos. Descarga uno de un periodo más largo.',
    cutShort: 'El archivo está incompleto. Vuelve a descargarlo del banco.',
    tooMuchMoney:
      'Los importes de este archivo son demasiado grandes para sumarlos. Comprueba que la columna de importes no tenga números de cuenta o de referencia.',
    tooLarge: (megabytes) =>
      `El archivo supera el límite de ${megabytes} MB. Exporta periodos más cortos y súbelos juntos.`,
    tooManyRows: (most) =>
      `El archivo supera el límite de ${most} filas. Exporta periodos más cortos y súbelos juntos.`,
    badDate: (row, value) =>
      `La fila ${row} tiene «${value}» en lugar de la fecha. Corrígela o vuelve a descargar el archivo.`,
    noYear: (row, value) =>
      `La fecha «${value}» de la fila ${row} no tiene año, y ningún título da un periodo que lo aclare. Exporta el archivo con fechas completas.`,
    badAmount: (row, value) =>
      `La fila ${row} tiene «${value}» en lugar del importe. Corrígelo o vuelve a descargar el archivo.`,
    tooPrecise: (row, value) =>
      `El importe «${value}» de la fila ${row} tiene decimales y esta moneda no los usa. Revisa la moneda.`,
  },
  cautions: {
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
