import type { TrackText } from '../../lessons';

export const saving: TrackText<'saving'> = {
  title: 'Ahorrar',
  lessons: {
    cushion: {
      title: 'Tu colchón',
      questions: [
        [
          '¿Para qué sirve un fondo de emergencia?',
          'Para gastos urgentes e imprevistos',
          'Para las vacaciones de cada año',
          'Para comprar acciones cuando bajan',
          'Cubre golpes como perder el empleo o una avería urgente, sin tener que pedir prestado.',
        ],
        [
          'Tus gastos esenciales son 1500 al mes. ¿Cuánto cubre tres meses?',
          '4500',
          '3000',
          '6000',
          'El colchón se mide por lo que tienes que gastar, no por lo que ganas.',
        ],
        [
          '¿Dónde conviene guardar el fondo de emergencia?',
          'En una cuenta de ahorro disponible',
          'En un depósito bloqueado cinco años',
          'En acciones de una empresa sólida',
          'Tiene que estar ahí, con todo su valor, el día que lo necesites.',
        ],
        [
          '¿Quién necesita un colchón más grande?',
          'Un autónomo con ingresos irregulares',
          'Una pareja con dos sueldos estables',
          'Alguien con una pensión garantizada',
          'Cuanto menos seguros son tus ingresos, más largo puede ser el bache.',
        ],
        [
          'Has usado medio colchón en una avería urgente. ¿Y ahora?',
          'Reponerlo poco a poco',
          'Pedir prestado para rellenarlo ya',
          'Gastar el resto, porque ha fallado',
          'Ha cumplido su función. Pedir prestado para rellenarlo solo añadiría intereses.',
        ],
      ],
    },
    goals: {
      title: 'Alcanzar una meta',
      questions: [
        [
          'Quieres 1800 en 12 meses. ¿Cuánto es al mes?',
          '150',
          '180',
          '120',
          '1800 entre 12 son 150. Una fecha convierte un deseo en una cifra mensual.',
        ],
        [
          '¿Qué significa «págate a ti primero»?',
          'Ahorrar nada más cobrar',
          'Darte un capricho antes de los recibos',
          'Ahorrar lo que sobre a fin de mes',
          'El dinero que apartas al cobrar no se gasta sin querer.',
        ],
        [
          'Ahorras 100 al mes para reunir 1200. ¿Cuánto antes llegas con 150 al mes?',
          '4 meses',
          '2 meses',
          '6 meses',
          'Tardas 8 meses en lugar de 12.',
        ],
        [
          '¿Qué meta puedes seguir?',
          'Ahorrar 900 para junio',
          'Ahorrar mucho más que antes',
          'Tener cuidado con el dinero',
          'Con un importe y una fecha sabes cualquier día si vas a buen ritmo.',
        ],
        [
          'Tu sueldo sube 200 al mes, y tu gasto también. ¿Qué pasa con tu ahorro?',
          'Se queda igual',
          'Sube 200',
          'Sube 100',
          'El ahorro es la diferencia entre los dos. Si el gasto crece con el sueldo, no queda nada más.',
        ],
      ],
    },
    compounding: {
      title: 'Intereses sobre intereses',
      questions: [
        [
          '1000 rinden un 5 % al año. ¿Cuántos intereses son el primer año?',
          '50',
          '5',
          '500',
          'Un 5 % son 5 por cada 100.',
        ],
        [
          '1000 crecen un 10 % al año y los intereses se quedan dentro. ¿Cuánto hay a los dos años?',
          '1210',
          '1200',
          '1100',
          'El segundo año rinde el 10 % de 1100. Eso es el interés compuesto.',
        ],
        [
          'Al 6 % anual compuesto, ¿cuánto tarda más o menos el dinero en duplicarse?',
          '12 años',
          '17 años',
          '6 años',
          'Divide 72 entre el tipo para estimarlo: 72 ÷ 6 son 12.',
        ],
        [
          'Dos personas invierten lo mismo al mismo tipo fijo y positivo. Una empieza diez años antes. ¿Quién tiene más a los 60?',
          'La que empezó antes',
          'La que empezó después',
          'Tienen lo mismo',
          'Los años extra generan intereses, y luego intereses sobre esos intereses.',
        ],
        [
          'Una cuenta paga un 2 % al año y cobra 3 al mes. Tienes 1000 en ella. ¿Cómo acaba el año?',
          'Con unos 16 menos',
          'Con unos 20 más',
          'Con unos 17 más',
          'Los intereses dan unos 20 y las comisiones quitan 36. Compara siempre las dos cosas.',
        ],
      ],
    },
    inflation: {
      title: 'Precios que suben',
      questions: [
        [
          '¿Qué es la inflación?',
          'Una subida general de los precios',
          'Una subida de precios en una tienda',
          'Un impuesto sobre el ahorro',
          'Cuando los precios suben en toda la economía, el mismo dinero compra menos.',
        ],
        [
          'Tus ahorros rinden un 2 % y los precios suben un 4 %. Al cabo de un año, ¿qué pueden comprar?',
          'Menos que hoy',
          'Más que hoy',
          'Exactamente lo mismo',
          'El saldo creció, pero los precios crecieron más. Su valor real bajó cerca de un 2 %.',
        ],
        [
          'La inflación baja del 6 % al 2 %. ¿Qué hacen los precios?',
          'Suben más despacio',
          'Bajan un 4 %',
          'Vuelven a donde estaban',
          'La inflación es la velocidad de la subida. Los precios solo bajan si es negativa.',
        ],
        [
          'Tu sueldo sube un 3 % y los precios un 3 %. ¿Qué puedes permitirte?',
          'Más o menos lo mismo',
          'Cerca de un 3 % más',
          'Cerca de un 6 % más',
          'Una subida solo te mejora en lo que supere a la inflación.',
        ],
        [
          'Algo cuesta 1000 hoy. Con precios que suben un 3 % al año, ¿cuánto costará más o menos en diez años?',
          '1340',
          '1030',
          '1900',
          'Las subidas también se acumulan. Una meta lejana debe apuntar al precio futuro.',
        ],
      ],
    },
  },
};
