import type { achievements as source } from '../en/achievements';

export const achievements: typeof source = {
  title: 'Logros',
  badge: 'Insignia',
  earnedOf: (earned, total) => `${earned} de ${total} conseguidas`,
  promise: 'Cada insignia sale de tus movimientos y es tuya para siempre.',
  nearest: 'A tu alcance',
  latest: 'La última',
  grid: 'Insignias',
  timeline: 'Cronología',
  moments: 'Momentos',
  inapplicable: 'Fuera de tu total',
  inapplicableNote:
    'Con tus cuentas no se pueden conseguir ahora. Se sumarán al total si eso cambia.',
  locked: 'Bloqueada',
  along: (share) => `Al ${share}`,
  waiting: 'En espera',
  whyWaiting: 'Por qué está en espera',
  earnedOn: (day) => `Conseguida el ${day}`,
  couldArrive: (day) => `Puede ser tuya el ${day}`,
  progress: 'Progreso',
  rule: 'La regla',
  proof: 'Los datos',
  proofNote: (accounts) => `Tal como estaba al conseguirla, según ${accounts}.`,
  proofUnlinked:
    'Sus movimientos se borraron al quitar la cuenta. La insignia sigue siendo tuya.',
  transactions: 'Movimientos',
  largest: (shown, all) => `Los ${shown} mayores de ${all}.`,
  wholePeriod: 'Ver todos los movimientos del periodo',
  gone: 'Esta insignia no está disponible',
  actions: {
    link: 'Abrir cuentas vinculadas',
    goal: 'Abrir metas',
    habit: 'Abrir hábitos',
    insights: 'Abrir consejos',
  },
  empty: {
    title: 'Puede que tu historial ya haya ganado insignias',
    body: 'Vincula una cuenta y la repasaremos, fechando cada insignia el día en que la ganaste.',
  },
  start: {
    title: 'Tu punto de partida',
    waiting:
      'Cuando termines la revisión, repasaremos tu historial para ver qué insignias ha ganado.',
    finish: 'Terminar la revisión',
    earned: (count) => `Ya tienes ${count} insignias`,
    fromUsual: (amount) =>
      `Tu mes habitual es de ${amount}. Medimos tu progreso desde aquí.`,
    fromHere: 'Medimos tu progreso desde aquí.',
    see: 'Ver tu progreso',
  },
  milestones: {
    title: 'Hitos',
    one: 'Hito',
    none: 'Termina un mes con buen rumbo, bate una marca personal o aparta dinero, y aparecerá aquí.',
    gone: 'Tus movimientos ya no muestran este hito',
  },
  since: {
    title: 'Desde que empezaste',
    usual: 'Mes habitual',
    before: 'Al mes, antes',
    lately: 'Al mes, ahora',
    tooSoon: 'Tras tu próximo mes completo, aquí verás qué ha cambiado.',
    otherAccounts:
      'Las dos cifras vienen de cuentas distintas, así que no son comparables.',
    same: 'Gastas más o menos lo mismo que antes.',
    less: (amount) => `Gastas ${amount} menos al mes.`,
    more: (amount) => `Gastas ${amount} más al mes.`,
    putAway: (amount) => `Has apartado ${amount}.`,
    takenOut: (amount) =>
      `Has sacado del ahorro ${amount} más de lo que metiste.`,
    reached: (names) =>
      `Cumpliste ${names.map((name) => `«${name}»`).join(', ')}.`,
    changes: 'Lo que más cambió',
    fromTo: (from, to) => `De ${from} a ${to} al mes`,
  },
  tokenGoal: {
    title: 'Muy pequeña para una insignia',
    save: 'Sigue contando para tu puntuación. Las insignias piden la décima parte de tu mes habitual.',
    reduce:
      'Sigue contando para tu puntuación. Las insignias piden un recorte del 5 %.',
  },
  unlock: {
    one: 'Insignia conseguida',
    several: (count) => `${count} insignias conseguidas`,
    history: (count) => `Tu historial ha ganado ${count} más`,
    seeProof: 'Ver cómo la ganaste',
    seeAll: 'Ver tus insignias',
    later: 'Ahora no',
  },
  share: {
    open: 'Compartir',
    title: 'Compartir esta insignia',
    privacy:
      'Solo se comparte esta imagen. No muestra importes, cuentas ni nombres.',
    picture: 'Compartir imagen',
    copy: 'Copiar como texto',
    copied: 'Copiado',
    failed: 'No se pudo compartir la imagen. Puedes copiar el texto.',
    message: (name, claim, app) =>
      `He conseguido «${name}» en ${app}. ${claim}`,
  },
};
