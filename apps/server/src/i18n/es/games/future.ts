import type { TrackText } from '../../lessons';

export const future: TrackText<'future'> = {
  title: 'Hacer crecer y proteger',
  lessons: {
    risk: {
      title: 'Riesgo y rentabilidad',
      questions: [
        [
          '¿Qué suele acompañar a una rentabilidad esperada más alta?',
          'Más posibilidades de perder',
          'Una garantía más sólida',
          'Un acceso más rápido al dinero',
          'La rentabilidad extra es el premio por asumir riesgo, y nunca es segura.',
        ],
        [
          '¿Qué suele tener menos riesgo?',
          'Un fondo con cientos de empresas',
          'Las acciones de una empresa famosa',
          'Las acciones de la empresa donde trabajas',
          'Con el dinero repartido, una quiebra cuesta poco. El mercado entero sí puede caer.',
        ],
        [
          'Una inversión cae un 50 %. ¿Qué subida la recupera?',
          'El 100 %',
          'El 50 %',
          'El 75 %',
          '100 cae a 50, y 50 tiene que duplicarse para volver a 100.',
        ],
        [
          'Necesitas una cantidad entera dentro de seis meses. ¿Dónde encaja mejor?',
          'En una cuenta de ahorro',
          'En un fondo global de acciones',
          'En una criptomoneda',
          'Los mercados pueden caer y tardar años en volver. El dinero que hace falta pronto no puede esperar.',
        ],
        [
          'Un fondo fue el mejor del año pasado. ¿Qué dice eso del próximo?',
          'Muy poco',
          'Que estará entre los mejores',
          'Que no puede perder dinero',
          'Un buen año es a menudo suerte, y los líderes cambian. Los costes y el reparto dicen más.',
        ],
      ],
    },
    fees: {
      title: 'Comisiones y tiempo',
      questions: [
        [
          'Un fondo cobra un 1,5 % al año. ¿Cuánto es sobre 10.000?',
          '150',
          '15',
          '1500',
          'Se cobra cada año, tanto si el fondo sube como si baja.',
        ],
        [
          'En 30 años, ¿qué parte del resultado de una inversión única se lleva una comisión anual del 1 %?',
          'Una cuarta parte',
          'Una centésima',
          'Una vigésima parte',
          'Quedarte el 99 % treinta veces seguidas deja cerca del 74 %. Las comisiones también se acumulan.',
        ],
        [
          '¿Qué intenta hacer un fondo indexado?',
          'Igualar a un mercado',
          'Batir al mercado cada año',
          'Garantizar lo que aportas',
          'Tiene lo mismo que el índice, lo que suele mantener bajos sus costes.',
        ],
        [
          'Inviertes 100 cada mes. En un mes con precios más bajos, ¿qué compras?',
          'Más participaciones',
          'Menos participaciones',
          'Las mismas participaciones',
          'La misma cantidad compra más a menor precio. Crea un hábito, pero no garantiza ganancias.',
        ],
        [
          'Tu empresa añade 50 por cada 100 que ahorras para la jubilación. ¿Cuánto entra si ahorras 200?',
          '300',
          '250',
          '200',
          'Tus 200 traen otros 100. Si existe esa aportación, es parte de tu sueldo.',
        ],
      ],
    },
    insurance: {
      title: 'Seguros',
      questions: [
        [
          '¿Para qué pérdidas sirve mejor un seguro?',
          'Las raras que no podrías pagar',
          'Las pequeñas que pasan a menudo',
          'Las que ya han ocurrido',
          'De media cuesta más de lo que paga, así que úsalo para lo que te hundiría.',
        ],
        [
          'Tu póliza tiene una franquicia de 300. Una reparación cubierta cuesta 1000. ¿Cuánto paga la aseguradora?',
          '700',
          '1000',
          '300',
          'Tú pagas los primeros 300 y la aseguradora paga el resto.',
        ],
        [
          'Eliges una franquicia más alta. ¿Qué suele pasar con el precio de la póliza?',
          'Baja',
          'Sube',
          'Se queda igual',
          'Asumes más parte de cada pérdida, así que elige solo lo que tu colchón pueda cubrir.',
        ],
        [
          '¿Quién necesita más un seguro de vida?',
          'Alguien cuyos hijos dependen de su sueldo',
          'Un estudiante sin deudas ni personas a cargo',
          'Un jubilado del que no depende nadie',
          'Sustituye los ingresos para quienes dependen de ellos.',
        ],
        [
          '¿Qué es una exclusión?',
          'Algo que la póliza no cubre',
          'Un descuento para clientes fieles',
          'Lo máximo que paga una póliza',
          'Una póliza más barata quizá solo excluya más. Compara la cobertura además del precio.',
        ],
      ],
    },
    scams: {
      title: 'Detectar estafas',
      questions: [
        [
          'Te llaman de «tu banco» para que pases tu dinero a una cuenta segura. ¿Qué haces?',
          'Colgar y llamar al número de tu tarjeta',
          'Pasar primero un poco, para probar',
          'Hacerlo si el número que llama coincide',
          'Los bancos no piden eso, y el número que llama se puede falsificar.',
        ],
        [
          'Una inversión promete un 5 % al mes sin riesgo. ¿Qué es lo más probable?',
          'Un fraude',
          'Un bono del Estado',
          'Una buena cuenta de ahorro',
          'Eso es cerca del 80 % al año. No existe la rentabilidad alta sin riesgo.',
        ],
        [
          'Alguien llama y te pide el código que tu banco acaba de enviarte. ¿Cuándo debes darlo?',
          'Nunca',
          'Si sabe tu dirección',
          'Si dice que es urgente',
          'El código autoriza un acceso o un pago. Quien lo pide lo está haciendo.',
        ],
        [
          'Un familiar escribe desde un número nuevo y necesita dinero hoy. ¿Qué haces primero?',
          'Llamar a su número de siempre',
          'Enviar la mitad, por si acaso',
          'Preguntar por mensaje si de verdad es él',
          'Compruébalo por una vía de confianza. La prisa es la gran arma del estafador.',
        ],
        [
          'Ves un cargo pequeño en la tarjeta que no has hecho. ¿Qué haces?',
          'Avisar a tu banco enseguida',
          'Esperar a ver si se repite',
          'Ignorarlo, porque es pequeño',
          'Los ladrones prueban la tarjeta con un cargo pequeño. Avisar pronto limita la pérdida.',
        ],
      ],
    },
  },
};
