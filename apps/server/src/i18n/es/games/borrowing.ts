import type { TrackText } from '../../lessons';

export const borrowing: TrackText<'borrowing'> = {
  title: 'Pedir prestado',
  lessons: {
    cost: {
      title: 'Lo que cuesta un préstamo',
      questions: [
        [
          'Pides 1000 y devuelves 95 al mes durante 12 meses. ¿Cuánto te ha costado el préstamo?',
          '140',
          '95',
          '1140',
          'Devuelves 1140 en total. El coste es lo que pagas por encima de lo prestado.',
        ],
        [
          'Dos préstamos tienen el mismo importe y plazo. ¿Qué los compara mejor?',
          'El tipo anual con comisiones',
          'El importe de la primera cuota',
          'La rapidez con que se aprueban',
          'Un tipo bajo puede esconder comisiones. El tipo anual total cuenta las dos cosas.',
        ],
        [
          'Una deuda crece un 2 % al mes. ¿Cuánto es en un año?',
          'Cerca del 27 %',
          'Cerca del 2 %',
          'Cerca del 12 %',
          'Doce meses al 2 % suman un 24 %, y el interés compuesto lo lleva casi al 27 %.',
        ],
        [
          'Un prestamista cobra 15 por prestar 100 durante dos semanas. ¿Qué tipo anual es, sin contar el interés compuesto?',
          'El 390 %',
          'El 15 %',
          'El 30 %',
          'Un año tiene 26 periodos así, y 26 × 15 % es un 390 %.',
        ],
        [
          'Un móvil cuesta 600 al contado o 30 al mes durante 24 meses. ¿Cuánto añade pagar a plazos?',
          '120',
          'Nada',
          '60',
          '24 cuotas de 30 son 720. Multiplica siempre un precio mensual.',
        ],
      ],
    },
    cards: {
      title: 'Tarjetas de crédito',
      questions: [
        [
          '¿Cómo se suelen evitar los intereses de las compras con tarjeta?',
          'Pagando todo el extracto a tiempo',
          'Pagando el mínimo a tiempo',
          'Sin pasar del límite de crédito',
          'La mayoría no cobra intereses por las compras si pagas cada extracto entero en su fecha.',
        ],
        [
          'Debes 1000 al 2 % mensual y pagas 25. ¿Cuánto baja la deuda?',
          '5',
          '25',
          '20',
          'Los intereses se llevan 20 de los 25. Por eso el pago mínimo dura años.',
        ],
        [
          '¿Qué es el límite de crédito?',
          'Lo máximo que te prestan',
          'Lo que puedes permitirte gastar',
          'Dinero que te pertenece',
          'Es el tope del prestamista. Lo que puedes permitirte depende de tus ingresos y gastos.',
        ],
        [
          '¿Cómo suele ser sacar efectivo con tarjeta de crédito frente a una compra?',
          'Más caro',
          'Más barato',
          'Igual de caro',
          'Sacar efectivo suele llevar comisión e intereses desde el primer día.',
        ],
        [
          'Tu tarjeta devuelve un 1 % y arrastras saldo al 20 % anual. ¿Qué pesa más en una compra que tardas un año en pagar?',
          'Los intereses',
          'La recompensa',
          'Se compensan',
          'Por 100 recibes 1 y pagas unos 20. Las recompensas solo valen si pagas todo.',
        ],
      ],
    },
    loans: {
      title: 'Elegir un préstamo',
      questions: [
        [
          'Alargas un préstamo de tres a cinco años, al mismo tipo. ¿Qué pasa?',
          'Cuotas más bajas y más intereses',
          'Cuotas más bajas y menos intereses',
          'Cuotas más altas y menos intereses',
          'Debes el dinero más tiempo, así que los intereses se acumulan más tiempo.',
        ],
        [
          '¿Qué puede pasar con un tipo variable?',
          'La cuota puede subir o bajar',
          'La cuota solo puede bajar',
          'Cambia la cantidad que pediste',
          'Sigue a los tipos del mercado. Comprueba que podrías pagar si subieran.',
        ],
        [
          'Un préstamo tiene tu coche como garantía. ¿Qué significa?',
          'Puedes perderlo si no pagas',
          'El prestamista te lo asegura',
          'El tipo no puede cambiar nunca',
          'El prestamista puede quedarse la garantía. Por eso estos préstamos suelen costar menos.',
        ],
        [
          'Avalas el préstamo de un amigo y deja de pagar. ¿A quién pueden reclamárselo?',
          'A ti, además de a tu amigo',
          'Solo a tu amigo',
          'A nadie',
          'Avala solo lo que podrías devolver tú.',
        ],
        [
          'En un préstamo largo a tipo fijo con cuotas iguales, ¿cuándo se pagan más intereses?',
          'En los primeros años',
          'En los últimos años',
          'Siempre por igual',
          'Los intereses se calculan sobre lo que aún debes, que es más al principio.',
        ],
      ],
    },
    payingDown: {
      title: 'Reducir la deuda',
      questions: [
        [
          'Pagados todos los mínimos, ¿dónde ahorra más intereses el dinero que sobra?',
          'En la deuda con el tipo más alto',
          'En la deuda con el saldo más pequeño',
          'A partes iguales entre todas',
          'Cada cantidad devuelta ahorra el tipo de esa deuda, así que el más alto ahorra más.',
        ],
        [
          '¿Por qué hay quien liquida primero la deuda más pequeña?',
          'Un logro rápido anima a seguir',
          'Siempre es lo más barato',
          'Los prestamistas exigen ese orden',
          'Puede costar más intereses, pero un plan solo funciona si lo mantienes.',
        ],
        [
          'Aparte de tu colchón, tienes 1000 al 2 % y debes 1000 al 20 %. ¿Cuánto ganas en un año si la pagas?',
          'Unos 180',
          'Unos 20',
          'Unos 220',
          'Evitas unos 200 de intereses y renuncias a unos 20.',
        ],
        [
          'Ves que no vas a poder pagar una cuota. ¿Cuál es el mejor primer paso?',
          'Hablar con el prestamista antes',
          'Esperar a que te llamen ellos',
          'Cubrirla con un préstamo rápido y caro',
          'Hay más opciones antes del impago. El asesoramiento gratuito sobre deudas también ayuda.',
        ],
        [
          'Reúnes tres deudas en un préstamo nuevo. ¿Qué pasa con lo que debes?',
          'Sigue igual, más las comisiones',
          'Baja un tercio',
          'Te perdonan una parte',
          'Reunificar solo mueve la deuda. Ayuda si el coste total es menor y no vuelves a endeudarte.',
        ],
      ],
    },
  },
};
