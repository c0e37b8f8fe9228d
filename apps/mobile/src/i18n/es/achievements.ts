import type { achievements as source } from '../en/achievements';

export const achievements: typeof source = {
  title: 'Logros',
  badge: 'Insignia',
  earnedOf: (earned, total) => `${earned} de ${total} conseguidas`,
  promise: 'Cada insignia sale de tus movimientos y es tuya para siempre.',
  nearest: 'A tu alcance',
  next: 'Próxima insignia',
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
  decidedOn: (day) => `Se decide el ${day} como pronto`,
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
  unlock: {
    one: 'Insignia conseguida',
    several: (count) => `${count} insignias conseguidas`,
    history: (count) => `Tu historial ya ha ganado ${count}`,
    historyBody:
      'Cada una lleva la fecha en que la ganaste y los datos que lo muestran.',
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
