import type { TrackText } from '../../lessons';

export const everyday: TrackText<'everyday'> = {
  title: 'El dinero del día a día',
  lessons: {
    whereItGoes: {
      title: 'A dónde va',
      questions: [
        [
          '¿Cuál de estos es un gasto fijo?',
          'El alquiler',
          'Comer fuera',
          'La ropa',
          'Un gasto fijo es casi igual cada mes y cuesta cambiarlo deprisa.',
        ],
        [
          'Pasas 200 de tu cuenta diaria a tus ahorros. ¿Cuánto has gastado?',
          'Nada',
          '200',
          '100',
          'El dinero sigue siendo tuyo. Un traspaso solo lo cambia de sitio.',
        ],
        [
          'Compras 80 de comida con tarjeta de crédito y luego pagas 80 a la tarjeta. ¿Cuál es tu gasto?',
          '80',
          '160',
          '0',
          'El gasto es la compra. Contar también el pago de la tarjeta sería contarlo dos veces.',
        ],
        [
          'Cobras 2000 y gastas 1700. ¿Qué parte te queda?',
          'El 15 %',
          'El 30 %',
          'El 3 %',
          'Te quedan 300, y 300 de 2000 es el 15 %.',
        ],
        [
          '¿Qué muestra mejor lo que sueles gastar?',
          'La media de varios meses',
          'Tu mes reciente más barato',
          'La semana pasada por cuatro',
          'Una semana o un mes pueden ser raros. La media compensa los altos y los bajos.',
        ],
      ],
    },
    timing: {
      title: 'Recibos y días de cobro',
      questions: [
        [
          'Tienes 900. El alquiler de 700 sale antes de que cobres. ¿Cuánto puedes gastar?',
          '200',
          '900',
          '700',
          'El saldo incluye dinero ya comprometido. Resta los recibos pendientes.',
        ],
        [
          'Un recibo de 600 llega una vez al año. ¿Cuánto hay que apartar al mes?',
          '50',
          '60',
          '30',
          '600 entre 12 meses son 50. Así, un recibo anual no pilla por sorpresa.',
        ],
        [
          'Cobras cada dos semanas. ¿Cuántas veces cobras en un año normal?',
          '26',
          '24',
          '28',
          '52 semanas son 26 periodos de dos semanas, así que dos meses traen un tercer cobro.',
        ],
        [
          'El alquiler salió el día 1, y el día 5 llevas medio mes habitual gastado. ¿Qué te dice eso?',
          'Todavía poco',
          'Que este mes gastarás el triple',
          'Que debes dejar de gastar hoy',
          'Los recibos grandes hacen el gasto irregular. Compara con los mismos días de otros meses.',
        ],
        [
          'Un pago con tarjeta aparece como pendiente. ¿Qué significa?',
          'Está retenido y aún puede cambiar',
          'Ha fallado y no te cuesta nada',
          'Se cobrará dos veces',
          'El dinero queda reservado hasta que el pago se liquida. Una propina puede cambiar el importe final.',
        ],
      ],
    },
    smallLeaks: {
      title: 'Pequeñas fugas',
      questions: [
        [
          'Una suscripción cuesta 12 al mes. ¿Cuánto cuesta al año?',
          '144',
          '120',
          '96',
          '12 por 12 son 144. La cifra anual es la que hay que comparar con el uso.',
        ],
        [
          'Gastas 4 en café, cinco días por semana, durante 50 semanas. ¿Cuál es el total?',
          '1000',
          '200',
          '500',
          '4 × 5 × 50 son 1000. Puede que te compense, pero ahora lo eliges tú.',
        ],
        [
          'Una prueba gratuita te pide la tarjeta. ¿Qué suele pasar si no haces nada?',
          'Empieza a cobrarte',
          'Termina sola',
          'Sigue gratis con anuncios',
          'La mayoría se renuevan si no las cancelas. Apunta la fecha al darte de alta.',
        ],
        [
          '¿Qué ahorra más en un año?',
          'Bajar un recibo 20 al mes',
          'Renunciar a una compra de 150',
          'Gastar 3 menos por semana',
          'El recibo ahorra 240, frente a 150 y 156, y basta con decidirlo una vez.',
        ],
        [
          'Un gimnasio cuesta 40 al mes u 8 por visita. Vas tres veces al mes. ¿Qué sale más barato?',
          'Pagar por visita',
          'La cuota mensual',
          'Cuestan lo mismo',
          'Tres visitas cuestan 24. La cuota solo gana con más de cinco visitas al mes.',
        ],
      ],
    },
    prices: {
      title: 'Leer un precio',
      questions: [
        [
          'El arroz cuesta 2 por 500 g o 3 por 1 kg. ¿Cuál cuesta menos por peso?',
          'La bolsa de 1 kg',
          'La bolsa de 500 g',
          'Cuestan lo mismo',
          'La pequeña sale a 4 el kilo. El precio por unidad permite comparar tamaños.',
        ],
        [
          '«La segunda unidad a mitad de precio». ¿Qué descuento es sobre las dos?',
          'El 25 %',
          'El 50 %',
          'El 33 %',
          'Pagas una y media y te llevas dos: una cuarta parte menos.',
        ],
        [
          'Un precio de 100 sube un 20 % y luego baja un 20 %. ¿Cuál es ahora?',
          '96',
          '100',
          '104',
          'La bajada es el 20 % de 120, es decir, 24. Los porcentajes dependen del punto de partida.',
        ],
        [
          'El envío cuesta 5, o es gratis si añades 15 en cosas que no necesitas. ¿Qué cuesta menos?',
          'Pagar el envío',
          'Añadir esas cosas',
          'Cuesta lo mismo',
          'Gastar 15 para evitar 5 te deja con 10 menos.',
        ],
        [
          'Unas botas de 120 duran cuatro años. Otras de 50 duran uno. ¿Cuáles salen más baratas con el tiempo?',
          'Las de 120',
          'Las de 50',
          'Cuestan lo mismo',
          'Son 30 al año frente a 50, si puedes pagarlas de golpe y de verdad duran.',
        ],
      ],
    },
  },
};
