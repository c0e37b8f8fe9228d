import type { paywall as source } from '../en/paywall';

export const paywall: typeof source = {
  heading: 'Ve más lejos con Premium',
  pitch: 'La prueba no pide tarjeta y termina sola.',
  welcome: 'Premium está activo',
  unlocked: 'Todo esto está desbloqueado.',
  trialEnds: (when) => `Tu prueba termina el ${when}`,
  trialOver:
    'Tu prueba ha terminado. Lo que guardaste se conserva y vuelve con Premium.',
  benefits: {
    analysis: {
      title: 'Análisis',
      description: 'Mayores gastos, subidas y tendencias',
    },
    planning: {
      title: 'Planificación',
      description: 'Los cobros de los próximos 30 días',
    },
    whatIf: {
      title: 'Simulador',
      description: 'Prueba un cambio antes de hacerlo',
    },
    games: {
      title: 'Todos los juegos',
      description: 'Todas las lecciones, de principio a fin',
    },
    personality: {
      title: 'Personalidad y amigos',
      description: 'Tu estilo y tu gemelo financiero',
    },
  },
  alwaysFree:
    'La brújula, las metas, los consejos, los hábitos, los logros y la exportación son siempre gratis.',
  startTrial: (days) => `Probar ${days} días gratis`,
  buy: 'Obtener Premium',
  confirm: 'Activar Premium',
  localPurchase:
    'Este servidor usa facturación local. Premium se activa en tu cuenta y no se cobra nada.',
  nothingCharged: 'Facturación local: no se cobra nada.',
  notForSale: 'En este servidor no se puede comprar Premium.',
  restore: 'Restaurar compras',
  noPurchase: 'No hay ninguna compra que restaurar.',
  needsConnection: 'Conéctate para empezar la prueba o restaurar una compra.',
};
