import {
  FRIEND_CODE_LENGTH,
  PERSONALITY_MIN_DAYS,
} from '@finance-habit/core/personality';
import type { personality as source } from '../en/personality';

export const personality: typeof source = {
  title: 'Personalidad',
  yours: 'Tu personalidad',
  twin: 'Tu gemelo financiero',
  kinds: {
    cook: {
      name: 'Chef de casa',
      about: 'La despensa llena y la comida casera van primero.',
    },
    socialiser: {
      name: 'Alma sociable',
      about: 'La vida pasa en torno a una mesa, con una cena o un buen café.',
    },
    curator: {
      name: 'Coleccionista',
      about: 'Buen ojo para las cosas, y paciencia para encontrarlas.',
    },
    mover: {
      name: 'Alma inquieta',
      about: 'Siempre hay adónde ir, y una forma de llegar.',
    },
    explorer: {
      name: 'Trotamundos',
      about: 'El dinero se convierte en viajes, lugares nuevos e historias.',
    },
    fan: {
      name: 'Entusiasta',
      about: 'Siempre cabe una película, un concierto o una buena serie.',
    },
    nurturer: {
      name: 'Alma serena',
      about: 'Sentirse bien es dinero bien gastado.',
    },
    nester: {
      name: 'Alma hogareña',
      about: 'Un hogar cálido, conectado y en orden va antes que los extras.',
    },
  },
  unknown: {
    name: 'Aún sin personalidad',
    about: `Aparece tras ${PERSONALITY_MIN_DAYS} días de gastos cotidianos.`,
  },
  traits: {
    groceries: 'Llena la despensa',
    dining: 'Disfruta comer fuera',
    shopping: 'Busca buenos hallazgos',
    transport: 'Siempre en marcha',
    travel: 'Adora viajar',
    entertainment: 'Saca tiempo para el ocio',
    care: 'Se cuida',
    home: 'Cuida su hogar',
    focused: 'Una prioridad clara',
    varied: 'Un poco de todo',
  },
  dimensions: {
    groceries: 'Supermercado',
    dining: 'Restaurantes y café',
    shopping: 'Compras',
    transport: 'Transporte',
    travel: 'Viajes',
    entertainment: 'Ocio y suscripciones',
    care: 'Salud y cuidado',
    home: 'Facturas y seguros',
  },
  mix: {
    title: 'Los gastos que la explican',
    part: (amount, purchases) =>
      `${amount} en ${purchases === 1 ? '1 pago' : `${purchases} pagos`}`,
    note: (period) =>
      `${period}. Se renueva cada mes y toma su nombre de la parte que destaca, que puede no ser la mayor. No cuentan alquiler, deudas, impuestos ni efectivo. Solo tú ves estas cifras.`,
  },
  learning: {
    title: 'Aún te estamos conociendo',
    body: `No hay cuestionario. Tu personalidad aparece tras ${PERSONALITY_MIN_DAYS} días de gastos cotidianos con categoría, y los extractos antiguos cuentan.`,
    action: 'Añadir más historial',
  },
  friends: {
    title: 'Amigos',
    hint: 'Añade amigos y compara',
    yours: 'Tus amigos',
    yourCode: 'Tu código de amistad',
    shared:
      'Tus amigos ven tu nombre, tu personalidad, tus rasgos y cuánto se parecen a ti. Nunca ven importes ni movimientos.',
    empty: {
      title: 'Encuentra a tu gemelo financiero',
      body: 'Envía tu código a alguien, o añade el suyo.',
    },
    asked: 'Quiere comparar personalidades',
    waiting: 'Esperando a que acepte',
    accept: 'Aceptar',
    decline: 'Rechazar',
    withdraw: 'Cancelar solicitud',
    premiumCompares: 'Compara con Premium',
  },
  add: {
    title: 'Añadir a alguien',
    label: 'Su código de amistad',
    hint: 'Lo encontrará en Ajustes, en Amigos.',
    submit: 'Añadir',
    sent: 'Solicitud enviada.',
    added: (name) => `${name} ya está entre tus amigos.`,
    problems: {
      malformed: `Un código de amistad tiene ${FRIEND_CODE_LENGTH} letras y cifras.`,
      own: 'Ese es tu propio código. Escribe el de la otra persona.',
    },
  },
  remove: {
    title: (name) => `Quitar a ${name}`,
    body: 'Dejarás de ver su personalidad, y dejará de ver la tuya. Puedes volver a pedirlo más adelante.',
    confirm: 'Quitar de mis amigos',
  },
  compare: {
    title: 'Comparar',
    you: 'Tú',
    similarity: 'Afinidad',
    alike: (percent) => `${percent} de afinidad`,
    sample: 'Usa datos de ejemplo',
    sampleBody:
      'No es su gasto real, así que aún no puede ser tu gemelo financiero.',
    notYet: 'La afinidad aparece cuando ambas personas tienen personalidad.',
    note: 'Compara cómo reparte sus gastos cada persona, nunca cuánto gasta.',
    gone: 'Ya no está entre tus amigos',
  },
};
